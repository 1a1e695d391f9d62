import { findDefaultPane, findItemPane } from './chatPanes';

const target = { hostId: 'host', multiplexerKind: 'tmux', multiplexerName: 'api' };
const buildPane = (paneId, overrides = {}) => ({
  ...target,
  paneId,
  isActive: false,
  ...overrides,
});
const buildItem = (paneId) => ({
  sessionTarget: target,
  event: { agent: 'codex', pane: { paneId } },
});

const shell = buildPane('%0', { isActive: true });
const firstAgent = buildPane('%1', { agent: 'codex' });
const secondAgent = buildPane('%2', { agent: 'codex' });
const otherSessionAgent = buildPane('%3', { agent: 'codex', multiplexerName: 'web' });

it('prefers an agent of the session to its active shell', () => {
  expect(findDefaultPane([otherSessionAgent, shell, firstAgent], target)).toBe(firstAgent);
});

it('prefers the active pane of the session to the agent of another', () => {
  expect(findDefaultPane([otherSessionAgent, shell], target)).toBe(shell);
});

it('gives a plain shell any agent of the host', () => {
  expect(findDefaultPane([shell, otherSessionAgent], { hostId: 'host', multiplexerName: '' })).toBe(
    otherSessionAgent,
  );
});

it('finds the pane that an item names', () => {
  expect(findItemPane([firstAgent, secondAgent], buildItem('%2'))).toBe(secondAgent);
});

it('finds the only pane that can have sent an item without a paneId', () => {
  expect(findItemPane([shell, firstAgent, otherSessionAgent], buildItem(undefined))).toBe(
    firstAgent,
  );
});

it('finds no pane if two match', () => {
  expect(findItemPane([firstAgent, secondAgent], buildItem(undefined))).toBeUndefined();
});
