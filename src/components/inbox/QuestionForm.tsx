import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../protocols/envelope/payloads';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import { TextField } from '../ui/TextField';
import { QuestionOption } from './QuestionOption';

interface QuestionFormProps {
  questions: Question[];
  isSubmitting: boolean;
  /** Receives one array for each question, of option labels or typed text. */
  onSubmit: (selections: string[][]) => void;
}

interface QuestionFieldProps {
  question: Question;
  selection: string[];
  onChange: (selection: string[]) => void;
}

export function QuestionForm({ questions, isSubmitting, onSubmit }: QuestionFormProps) {
  const { t } = useTranslation('inbox');
  const [selectionsByIndex, setSelectionsByIndex] = useState<Record<number, string[]>>({});
  const selections = questions.map((_question, index) => selectionsByIndex[index] ?? []);

  return (
    <Card borderTone="warning">
      <View style={styles.status}>
        <Icon name="help-circle" size={16} color="warning" />
        <AppText variant="footnote" weight="semibold" color="warning">
          {t('waitingForAnswer')}
        </AppText>
      </View>
      {questions.map((question, index) => (
        <QuestionField
          key={index}
          question={question}
          selection={selectionsByIndex[index] ?? []}
          onChange={(selection) =>
            setSelectionsByIndex({ ...selectionsByIndex, [index]: selection })
          }
        />
      ))}
      <Button
        label={t('actions.sendAnswer')}
        isDisabled={selections.some((selection) => selection.join('').trim() === '')}
        isLoading={isSubmitting}
        onPress={() => onSubmit(selections)}
      />
    </Card>
  );
}

function QuestionField({ question, selection, onChange }: QuestionFieldProps) {
  const { t } = useTranslation('inbox');
  const { text, options, allowsMultiple } = question;

  return (
    <View style={styles.field}>
      <AppText role="heading" variant="headline">
        <RevealedText text={text} />
      </AppText>
      {allowsMultiple && (
        <AppText variant="footnote" color="textSecondary">
          {t('chooseSeveral')}
        </AppText>
      )}
      {options.map((option, index) => (
        <QuestionOption
          key={index}
          option={option}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          isSelected={selection.includes(option.label)}
          onPress={() => onChange(allowsMultiple ? xor(selection, [option.label]) : [option.label])}
        />
      ))}
      {options.length === 0 && (
        <TextField
          label={t('reply.fieldLabel')}
          value={selection[0] ?? ''}
          onChangeText={(typedText) => onChange([typedText])}
          multiline
          autoCorrect
          autoCapitalize="sentences"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  field: { gap: spacing.sm },
});
