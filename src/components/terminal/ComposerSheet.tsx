import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { PasteRequest } from '../../hooks/useTerminalPaste';
import { revertSmartPunctuation } from '../../services/terminal/smartPunctuation';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { ButtonRow } from '../ui/ButtonRow';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { TextField } from '../ui/TextField';

/** A field that gets focus while the sheet slides in makes the sheet stop too high. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

interface ComposerSheetProps extends SheetControlProps {
  session: OpenSession;
  onSend: (request: PasteRequest) => void;
}

/** Edits longer text with the keyboard's autocorrect. A draft is kept until it has been sent. */
export function ComposerSheet(props: ComposerSheetProps) {
  const { t } = useTranslation('terminal');
  const { isOpen, onClose, session } = props;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('composer.title')}>
      <SheetTitle
        title={t('composer.title')}
        subtitle={t('composer.subtitle', { name: session.title })}
      />
      <ComposerForm key={session.id} {...props} />
    </Sheet>
  );
}

function ComposerForm({ session, onSend, onClose }: ComposerSheetProps) {
  const { t } = useTranslation('terminal');
  const { terminalInputService } = useAppRuntime();
  const [text, setText] = useState(terminalInputService.getDraft(session.id));
  const fieldRef = useRef<TextInput>(null);
  const isLive = session.state === 'live';
  const isDisabled = !isLive || text === '';

  useEffect(() => {
    const timer = setTimeout(() => fieldRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleChangeText(newText: string): void {
    setText(newText);
    terminalInputService.setDraft(session.id, newText);
  }

  function sendText(shouldSubmit: boolean): void {
    onClose();
    onSend({
      text: revertSmartPunctuation(text),
      shouldSubmit,
      onSent: () => terminalInputService.setDraft(session.id, ''),
    });
  }

  return (
    <>
      <TextField
        ref={fieldRef}
        label={t('composer.fieldLabel')}
        isLabelHidden
        placeholder={t('composer.placeholder')}
        hint={t(isLive ? 'composer.hint' : 'composer.offlineHint')}
        value={text}
        onChangeText={handleChangeText}
        multiline
        autoCorrect
      />
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            label: t('composer.insert'),
            isDisabled,
            onPress: () => sendText(false),
          },
          {
            icon: 'corner-down-left',
            label: t('composer.send'),
            isDisabled,
            onPress: () => sendText(true),
          },
        ]}
      />
    </>
  );
}
