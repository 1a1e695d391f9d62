import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { PaneDialog } from '../../types/chat.types';
import { AppError } from '../../utils/appError';
import type { PaneKey } from '../multiplexers/pane.types';
import { sendDialogKey, submitPaneText } from '../multiplexers/paneInput';
import { encodePaste } from '../terminal/pasteEncoding';
import type { ChatPane } from './chatPanes';
import type { AgentProfile } from './screens/agentProfile.types';
import { agentProfiles } from './screens/agentProfiles';

/** zellij and herdr take the text as one argument, which Linux limits to 128 KiB. */
export const MAX_MESSAGE_LENGTH = 40_000;

export type DialogAnswer =
  { action: 'approve' | 'deny' } | { action: 'choose'; optionIndex: number };

function requireProfile({ agent, paneId, isAddressable }: ChatPane): AgentProfile {
  if (!agent) {
    throw new AppError(
      isAddressable ? 'agentNotRunning' : 'paneNotAddressable',
      `paneId ${paneId} has no known agent`,
    );
  }
  return agentProfiles[agent];
}

/** Submits `text` as one message, provided that the agent's composer has the focus. */
export async function sendMessage(
  runCommand: RunCommand,
  pane: ChatPane,
  text: string,
): Promise<void> {
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new AppError(
      'messageTooLong',
      `text length ${text.length} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`,
    );
  }
  if (encodePaste(text, false).trimStart().startsWith('!')) {
    throw new AppError('messageIsCommand', 'text starts with "!", which enters shell mode');
  }
  await submitPaneText(runCommand, pane, text.trim(), requireProfile(pane).guard);
}

function getAnswerKey(profile: AgentProfile, dialog: PaneDialog, answer: DialogAnswer): PaneKey {
  if (answer.action === 'deny' && dialog.type === 'approval') {
    return 'escape';
  }
  if (answer.action === 'approve' && dialog.type === 'approval' && !dialog.isTruncated) {
    return profile.approveKey;
  }
  if (
    answer.action === 'choose' &&
    dialog.type === 'question' &&
    dialog.question.options[answer.optionIndex]
  ) {
    return { character: String(answer.optionIndex + 1) };
  }
  throw new AppError(
    'answerNotAllowed',
    `action ${answer.action} is not allowed for dialog type ${dialog.type}`,
  );
}

/** Answers with one key press, provided that the pane still shows `dialog`. */
export async function answerDialog(
  runCommand: RunCommand,
  pane: ChatPane,
  dialog: PaneDialog,
  answer: DialogAnswer,
): Promise<void> {
  const profile = requireProfile(pane);
  await sendDialogKey(runCommand, pane, getAnswerKey(profile, dialog, answer), {
    commandPattern: profile.guard.commandPattern,
    screenSuffix: dialog.screenSuffix,
  });
}
