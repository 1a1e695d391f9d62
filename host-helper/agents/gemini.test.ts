import { buildHookInput, DATABASE_QUESTION } from '../../test/builders/buildHookInput';
import { parseGeminiHook } from './gemini';

function parseHook(eventName, fields) {
  return parseGeminiHook(buildHookInput({ hook_event_name: eventName, ...fields }));
}

function parseDialog(details) {
  return parseHook('Notification', { notification_type: 'ToolPermission', details }).request;
}

const COMMAND_DETAILS = { type: 'exec', command: 'make' };
const EDIT_DETAILS = { type: 'edit', filePath: '/srv/api/a.js', fileDiff: '@@ -0,0 +1,1 @@\n+a\n' };

it.each([
  [COMMAND_DETAILS, { type: 'command', text: 'make' }],
  [EDIT_DETAILS, { type: 'edit', text: EDIT_DETAILS.fileDiff, filePaths: ['a.js'] }],
])('only notifies for the dialog %j', (details, content) => {
  expect(parseDialog(details)).toEqual({ key: expect.anything(), content });
});

it.each([
  [COMMAND_DETAILS, { command: 'make' }],
  [EDIT_DETAILS, { file_path: 'a.js' }],
])('withdraws the dialog %j on its tool result', (details, toolInput) => {
  expect(parseHook('AfterTool', { tool_input: toolInput }).withdrawnKey).toEqual(
    parseDialog(details).key,
  );
});

it('takes a question from the tool call, not from its dialog', () => {
  const { request } = parseHook('BeforeTool', {
    tool_name: 'ask_user',
    tool_input: { questions: [DATABASE_QUESTION] },
  });

  expect(request.content).toMatchObject({ type: 'question', text: DATABASE_QUESTION.question });
  expect(parseDialog({ type: 'ask_user' })).toBeUndefined();
});
