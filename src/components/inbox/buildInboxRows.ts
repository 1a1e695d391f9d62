import { startOfDay } from 'date-fns/startOfDay';
import { groupBy, partition } from 'es-toolkit';
import { isAwaitingOutcome } from '../../services/inbox/itemTransitions';
import type { InboxItem } from '../../types/inbox.types';

const MAX_RECENT_ITEM_COUNT = 5;

interface WaitingRow {
  type: 'waiting';
  item: InboxItem;
}

interface ResolvedRow {
  type: 'resolved';
  item: InboxItem;
  /** The row's position in its section. */
  isFirst: boolean;
  isLast: boolean;
}

export type InboxRow = WaitingRow | ResolvedRow;

function buildSection(items: readonly InboxItem[]): ResolvedRow[] {
  return items.map((item, index) => ({
    type: 'resolved',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** The pending items, then every unconfirmed answer, then today's latest. */
export function buildWaitingRows(items: readonly InboxItem[], now: Date): InboxRow[] {
  const dayStart = startOfDay(now).toISOString();
  const [waitingItems, otherItems] = partition(items, ({ status }) => status === 'pending');
  const [unconfirmedItems, resolvedItems] = partition(otherItems, isAwaitingOutcome);
  const recentItems = resolvedItems
    .filter(({ decision, createdAt }) => (decision?.decidedAt ?? createdAt) >= dayStart)
    .slice(0, MAX_RECENT_ITEM_COUNT);
  return [
    ...waitingItems.map((item): WaitingRow => ({ type: 'waiting', item })),
    ...buildSection([...unconfirmedItems, ...recentItems]),
  ];
}

/** One section for each day. */
export function buildHistoryRows(items: readonly InboxItem[]): InboxRow[] {
  const itemsByDay = groupBy(
    items.filter(({ status }) => status !== 'pending'),
    ({ createdAt }) => new Date(createdAt).toDateString(),
  );
  return Object.values(itemsByDay).flatMap(buildSection);
}
