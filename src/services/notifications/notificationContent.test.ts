import { buildAgentEvent } from '../../../test/builders/buildAgentEvent';
import { createI18n } from '../../i18n/createI18n';
import { buildItemNotification } from './notificationContent';

const i18n = createI18n();
const QUESTION = {
  text: 'Which database?',
  options: [{ label: 'SQLite' }, { label: 'PostgreSQL' }],
};

function buildNotification(eventOverrides, operatingSystem = 'ios') {
  const item = { id: 'item-1', computerName: 'Studio', event: buildAgentEvent(eventOverrides) };
  return buildItemNotification(i18n, item, operatingSystem);
}

function buildCommand(text) {
  return { content: { type: 'command', text } };
}

it('shows a short command whole, with Approve', () => {
  expect(buildNotification({})).toMatchObject({
    title: 'Claude Code wants to run a command',
    subtitle: 'Studio · api',
    body: 'npm run db:migrate',
    categoryId: 'approval',
  });
});

it('shows a smart notice after the command', () => {
  expect(buildNotification({ notice: 'Adds a table.' }).body).toBe(
    'npm run db:migrate\n\nAdds a table.',
  );
});

it.each([
  ['ios', 120, 'approval'],
  ['ios', 121, 'review'],
  ['android', 32, 'approval'],
  ['android', 33, 'review'],
])(
  'on %s gives a command of %i characters the category %s',
  (operatingSystem, length, expectedId) => {
    expect(buildNotification(buildCommand('x'.repeat(length)), operatingSystem).categoryId).toBe(
      expectedId,
    );
  },
);

it.each([
  ['a second line', buildCommand('ls\nrm -rf ~')],
  ['a tab', buildCommand('ls\t-l')],
  ['a bidirectional override', buildCommand('cat \u202etxt.gol')],
  ['a zero-width space', buildCommand('l\u200bs')],
  ['a Cyrillic homoglyph', buildCommand('curl \u0435xample.com')],
  ['a format character', buildCommand('date +%s')],
  ['an empty command', buildCommand('')],
  ['truncation', { isTruncated: true }],
  ['an edit', { content: { type: 'edit', text: '+a', filePaths: ['a.ts'] } }],
  ['a tool', { content: { type: 'tool', text: '{}', toolName: 'WebFetch' } }],
])('offers Review instead of Approve for a request with %s', (_description, event) => {
  expect(buildNotification(event).categoryId).toBe('review');
});

it('makes hidden characters visible', () => {
  expect(buildNotification(buildCommand('cat \u202etxt')).body).toBe('cat ‹U+202E›txt');
});

it('truncates a long text between code points', () => {
  expect(buildNotification(buildCommand('😀'.repeat(50_000))).body).toBe(`${'😀'.repeat(160)}…`);
});

it('shows the options of a question, with Reply', () => {
  const content = { type: 'question', text: QUESTION.text, questions: [QUESTION] };

  expect(buildNotification({ content })).toMatchObject({
    body: 'Which database?\nSQLite · PostgreSQL',
    categoryId: 'question',
  });
});

it.each([
  [
    'several questions',
    { content: { type: 'question', text: 'a\nb', questions: [QUESTION, QUESTION] } },
  ],
  ['a request that only the terminal can answer', { isAnswerable: false }],
])('has no buttons for %s', (_description, event) => {
  expect(buildNotification(event).categoryId).toBeUndefined();
});
