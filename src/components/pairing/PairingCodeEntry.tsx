import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelayStore } from '../../hooks/useRelayStore';
import { quoteShellWord } from '../../services/remoteCommand/commandLine';
import { Button } from '../ui/Button';
import { CopyableText } from '../ui/CopyableText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { QrViewfinder } from './QrViewfinder';

/** The camera reports a code many times a second for as long as it is in view. */
const MIN_SCAN_INTERVAL_MS = 3_000;

interface PairingCodeEntryProps {
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (code: string) => void;
}

export function PairingCodeEntry({ error, isSubmitting, onSubmit }: PairingCodeEntryProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const relayUrl = useRelayStore((state) => state.relayUrl ?? '');
  const [pastedCode, setPastedCode] = useState('');
  const lastScanAtMs = useRef(0);

  function submitCode(code: string): void {
    if (!isSubmitting) {
      onSubmit(code);
    }
  }

  function handleScan(code: string): void {
    if (Date.now() - lastScanAtMs.current >= MIN_SCAN_INTERVAL_MS) {
      lastScanAtMs.current = Date.now();
      submitCode(code);
    }
  }

  return (
    <Screen>
      <Section title={t('qr.runCommand')} footer={t('qr.helperHint')}>
        <CopyableText text={`node helper.mjs pair --relay ${quoteShellWord(relayUrl)}`} />
      </Section>
      <Section title={t('qr.scanCode')}>
        <QrViewfinder onScan={handleScan} />
      </Section>
      {error && <ErrorNotice error={error} />}
      <TextField
        isMono
        label={t('qr.pasteLabel')}
        placeholder="holdfast-pair-1:…"
        returnKeyType="go"
        value={pastedCode}
        onChangeText={setPastedCode}
        onSubmitEditing={() => submitCode(pastedCode)}
      />
      <Button
        variant="secondary"
        label={t(isSubmitting ? 'qr.claiming' : 'common:continue')}
        isDisabled={pastedCode.trim() === ''}
        isLoading={isSubmitting}
        onPress={() => submitCode(pastedCode)}
      />
    </Screen>
  );
}
