import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { PreviewAddress } from '../../services/preview/previewAddress';
import { parsePreviewAddress } from '../../services/preview/previewAddress';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { TextField } from '../ui/TextField';

interface BrowserToolbarProps {
  address: string;
  remotePort: number;
  canGoBack: boolean;
  isLoading: boolean;
  onNavigate: (address: PreviewAddress) => void;
  onBack: () => void;
  onReload: () => void;
}

export function BrowserToolbar({
  address,
  remotePort,
  canGoBack,
  isLoading,
  onNavigate,
  onBack,
  onReload,
}: BrowserToolbarProps) {
  const { t } = useTranslation('preview');
  const [draft, setDraft] = useState<{ text: string; isInvalid?: boolean }>();
  const text = draft?.text ?? address;

  function submitAddress(): void {
    const typedAddress = parsePreviewAddress(text, remotePort);
    setDraft(typedAddress ? undefined : { text, isInvalid: true });
    if (typedAddress) {
      Keyboard.dismiss();
      onNavigate(typedAddress);
    }
  }

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label={t('browser.previousPage')}
        isDisabled={!canGoBack}
        onPress={onBack}
      />
      <TextField
        label={t('browser.address')}
        errorMessage={draft?.isInvalid ? t('browser.addressInvalid') : undefined}
        isLabelHidden
        isMono
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        inputMode="url"
        returnKeyType="go"
        submitBehavior="submit"
        value={text}
        onChangeText={(newText) => setDraft({ text: newText })}
        onSubmitEditing={submitAddress}
        onEndEditing={() => setDraft(undefined)}
        accessory={<View style={styles.spinner}>{isLoading && <Spinner />}</View>}
        containerStyle={styles.field}
      />
      <IconButton icon="rotate-cw" size={20} label={t('browser.reload')} onPress={onReload} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  spinner: { paddingRight: spacing.sm },
});
