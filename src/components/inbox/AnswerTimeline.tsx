import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Answer } from '../../protocols/envelope/payloads';
import { canUndoAnswer } from '../../services/inbox/itemTransitions';
import type { OpenedItem, StoredDecision } from '../../types/inbox.types';
import { ListGroup } from '../ui/ListGroup';
import type { ListRowProps } from '../ui/ListRow';
import { ListRow } from '../ui/ListRow';
import { STATUS_APPEARANCES } from './itemAppearance';
import { describeStatus, isAnsweredByThisDevice } from './itemLabels';
import { Timestamp } from './Timestamp';
import { UndoButton } from './UndoButton';

const ACTION_APPEARANCES = {
  approve: STATUS_APPEARANCES.approved,
  deny: STATUS_APPEARANCES.denied,
  reply: STATUS_APPEARANCES.answered,
};

const DELIVERY_APPEARANCES: Record<StoredDecision['delivery'], Partial<ListRowProps>> = {
  queued: { icon: 'monitor', titleProps: { color: 'textTertiary' } },
  sent: { icon: 'monitor', tone: 'primary', isLoading: true },
  confirmed: { icon: 'monitor', tone: 'success' },
  unconfirmed: { icon: 'alert-circle', tone: 'warning' },
};

interface AnswerTimelineProps {
  item: OpenedItem;
}

function getReplyText(answer: Answer): string | undefined {
  if ('selections' in answer) {
    return answer.selections.map((labels) => labels.join(', ')).join('\n');
  }
  return 'text' in answer ? answer.text : undefined;
}

/** This device's answer, its delivery state, and any other outcome of the request. */
export function AnswerTimeline({ item }: AnswerTimelineProps) {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const { answer, decision, outcome, status, computerName } = item;
  const isQueued = decision?.delivery === 'queued';
  const resolvedTime = outcome && <Timestamp date={outcome.resolvedAt} />;
  const deliveryText =
    decision &&
    t(isQueued ? 'timeline.willReceive' : `delivery.${decision.delivery}`, { computerName });
  useAnnouncement(isQueued ? undefined : deliveryText);

  if (status === 'pending' || item.kind === 'done') {
    return null;
  }
  return (
    <ListGroup>
      {answer && decision && (
        <ListRow
          {...ACTION_APPEARANCES[answer.action]}
          title={t(`timeline.${answer.action}`)}
          subtitle={
            getReplyText(answer) ??
            (decision.source === 'notification' && t('timeline.fromNotification'))
          }
          trailing={<Timestamp date={decision.decidedAt} />}
        />
      )}
      {isQueued && (
        <ListRow
          {...STATUS_APPEARANCES.pending}
          isLoading={isOnline}
          title={t(isOnline ? 'timeline.sending' : 'timeline.waitingForNetwork')}
          accessory={canUndoAnswer(item) && <UndoButton itemId={item.id} />}
        />
      )}
      {decision && (
        <ListRow
          {...DELIVERY_APPEARANCES[decision.delivery]}
          title={deliveryText}
          trailing={decision.delivery === 'confirmed' && resolvedTime}
        />
      )}
      {!(decision && isAnsweredByThisDevice(item)) && (
        <ListRow
          {...STATUS_APPEARANCES[status]}
          title={describeStatus(t, item)}
          trailing={resolvedTime}
        />
      )}
    </ListGroup>
  );
}
