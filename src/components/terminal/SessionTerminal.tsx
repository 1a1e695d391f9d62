import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAppLocked } from '../../hooks/useAppLock';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePlatformComponents } from '../../hooks/usePlatformComponents';
import { useSearchStore } from '../../hooks/useSearchStore';
import { useTerminalPaste } from '../../hooks/useTerminalPaste';
import { useTerminalView } from '../../hooks/useTerminalView';
import { isSessionStopped } from '../../services/sessions/isSessionStopped';
import { spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { AttachmentSheet } from '../attachments/AttachmentSheet';
import { DictationBar } from '../dictation/DictationBar';
import { DictationErrorSheet } from '../dictation/DictationErrorSheet';
import { useTerminalDictation } from '../dictation/useTerminalDictation';
import { DownloadSheet } from '../downloads/DownloadSheet';
import { HostAppearanceSheet } from '../themes/HostAppearanceSheet';
import { ComposerSheet } from './ComposerSheet';
import { KeyBar } from './KeyBar';
import { LinkSheet } from './LinkSheet';
import { PasteConfirmSheet } from './PasteConfirmSheet';
import { SelectionBar } from './SelectionBar';
import { TerminalFrame } from './TerminalFrame';
import { TerminalMenu } from './TerminalMenu';
import { TerminalOverlay } from './TerminalOverlay';
import { useFileTransfers } from './useFileTransfers';

interface SessionTerminalProps {
  session: OpenSession;
}

/** The terminal with its bars and sheets. It stays mounted when `session` changes. */
export function SessionTerminal({ session }: SessionTerminalProps) {
  const { t } = useTranslation('terminal');
  const { sessionService } = useAppRuntime();
  const { TerminalWebView } = usePlatformComponents();
  const isScreenFocused = useIsFocused();
  const menu = useDisclosure();
  const composer = useDisclosure();
  const appearance = useDisclosure();
  const isSearchOpen = useSearchStore((state) => state.isOpen);
  const [link, setLink] = useState({ isOpen: false, url: '' });
  const { requestPaste, pasteClipboard, confirmation } = useTerminalPaste(session.id);
  const { attachment, downloadSheet, menuActions } = useFileTransfers(session);
  const dictation = useTerminalDictation(session.id, composer.onOpen);
  const sheets = [
    menu,
    composer,
    appearance,
    link,
    confirmation,
    attachment,
    downloadSheet,
    dictation.failure,
  ];
  const isAppLocked = useIsAppLocked();
  const isCovered = isAppLocked || isSearchOpen || sheets.some((sheet) => sheet.isOpen);
  const { webViewProps, backgroundColor, hasSelection, isScrolledBack, runCommand } =
    useTerminalView(session, {
      // A session that is connecting may be asking for a password.
      hasFocus: isScreenFocused && !isCovered && session.state !== 'connecting',
      onPaste: (text) => requestPaste({ text }),
      onLink: (url) => setLink({ isOpen: true, url }),
    });

  function scrollToBottom(): void {
    runCommand('returnToCursor');
    sessionService.scrollSessionToBottom(session.id);
  }

  const inputBar = hasSelection ? (
    <SelectionBar runCommand={runCommand} onPaste={pasteClipboard} />
  ) : (
    <KeyBar
      sessionId={session.id}
      isDisabled={isSessionStopped(session)}
      onCompose={composer.onOpen}
      onDictate={dictation.startDictation}
      onHideKeyboard={() => runCommand('focusWithoutKeyboard')}
    />
  );
  const toolbar =
    dictation.status === 'idle' ? (
      inputBar
    ) : (
      <DictationBar dictation={dictation} style={styles.dictation} />
    );

  return (
    <TerminalFrame session={session} onOpenMenu={menu.onOpen} toolbar={toolbar}>
      <View style={[styles.terminal, { backgroundColor }]}>
        <TerminalWebView {...webViewProps} label={t('title')} />
        <TerminalOverlay
          session={session}
          backgroundColor={backgroundColor}
          isScrolledBack={isScrolledBack || session.isScrolledBack === true}
          onScrollToBottom={scrollToBottom}
        />
      </View>
      <TerminalMenu
        {...menu}
        {...menuActions}
        session={session}
        onPaste={pasteClipboard}
        onCompose={composer.onOpen}
        onSelectText={() => runCommand('selectScreen')}
        onChooseTheme={appearance.onOpen}
      />
      <HostAppearanceSheet {...appearance} hostId={session.hostId} />
      <ComposerSheet {...composer} session={session} onSend={requestPaste} />
      <DictationErrorSheet failure={dictation.failure} />
      <AttachmentSheet attachment={attachment} />
      <DownloadSheet {...downloadSheet} target={session} />
      <PasteConfirmSheet {...confirmation} />
      <LinkSheet {...link} onClose={() => setLink({ ...link, isOpen: false })} />
    </TerminalFrame>
  );
}

const styles = StyleSheet.create({
  terminal: { flex: 1 },
  dictation: { paddingHorizontal: spacing.sm },
});
