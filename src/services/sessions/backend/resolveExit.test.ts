import type { SessionListing, SessionTarget } from '../../../types/session.types';
import { AppError } from '../../../utils/appError';
import { resolveExit } from './resolveExit';

const TARGET: SessionTarget = { hostId: 'host', multiplexerKind: 'tmux', multiplexerName: 'work' };

function buildListing(...names: string[]): SessionListing {
  return {
    id: 'host',
    listedAt: new Date().toISOString(),
    multiplexers: [{ kind: 'tmux', version: '3.4' }],
    sessions: names.map((name) => ({ multiplexerKind: 'tmux', name, titles: [] })),
  };
}

function buildQueries(refreshListing: () => Promise<SessionListing>, recordedStatus?: number) {
  return { refreshListing, readExitStatus: async () => recordedStatus };
}

const listRunning = async () => buildListing('work');
const listSimilarName = async () => buildListing('work-old');
const listNoMultiplexer = async () => ({ ...buildListing(), multiplexers: [] });
const rejectUnreachable = () => Promise.reject(new AppError('hostUnreachable', 'no route'));
const rejectPrompt = () => Promise.reject(new AppError('promptRequired', 'one-time code'));

it.each([
  ['the session is running', 0, listRunning, 'detached'],
  ['the session is running', undefined, listRunning, 'detached'],
  ['only a similar name is listed', 0, listSimilarName, 'ended'],
  ['only a similar name is listed', 1, listSimilarName, 'ended'],
  ['the host is unreachable', 0, rejectUnreachable, 'detached'],
  ['a listing would need a prompt', undefined, rejectPrompt, 'detached'],
])(
  'resolves when %s after exitStatus %s',
  async (_title, exitStatus, listSessions, expectedReason) => {
    expect(await resolveExit(TARGET, exitStatus, buildQueries(listSessions))).toBe(expectedReason);
  },
);

it.each([
  ['the session is running', 1, listRunning, 'attachFailed'],
  ['the session is running', 137, listRunning, 'connectionLost'],
  ['the multiplexer is missing', 127, listNoMultiplexer, 'multiplexerMissing'],
  ['the host is unreachable', undefined, rejectUnreachable, 'hostUnreachable'],
])('rejects when %s after exitStatus %s', async (_title, exitStatus, listSessions, code) => {
  await expect(resolveExit(TARGET, exitStatus, buildQueries(listSessions))).rejects.toMatchObject({
    code,
  });
});

it('uses the recorded exit status if the transport reports none', async () => {
  const resolvePromise = resolveExit(TARGET, undefined, buildQueries(listRunning, 129));

  await expect(resolvePromise).rejects.toMatchObject({ code: 'connectionLost' });
});

it('reports a plain shell as ended without a listing', async () => {
  const target = { hostId: 'host', multiplexerName: '' };

  expect(await resolveExit(target, 1, buildQueries(rejectUnreachable))).toBe('ended');
});
