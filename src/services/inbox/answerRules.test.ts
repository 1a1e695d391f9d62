import { buildAgentEvent } from '../../../test/builders/buildAgentEvent';
import { MAX_REPLY_LENGTH, requireValidAnswer } from './answerRules';

const question = { text: 'Which?', options: [], allowsMultiple: false };
const content = { type: 'question', text: 'Which?', questions: [question, question] };

it.each([
  [
    'approval of a truncated request',
    { isTruncated: true },
    { action: 'approve' },
    'answerNotAllowed',
  ],
  [
    'an answer that only the terminal can give',
    { isAnswerable: false },
    { action: 'deny' },
    'answerNotAllowed',
  ],
  ['a blank reply', {}, { action: 'reply', text: ' \n' }, 'replyIncomplete'],
  [
    'one selection for two questions',
    { content },
    { action: 'reply', selections: [['A']] },
    'replyIncomplete',
  ],
  ['one text for two questions', { content }, { action: 'reply', text: 'A' }, 'replyIncomplete'],
  [
    'a reply over the limit',
    {},
    { action: 'reply', text: 'x'.repeat(MAX_REPLY_LENGTH + 1) },
    'replyTooLong',
  ],
])('refuses %s', (_title, eventOverrides, answer, code) => {
  expect(() => requireValidAnswer(buildAgentEvent(eventOverrides), answer)).toThrow(
    expect.objectContaining({ code }),
  );
});
