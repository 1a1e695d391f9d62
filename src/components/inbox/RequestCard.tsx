import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatRelativeTime } from '../../i18n/formatters';
import type { AgentEvent } from '../../protocols/envelope/payloads';
import { hasMultipleQuestions } from '../../protocols/envelope/payloads';
import { requiresReview } from '../../services/inbox/requestPreview';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import type { OpenedItem } from '../../types/inbox.types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { CONTENT_APPEARANCES } from './itemAppearance';
import { describeSource, getHeading } from './itemLabels';
import { OpenTerminalButton } from './OpenTerminalButton';
import { RequestActions } from './RequestActions';
import { RequestDescription } from './RequestDescription';
import { RequestPreview } from './RequestPreview';

interface RequestCardProps {
  item: OpenedItem;
  now: Date;
  borderTone?: Tone;
  onReply: (itemId: string) => void;
}

/** Returns the label of the button that opens the request, if the card alone is not enough. */
function getOpenLabelKey(event: AgentEvent) {
  const { content } = event;
  if (content.type !== 'question') {
    return requiresReview(content) ? 'actions.review' : undefined;
  }
  if (content.questions.some(({ options }) => options.length > 0)) {
    return 'actions.choose';
  }
  return hasMultipleQuestions(event) ? 'actions.review' : undefined;
}

function getWarningKey({ content, isAnswerable, isTruncated }: AgentEvent) {
  if (!isAnswerable) {
    return 'terminalOnly';
  }
  if (content.type === 'question') {
    return undefined;
  }
  if (isTruncated) {
    return 'truncated';
  }
  return content.type !== 'edit' && requiresReview(content) ? 'reviewHint' : undefined;
}

export function RequestCard({ item, now, borderTone, onReply }: RequestCardProps) {
  const { t, i18n } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const { event } = item;
  const heading = getHeading(t, event.content);
  const openLabelKey = getOpenLabelKey(event);
  const warningKey = getWarningKey(event);
  const openRequest = () => navigation.navigate('Request', { itemId: item.id });

  return (
    <Card role="group" aria-label={heading} borderTone={borderTone} style={styles.content}>
      <Touchable onPress={openRequest} style={styles.content}>
        <View style={styles.header}>
          <IconTile {...CONTENT_APPEARANCES[event.content.type]} />
          <View style={styles.titles}>
            <View style={styles.headingLine}>
              <AppText weight="semibold" style={styles.titles}>
                {heading}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {formatRelativeTime(i18n, item.createdAt, now)}
              </AppText>
            </View>
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {describeSource(t, item)}
            </AppText>
          </View>
        </View>
        <RequestPreview event={event} />
        <RequestDescription event={event} numberOfLines={3} />
        {warningKey && (
          <AppText variant="footnote" color="warning">
            {t(warningKey)}
          </AppText>
        )}
      </Touchable>
      {event.isAnswerable ? (
        // The key keeps a press from carrying over when the list reuses this card for another item.
        <RequestActions
          key={item.id}
          item={item}
          onReply={onReply}
          primaryAction={openLabelKey && { label: t(openLabelKey), onPress: openRequest }}
        />
      ) : (
        <OpenTerminalButton item={item} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  titles: { flex: 1, minWidth: 0 },
});
