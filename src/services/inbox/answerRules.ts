import type { AgentEvent, Answer } from '../../protocols/envelope/payloads';
import { getAllowedActions, isAnswerComplete } from '../../protocols/envelope/payloads';
import type { InboxItem } from '../../types/inbox.types';
import { AppError } from '../../utils/appError';

/** Keeps a decision under the relay's body limit even if every character needs a JSON escape. */
export const MAX_REPLY_LENGTH = 20_000;

function listReplyTexts(answer: Answer): string[] {
  if ('selections' in answer) {
    return answer.selections.map((labels) => labels.join(''));
  }
  return 'text' in answer ? [answer.text] : [];
}

/** The host helper ignores an invalid answer, and the relay then accepts no other. */
export function requireValidAnswer(event: AgentEvent, answer: Answer): void {
  if (!getAllowedActions(event).includes(answer.action)) {
    throw new AppError('answerNotAllowed', `action ${answer.action} is not allowed for the event`);
  }
  const replyTexts = listReplyTexts(answer);
  if (!isAnswerComplete(event, answer) || replyTexts.some((text) => text.trim() === '')) {
    throw new AppError('replyIncomplete', 'answer needs one non-blank value per question');
  }
  const replyLength = replyTexts.join('').length;
  if (replyLength > MAX_REPLY_LENGTH) {
    const message = `replyLength ${replyLength} exceeds MAX_REPLY_LENGTH ${MAX_REPLY_LENGTH}`;
    throw new AppError('replyTooLong', message);
  }
}

/** Returns the error that explains why `item` takes no answer from this phone. */
export function createClosedItemError({ id, status }: InboxItem): AppError {
  const code = status === 'expired' ? 'requestExpired' : 'requestAlreadyAnswered';
  return new AppError(code, `item ${id} has status ${status}`);
}
