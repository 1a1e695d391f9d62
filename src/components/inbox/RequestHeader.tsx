import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { isUnresolved } from '../../services/inbox/itemTransitions';
import { spacing } from '../../theme/tokens';
import type { OpenedItem } from '../../types/inbox.types';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { describeSource, getHeading, joinLabels } from './itemLabels';
import { RequestDescription } from './RequestDescription';

interface RequestHeaderProps {
  item: OpenedItem;
}

function describeExpiry(t: TFunction<'inbox'>, expiresAt: string, now: Date): string {
  const hours = differenceInHours(expiresAt, now);
  const minutes = Math.max(differenceInMinutes(expiresAt, now), 1);
  return hours > 0 ? t('expiresInHours', { hours }) : t('expiresInMinutes', { minutes });
}

export function RequestHeader({ item }: RequestHeaderProps) {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const now = useNow();
  const { event, kind, status, decision } = item;
  const isPending = status === 'pending';
  const expiry = isUnresolved(item) && describeExpiry(t, item.expiresAt, now);

  return (
    <View style={styles.header}>
      {!isOnline && (isPending || decision?.delivery === 'queued') && (
        <Notice icon="wifi-off" message={t(isPending ? 'offline' : 'timeline.savedOffline')} />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {getHeading(t, event.content)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {joinLabels([describeSource(t, item), expiry])}
        </AppText>
        <RequestDescription event={event} />
      </View>
      {isPending && !event.isAnswerable && <Notice icon="terminal" message={t('terminalOnly')} />}
      {kind === 'approval' && event.isTruncated && (
        <Notice icon="scissors" message={t('truncated')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titles: { gap: 2, padding: spacing.xs },
});
