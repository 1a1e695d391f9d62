import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageMessage, ViewState } from '../services/terminal/pageMessages';
import type { Session } from '../types/session.types';
import { AppError } from '../utils/appError';
import { useAppRuntime } from './useAppRuntime';
import { useCopyText } from './useCopyText';
import { useHaptics } from './useHaptics';
import { useHost } from './useHostStore';
import { useTerminalAppearance } from './useTerminalAppearance';
import { useTerminalPage } from './useTerminalPage';

const INITIAL_VIEW_STATE: ViewState = { hasSelection: false, isScrolledBack: false };

interface TerminalViewOptions {
  /** Whether a hardware keyboard types into the terminal. */
  hasFocus: boolean;
  onPaste: (text: string) => void;
  onLink: (url: string) => void;
}

/** Shows `session` in a visible terminal page, and acts on what the user does there. */
export function useTerminalView(
  { id: sessionId, hostId }: Session,
  { hasFocus, onPaste, onLink }: TerminalViewOptions,
) {
  const { terminalInputService, hostRepository, errorReporter } = useAppRuntime();
  const { colors, fontSize, font } = useTerminalAppearance(useHost(hostId));
  const inputLabel = useTranslation('terminal').t('inputLabel');
  const copyText = useCopyText();
  const playHaptic = useHaptics();
  const [viewState, setViewState] = useState(INITIAL_VIEW_STATE);

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'input':
        terminalInputService.sendTypedInput(message.sessionId, message.input);
        break;
      case 'paste':
        onPaste(message.text);
        break;
      case 'copy':
        copyText(message.text);
        break;
      case 'link':
        onLink(message.url);
        break;
      case 'fontSize':
        hostRepository
          .updateRecord(hostId, { fontSize: message.fontSize })
          .catch(errorReporter.reportError);
        break;
      case 'fontRejected':
        errorReporter.reportError(new AppError('terminalFontRejected', 'FontFace failed to load'));
        break;
      case 'viewState':
        if (message.state.hasSelection && !viewState.hasSelection) {
          playHaptic('longPress');
        }
        setViewState(message.state);
        break;
      default:
        break;
    }
  }

  const { webViewProps, loadCount, postMessage, runCommand } = useTerminalPage({
    isVisible: true,
    onMessage: handleMessage,
  });

  useEffect(() => {
    if (loadCount > 0) {
      postMessage({ type: 'setFont', font });
    }
  }, [loadCount, postMessage, font]);

  useEffect(() => {
    if (loadCount > 0) {
      postMessage({ type: 'showSession', sessionId, colors, fontSize, inputLabel });
    }
  }, [loadCount, postMessage, sessionId, colors, fontSize, inputLabel]);

  useEffect(() => {
    if (loadCount > 0) {
      runCommand(hasFocus ? 'focusWithoutKeyboard' : 'releaseFocus');
    }
  }, [loadCount, runCommand, hasFocus]);

  return { ...viewState, webViewProps, runCommand, backgroundColor: colors.background };
}
