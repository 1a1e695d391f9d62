import { maxBy } from 'es-toolkit';
import type { Agent } from '../../protocols/envelope/payloads';
import type { AgentState } from '../../types/chat.types';
import type { OpenedItem } from '../../types/inbox.types';
import type { SessionTarget } from '../../types/session.types';
import type { PaneAddress, RemotePane } from '../multiplexers/pane.types';
import { isSameTarget } from '../sessions/sessionTarget';

export interface ChatPane extends RemotePane {
  hostId: string;
  /** Unique on its host. */
  key: string;
  /** Absent, like `state`, if the pane runs anything else. */
  agent?: Agent;
  state?: AgentState;
  transcriptPath?: string;
}

export function getPaneKey({ multiplexerKind, multiplexerName, paneId }: PaneAddress): string {
  return `${multiplexerKind}/${paneId}/${multiplexerName}`;
}

/** An event that names no pane belongs to one only if no other pane of its session could be meant. */
export function findItemPane(
  panes: readonly ChatPane[],
  { sessionTarget, event }: OpenedItem,
): ChatPane | undefined {
  const paneId = event.pane?.paneId;
  const candidates = panes.filter(
    (pane) =>
      sessionTarget &&
      isSameTarget(pane, sessionTarget) &&
      (paneId === undefined ? pane.agent === event.agent : pane.paneId === paneId),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function getPriority({ agent, state, isActive }: ChatPane): number {
  return (agent ? 4 : 0) + (isActive ? 2 : 0) + (state === 'waiting' ? 1 : 0);
}

/** Prefers an agent of the session, then its active pane. A plain shell gets any of the host's agents. */
export function findDefaultPane(
  panes: readonly ChatPane[],
  target: SessionTarget,
): ChatPane | undefined {
  const candidates = panes.filter((pane) =>
    target.multiplexerKind ? isSameTarget(pane, target) : pane.agent,
  );
  return maxBy(candidates, getPriority);
}
