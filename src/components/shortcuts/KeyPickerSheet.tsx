import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import type { KeyPress } from '../../types/shortcut.types';
import { namedKeySchema } from '../../types/shortcut.types';
import { KeyCap } from '../terminal/KeyCap';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { describeStep, formatLegend } from './stepLabels';

const MODIFIER_NAMES = ['ctrl', 'alt', 'shift'] as const;
const GROUP_NAMES = ['special', 'letters', 'symbols'] as const;
const KEYS_BY_GROUP = {
  special: [...namedKeySchema.options, ' '],
  letters: Array.from('abcdefghijklmnopqrstuvwxyz0123456789'),
  symbols: Array.from('[]{}()<>\\/|-_=+.,;:\'"`~!?@#$%^&*'),
};

interface KeyPressPickerProps {
  /** The key that is being replaced. */
  initialKeyPress?: KeyPress;
  onPick: (keyPress: KeyPress) => void;
}

export function KeyPickerSheet({
  isOpen,
  onClose,
  initialKeyPress,
  onPick,
}: SheetControlProps & KeyPressPickerProps) {
  const { t } = useTranslation('shortcuts');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('keyPicker.title')}>
      <SheetTitle title={t('keyPicker.title')} subtitle={t('keyPicker.description')} />
      <KeyPressPicker
        initialKeyPress={initialKeyPress}
        onPick={(keyPress) => {
          onClose();
          onPick(keyPress);
        }}
      />
    </Sheet>
  );
}

function KeyPressPicker({ initialKeyPress, onPick }: KeyPressPickerProps) {
  const { t } = useTranslation('shortcuts');
  const specialCellStyle = useIsLargeText() ? styles.largeTextCell : styles.wideCell;
  const [modifiers, setModifiers] = useState<Omit<KeyPress, 'key'>>(initialKeyPress ?? {});
  const [groupName, setGroupName] = useState(
    GROUP_NAMES.find((name) => KEYS_BY_GROUP[name].includes(initialKeyPress?.key ?? '')) ??
      'special',
  );

  return (
    <>
      <View style={styles.grid}>
        {MODIFIER_NAMES.map((name) => (
          <View key={name} style={[styles.cell, styles.modifierCell]}>
            <KeyCap
              legend={name}
              label={name}
              modifierState={modifiers[name] ? 'locked' : 'off'}
              onPress={() => setModifiers({ ...modifiers, [name]: !modifiers[name] })}
            />
          </View>
        ))}
      </View>
      <SegmentedControl
        label={t('keyPicker.group')}
        options={GROUP_NAMES.map((value) => ({ value, label: t(`keyPicker.${value}`) }))}
        value={groupName}
        onChange={setGroupName}
      />
      <View style={[styles.grid, styles.keys]}>
        {KEYS_BY_GROUP[groupName].map((key) => (
          <View key={key} style={[styles.cell, groupName === 'special' && specialCellStyle]}>
            <KeyCap
              legend={formatLegend({ key })}
              label={describeStep({ key })}
              onPress={() => onPick({ ...modifiers, key })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', marginHorizontal: -2 },
  keys: { flexWrap: 'wrap' },
  // Every group then has six rows, so the sheet keeps its height.
  cell: { width: '16.66%' },
  wideCell: { width: '19.99%' },
  largeTextCell: { width: '24.99%' },
  modifierCell: { flexGrow: 1 },
});
