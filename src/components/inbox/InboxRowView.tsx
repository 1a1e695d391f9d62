import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { i18n as I18n } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useOpenedItem } from '../../hooks/useInboxStore';
import { formatShortDate } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionTitle } from '../ui/Section';
import type { InboxRow } from './buildInboxRows';
import { RequestCard } from './RequestCard';
import { ResolvedItemRow } from './ResolvedItemRow';

/** One answer changes the list several times, as it is queued, sent and confirmed. */
const MemoizedRequestCard = memo(RequestCard);

interface InboxRowViewProps {
  row: InboxRow;
  now: Date;
  /** Defaults to the day of the section's items. */
  sectionTitle?: string;
  cardStyle?: ViewStyle;
  onReply: (itemId: string) => void;
}

function formatDay(i18n: I18n, date: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return i18n.t('inbox:sections.today');
  }
  return dayCount === 1 ? i18n.t('time.yesterday') : formatShortDate(i18n, date, now);
}

export function InboxRowView({ row, now, sectionTitle, cardStyle, onReply }: InboxRowViewProps) {
  const { i18n } = useTranslation();
  const item = useOpenedItem(row.item.id);

  if (!item) {
    return null;
  }
  if (row.type === 'waiting') {
    return (
      <View style={[styles.groupEnd, cardStyle]}>
        <MemoizedRequestCard item={item} now={now} onReply={onReply} />
      </View>
    );
  }
  return (
    <View style={row.isLast && styles.groupEnd}>
      {row.isFirst && <SectionTitle title={sectionTitle ?? formatDay(i18n, item.createdAt, now)} />}
      <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        <ResolvedItemRow item={item} />
      </ListGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: spacing.md },
});
