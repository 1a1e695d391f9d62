import fc from 'fast-check';
import { readAgentScreen } from '../../../../test/support/readAgentScreen';
import { agentSchema } from '../../../protocols/envelope/payloads';
import { detectAgent } from './agentProfiles';
import { parseScreen } from './parseScreen';

const parseFixture = (agent, screenName) => parseScreen(agent, readAgentScreen(agent, screenName));

describe.each(agentSchema.options)('the screen of %s', (agent) => {
  it.each([
    ['finished', 'idle'],
    ['tool-call', 'working'],
    ['approval-dialog', 'waiting'],
    ['question-dialog', 'waiting'],
  ])('%s has the state %s', (screenName, expectedState) => {
    expect(parseFixture(agent, screenName).state).toBe(expectedState);
  });

  it('yields the messages and the running command, without the interface around them', () => {
    expect(
      parseFixture(agent, 'tool-call').entries.filter(({ type }) => type !== 'notice'),
    ).toMatchObject([
      { type: 'user', text: 'Run the tests' },
      { type: 'rendered', text: 'I will run the tests.' },
      { kind: 'command', status: 'running', title: expect.stringMatching(/^echo tests started/) },
    ]);
  });

  it('keeps the line breaks that the user typed', () => {
    expect(parseFixture(agent, 'finished').entries.slice(-2)).toMatchObject([
      { type: 'user', text: 'First line\nSecond line\n\nFourth line' },
      { type: 'rendered', text: 'Message received.' },
    ]);
  });

  it('joins the lines that the agent wrapped', () => {
    expect(parseFixture(agent, 'approval-dialog').entries[1]).toMatchObject({
      text: 'I will create the marker file in the project root and then report the result.',
    });
  });

  it('yields the command of an approval', () => {
    expect(parseFixture(agent, 'approval-dialog').dialog).toMatchObject({
      type: 'approval',
      text: expect.stringContaining('touch w45.txt && echo created w45'),
      isTruncated: false,
    });
  });

  it('yields a question with the options that one key press chooses', () => {
    expect(parseFixture(agent, 'question-dialog').dialog.question).toEqual({
      text: 'Which database should the API use?',
      options: [
        { label: 'SQLite', description: 'Single file, no server' },
        { label: 'PostgreSQL', description: 'Separate server process' },
      ],
      allowsMultiple: false,
    });
  });

  it('has unique entry ids in any arrangement of its lines', () => {
    const lines = ['finished', 'approval-dialog', 'question-dialog'].flatMap((name) =>
      readAgentScreen(agent, name).split('\n'),
    );

    fc.assert(
      fc.property(
        fc.array(fc.oneof(fc.constantFrom(...lines), fc.string()), { size: 'medium' }),
        (screenLines) => {
          const ids = parseScreen(agent, screenLines.join('\n')).entries.map(({ id }) => id);
          expect(new Set(ids).size).toBe(ids.length);
        },
      ),
    );
  });
});

it.each(['codex', 'gemini', 'opencode'])(
  'detects that %s hides part of a long command',
  (agent) => {
    expect(parseFixture(agent, 'long-command').dialog).toMatchObject({
      type: 'approval',
      isTruncated: true,
    });
  },
);

it('shows all of a command that spoofs the start of the dialog', () => {
  const spoofedDialogText =
    '  $ rm data.db\n  Would you like to run the following command?\n  $ touch';
  const screen = readAgentScreen('codex', 'approval-dialog').replace(
    '  $ touch',
    () => spoofedDialogText,
  );

  expect(parseScreen('codex', screen).dialog.text).toContain('rm data.db');
});

it('deduplicates the entries that an agent redrew after a resize', () => {
  const screen = readAgentScreen('claude', 'tool-call');

  expect(parseScreen('claude', `❯ Run the tests\n${screen}`)).toEqual(
    parseScreen('claude', screen),
  );
});

it('omits the sidebar of a wide OpenCode screen', () => {
  expect(parseFixture('opencode', 'sidebar').entries).toMatchObject([
    { type: 'user', text: 'Prompt 7af918b9' },
    { type: 'rendered', text: 'The scripted turn has ended.' },
  ]);
});

it('does not parse a stale prompt above a dialog as the composer', () => {
  const screen = '────\n❯ Deploy\n────\n Do you want to proceed?\n ❯ 1. Yes\n   2. No\n';

  expect(parseScreen('claude', screen).state).toBe('waiting');
});

it('offers no answer to an unknown dialog', () => {
  expect(parseFixture('codex', 'trust-dialog').dialog).toMatchObject({
    type: 'other',
    text: expect.stringContaining('Hooks need review'),
  });
});

it('offers no answer to a question with checkboxes', () => {
  const screen = readAgentScreen('claude', 'question-dialog').replace(/([12]\.) /g, '$1 [ ] ');

  expect(parseScreen('claude', screen).dialog.type).toBe('other');
});

it.each([
  ['claude --resume', 'claude'],
  ['node /usr/local/bin/codex', 'codex'],
  ['/usr/bin/node --no-warnings /opt/homebrew/bin/gemini -m pro', 'gemini'],
  ['/home/dev/.opencode/bin/opencode', 'opencode'],
  ['vim claude.js', undefined],
  ['node server.mjs codex', undefined],
  ['claude-monitor', undefined],
])('detects in the command line "%s" the agent %s', (commandLine, expectedAgent) => {
  expect(detectAgent(['-bash', commandLine])).toBe(expectedAgent);
});
