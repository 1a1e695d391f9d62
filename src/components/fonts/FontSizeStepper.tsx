import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../types/host.types';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface FontSizeStepperProps {
  fontSize: number;
  onChange: (fontSize: number) => void;
}

export function FontSizeStepper({ fontSize, onChange }: FontSizeStepperProps) {
  const { t } = useTranslation('themes');
  const { surfaceRaised: backgroundColor } = useColors();

  return (
    <View style={styles.row}>
      <AppText style={styles.title}>{t('host.fontSize')}</AppText>
      <View style={[styles.stepper, { backgroundColor }]}>
        <IconButton
          icon="minus"
          size={18}
          label={t('host.smaller')}
          isDisabled={fontSize <= MIN_FONT_SIZE}
          onPress={() => onChange(fontSize - 1)}
        />
        <AppText isMono aria-live="polite" weight="bold" align="center" style={styles.value}>
          {fontSize}
        </AppText>
        <IconButton
          icon="plus"
          size={18}
          label={t('host.larger')}
          isDisabled={fontSize >= MAX_FONT_SIZE}
          onPress={() => onChange(fontSize + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button },
  value: { minWidth: 36 },
});
