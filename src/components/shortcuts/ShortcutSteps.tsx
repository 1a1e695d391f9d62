import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { revertSmartPunctuation } from '../../services/terminal/smartPunctuation';
import { spacing } from '../../theme/tokens';
import type { KeyPress, TerminalInput } from '../../types/shortcut.types';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';
import { KeyPickerSheet } from './KeyPickerSheet';
import { describeStep } from './stepLabels';

interface ShortcutStepsProps {
  steps: readonly TerminalInput[];
  onChange: (steps: TerminalInput[]) => void;
}

export function ShortcutSteps({ steps, onChange }: ShortcutStepsProps) {
  const { t } = useTranslation('shortcuts');
  const keyPicker = useSheetSubject<{ index: number; keyPress?: KeyPress }>();

  /** An `index` past the end appends, and no `replacements` removes. */
  function replaceStep(index: number, ...replacements: TerminalInput[]): void {
    onChange([...steps.slice(0, index), ...replacements, ...steps.slice(index + 1)]);
  }

  function renderStep(step: TerminalInput, index: number) {
    const position = index + 1;
    const removeButton = (
      <IconButton
        icon="x"
        size={18}
        color="textTertiary"
        label={t('editor.removeStep', { position })}
        onPress={() => replaceStep(index)}
      />
    );

    return 'text' in step ? (
      <View key={index} style={styles.textRow}>
        <IconTile icon="type" tone="violet" />
        <TextField
          label={t('editor.text', { position })}
          isLabelHidden
          isMono
          autoFocus={step.text === ''}
          placeholder="git status"
          returnKeyType="done"
          value={step.text}
          onChangeText={(text) => replaceStep(index, { text: revertSmartPunctuation(text) })}
          containerStyle={styles.textField}
        />
        {removeButton}
      </View>
    ) : (
      <ListRow
        key={index}
        icon="command"
        tone="primary"
        title={describeStep(step)}
        titleProps={{ isMono: true }}
        accessory={removeButton}
        onPress={() => keyPicker.onOpen({ index, keyPress: step })}
      />
    );
  }

  return (
    <>
      {steps.length > 0 && <ListGroup>{steps.map(renderStep)}</ListGroup>}
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            icon: 'command',
            label: t('editor.addKey'),
            onPress: () => keyPicker.onOpen({ index: steps.length }),
          },
          {
            variant: 'secondary',
            icon: 'type',
            label: t('editor.addText'),
            onPress: () => replaceStep(steps.length, { text: '' }),
          },
        ]}
      />
      <KeyPickerSheet
        {...keyPicker}
        initialKeyPress={keyPicker.subject?.keyPress}
        onPick={(keyPress) => keyPicker.subject && replaceStep(keyPicker.subject.index, keyPress)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    paddingVertical: spacing.sm,
  },
  textField: { flex: 1, marginLeft: spacing.md },
});
