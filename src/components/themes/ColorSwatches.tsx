import { chunk } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { applyOpacity, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { ThemeDraft } from '../../types/theme.types';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { ColorSlot } from './colorSlots';
import { BASE_SLOTS, PALETTE_SLOTS } from './colorSlots';

/** A row of eight wraps into two of four where its touch targets would be too narrow. */
const SLOT_GROUPS = chunk(PALETTE_SLOTS, 4);

interface ColorSwatchesProps {
  control: Control<ThemeDraft>;
  selectedSlot: ColorSlot;
  onSelect: (slot: ColorSlot) => void;
}

interface SwatchProps extends ColorSwatchesProps {
  slot: ColorSlot;
  hasCaption?: boolean;
}

export function ColorSwatches(props: ColorSwatchesProps) {
  const { t } = useTranslation('themes');

  return (
    <View role="radiogroup" aria-label={t('editor.colors')} style={styles.swatches}>
      <View style={styles.row}>
        {BASE_SLOTS.map((slot) => (
          <Swatch key={slot.name} {...props} slot={slot} hasCaption />
        ))}
      </View>
      <View style={styles.palette}>
        {SLOT_GROUPS.map((slots, index) => (
          <View key={index} style={styles.group}>
            {slots.map((slot) => (
              <Swatch key={slot.name} {...props} slot={slot} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function Swatch({ control, selectedSlot, onSelect, slot, hasCaption = false }: SwatchProps) {
  const { t } = useTranslation('themes');
  const colors = useColors();
  const backgroundColor = useWatch({ control, name: slot.fieldPath });
  const borderColor = applyOpacity(colors.textTertiary, 0.35);
  const isSelected = slot.name === selectedSlot.name;
  const shouldFitCaption = useIsLargeText() && hasCaption;
  const label = t(`colors.${slot.name}`);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(slot)}
      style={shouldFitCaption ? styles.contentSizedSwatch : styles.swatch}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View style={[styles.fill, { backgroundColor, borderColor }]} />
      </View>
      {hasCaption && (
        <AppText variant="caption" color={isSelected ? 'text' : 'textSecondary'} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatches: { gap: spacing.sm, marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row' },
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexDirection: 'row', flexGrow: 1, flexBasis: '50%', minWidth: 4 * MIN_TOUCH_SIZE },
  swatch: { flex: 1 },
  contentSizedSwatch: { flexGrow: 1, flexShrink: 1 },
  ring: {
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.input + spacing.xs,
  },
  fill: { flex: 1, borderWidth: 1, borderRadius: radius.input },
});
