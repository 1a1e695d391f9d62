import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasMultipleQuestions } from '../protocols/envelope/payloads';
import { sendMessage } from '../services/chat/chatInput';
import type { SessionTarget } from '../types/session.types';
import { AppError } from '../utils/appError';
import { useAppRuntime } from './useAppRuntime';
import type { Chat } from './useChat';
import { useHaptics } from './useHaptics';

/** Sends the draft as the answer to the inbox's question if there is one, and otherwise to the pane. */
export function useSendDraft(chat: Chat, target: SessionTarget) {
  const { draftService, inboxService } = useAppRuntime();
  const playHaptic = useHaptics();
  const isWaiting = chat.state === 'waiting';
  const question = chat.items.find(
    ({ kind, status, event }) => kind === 'question' && status === 'pending' && event.isAnswerable,
  );
  const isAnswer = question !== undefined && !hasMultipleQuestions(question.event);

  async function deliverText(text: string): Promise<void> {
    if (isAnswer) {
      await inboxService.answerItem(question.id, { action: 'reply', text: text.trim() });
    } else if (question) {
      throw new AppError('composerNotFocused', `item ${question.id} has multiple open questions`);
    } else if (chat.pane) {
      await sendMessage(chat.runCommand, chat.pane, text);
    } else {
      throw chat.error ?? new AppError('agentNotRunning', 'no pane is selected');
    }
  }

  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn() {
      const text = draftService.getDraft(target);
      await deliverText(text);
      // Keeps any text that was typed during `deliverText`.
      draftService.setDraft(target, draftService.getDraft(target).replace(text, ''));
      playHaptic('success');
      chat.refresh.runAction();
    },
    onSettled: draftService.flushDrafts,
  });

  function clearError(): void {
    if (error) {
      reset();
    }
  }

  const handleDialogClose = useEffectEvent(clearError);
  useEffect(() => {
    if (!isWaiting) {
      handleDialogClose();
    }
  }, [isWaiting]);

  return { sendDraft: mutate, isAnswer, isPending, error, clearError };
}
