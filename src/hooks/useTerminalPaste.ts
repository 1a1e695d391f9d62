import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/showToast';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';
import { useDisclosure } from './useDisclosure';

export interface PasteRequest {
  text: string;
  /** Presses Enter after the text. */
  shouldSubmit?: boolean;
  onSent?: () => void;
}

/** Pastes into a session. Spread `confirmation` on a PasteConfirmSheet. */
export function useTerminalPaste(sessionId: string) {
  const { t } = useTranslation('terminal');
  const { terminalInputService, adapters } = useAppRuntime();
  const confirmSheet = useDisclosure();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState({ sessionId, text: '' });

  const sendAction = useAction(async (request: PasteRequest & { sessionId: string }) => {
    if (request.shouldSubmit) {
      await terminalInputService.submitText(request.sessionId, request.text);
    } else {
      terminalInputService.pasteText(request.sessionId, request.text);
    }
    request.onSent?.();
  });

  function requestPaste(request: PasteRequest): void {
    if (request.text === '') {
      showToast({ kind: 'info', title: t('paste.clipboardEmpty') });
    } else if (terminalInputService.needsPasteConfirmation(sessionId, request.text)) {
      setUnconfirmedRequest({ ...request, sessionId });
      confirmSheet.onOpen();
    } else {
      sendAction.runAction({ ...request, sessionId });
    }
  }

  const clipboardAction = useAction(async () => {
    requestPaste({ text: await adapters.clipboard.readText() });
  });

  return {
    requestPaste,
    pasteClipboard: clipboardAction.runAction,
    confirmation: {
      ...confirmSheet,
      text: unconfirmedRequest.text,
      onConfirm: () => sendAction.runAction(unconfirmedRequest),
    },
  };
}
