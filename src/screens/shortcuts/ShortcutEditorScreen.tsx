import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteShortcutButton } from '../../components/shortcuts/DeleteShortcutButton';
import { ShortcutSteps } from '../../components/shortcuts/ShortcutSteps';
import { MAX_LABEL_LENGTH, suggestLabel } from '../../components/shortcuts/stepLabels';
import { EditorNavigation } from '../../components/ui/EditorNavigation';
import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { ScreenProps } from '../../types/navigation.types';
import type { ShortcutDraft, TerminalInput } from '../../types/shortcut.types';
import { terminalInputSchema } from '../../types/shortcut.types';

function removeEmptySteps(steps: readonly TerminalInput[]): TerminalInput[] {
  return steps.filter((step) => terminalInputSchema.safeParse(step).success);
}

/** A label that only repeats the steps is left empty, so that it follows them when they change. */
function toFormValues({ label, steps }: ShortcutDraft = { label: '', steps: [] }): ShortcutDraft {
  return { label: label === suggestLabel(steps) ? '' : label, steps };
}

export function ShortcutEditorScreen({ route }: ScreenProps<'ShortcutEditor'>) {
  const { t } = useTranslation('shortcuts');
  const { shortcutService } = useAppRuntime();
  const [shortcut] = useState(() =>
    shortcutService.getShortcuts().find(({ id }) => id === route.params?.shortcutId),
  );
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm<ShortcutDraft>({
    defaultValues: toFormValues(shortcut),
  });
  const { field: stepsField, fieldState } = useController({
    control,
    name: 'steps',
    rules: { validate: (steps) => removeEmptySteps(steps).length > 0 },
  });

  const saveAction = useAction(
    handleSubmit(async (values) => {
      const steps = removeEmptySteps(values.steps);
      const draft = { steps, label: values.label.trim() || suggestLabel(steps) };
      await (shortcut
        ? shortcutService.updateShortcut(shortcut.id, draft)
        : shortcutService.addShortcut(draft));
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      footer={
        shortcut && <DeleteShortcutButton shortcut={shortcut} onDeleted={() => setIsSaved(true)} />
      }
    >
      <Section title={t('editor.steps')} footer={t('editor.stepsHint')}>
        <ShortcutSteps steps={stepsField.value} onChange={stepsField.onChange} />
        {fieldState.invalid && <FieldError message={t('editor.stepsRequired')} />}
      </Section>
      <Section title={t('editor.label')}>
        <FormTextField
          control={control}
          name="label"
          label={t('editor.label')}
          isLabelHidden
          isMono
          placeholder={suggestLabel(removeEmptySteps(stepsField.value))}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
      </Section>
      <EditorNavigation saveAction={saveAction} isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
