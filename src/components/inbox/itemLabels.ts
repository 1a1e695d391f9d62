import type { TFunction } from 'i18next';
import type { AgentEvent, EventContent } from '../../protocols/envelope/payloads';
import { AGENT_NAMES } from '../../protocols/envelope/payloads';
import type { OpenedItem } from '../../types/inbox.types';
import { revealHiddenCharacters } from '../../utils/hiddenCharacters';

type Translate = TFunction<'inbox'>;

export function joinLabels(labels: (string | false | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

function getAgentName(t: Translate, { agent }: AgentEvent): string {
  return agent === 'script' ? t('script') : AGENT_NAMES[agent];
}

export function getHeading(t: Translate, content: EventContent): string {
  switch (content.type) {
    case 'edit':
      return t('heading.edit', { count: Math.max(content.filePaths.length, 1) });
    case 'tool':
      return t('heading.tool', { toolName: revealHiddenCharacters(content.toolName) });
    default:
      return t(`heading.${content.type}`);
  }
}

/** For example "Claude Code wants to run a command". */
export function summarizeEvent(t: Translate, event: AgentEvent): string {
  return t(`summary.${event.content.type}`, { agent: getAgentName(t, event) });
}

/** For example "Claude Code · Studio · api". */
export function describeSource(t: Translate, { event, computerName }: OpenedItem): string {
  return event.content.type === 'test'
    ? computerName
    : joinLabels([getAgentName(t, event), computerName, revealHiddenCharacters(event.project)]);
}

export function describeStatus(t: Translate, { status, outcome }: OpenedItem): string {
  return status === 'resolvedExternally' && outcome?.decidedBy
    ? t('status.otherDevice', { deviceName: outcome.decidedBy.deviceName })
    : t(`status.${status}`);
}

/** Whether the status comes from this phone's answer. */
export function isAnsweredByThisDevice({ status }: OpenedItem): boolean {
  return status === 'approved' || status === 'denied' || status === 'answered';
}

/** For example "Approved · Studio received it". */
export function describeResult(t: Translate, item: OpenedItem): string {
  const { kind, event, decision, computerName } = item;
  if (kind === 'done') {
    return joinLabels([summarizeEvent(t, event), computerName]);
  }
  const delivery =
    decision &&
    isAnsweredByThisDevice(item) &&
    t(`delivery.${decision.delivery}`, { computerName });
  return joinLabels([describeStatus(t, item), delivery]);
}
