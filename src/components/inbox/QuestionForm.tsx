import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuestionInputs } from '../../hooks/useQuestionInputs';
import type { Question } from '../../protocols/envelope/payloads';
import type { QuestionInput } from '../../services/inbox/questionInput';
import {
  EMPTY_QUESTION_INPUT,
  getSelection,
  selectOption,
  setTypedText,
} from '../../services/inbox/questionInput';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardChangesGuard } from '../ui/DiscardChangesGuard';
import { RevealedText } from '../ui/RevealedText';
import { TextField } from '../ui/TextField';
import { QuestionOption } from './QuestionOption';
import { WaitingLabel } from './WaitingLabel';

interface QuestionFormProps {
  questions: Question[];
  /** The inbox item that asks them, if there is one. */
  itemId?: string;
  /** Adds a text field under each question's options. A question without options always has one. */
  allowsTypedAnswers?: boolean;
  isSubmitting: boolean;
  /** Receives one array for each question, of option labels or typed text. */
  onSubmit: (selections: string[][]) => void;
}

interface QuestionFieldProps {
  question: Question;
  input: QuestionInput;
  allowsTypedAnswer: boolean;
  onChange: (input: QuestionInput) => void;
}

export function QuestionForm({
  questions,
  itemId,
  allowsTypedAnswers = false,
  isSubmitting,
  onSubmit,
}: QuestionFormProps) {
  const { t } = useTranslation('inbox');
  const { inputsByIndex, setInput } = useQuestionInputs(itemId);
  const getInput = (index: number) => inputsByIndex[index] ?? EMPTY_QUESTION_INPUT;
  const selections = questions.map((_question, index) => getSelection(getInput(index)));
  const hasTypedText = Object.values(inputsByIndex).some(({ typedText }) => typedText !== '');

  return (
    <Card borderTone="warning">
      <WaitingLabel text={t('waitingForAnswer')} />
      <View style={styles.fields}>
        {questions.map((question, index) => (
          <QuestionField
            key={index}
            question={question}
            input={getInput(index)}
            allowsTypedAnswer={allowsTypedAnswers}
            onChange={(input) => setInput(index, input)}
          />
        ))}
      </View>
      <Button
        label={t('actions.sendAnswer')}
        isDisabled={selections.some((selection) => selection.length === 0)}
        isLoading={isSubmitting}
        onPress={() => onSubmit(selections)}
      />
      <DiscardChangesGuard hasUnsavedChanges={hasTypedText} />
    </Card>
  );
}

function QuestionField({ question, input, allowsTypedAnswer, onChange }: QuestionFieldProps) {
  const { t } = useTranslation(['inbox', 'chat']);
  const { text, options, allowsMultiple } = question;
  const hasOptions = options.length > 0;

  return (
    <View role="group" aria-label={text} style={styles.field}>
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
          isSelected={input.selectedLabels.includes(option.label)}
          onPress={() => onChange(selectOption(question, input, option.label))}
        />
      ))}
      {(allowsTypedAnswer || !hasOptions) && (
        <TextField
          label={t('reply.fieldLabel')}
          isLabelHidden
          placeholder={hasOptions ? t('chat:composer.answerPlaceholder') : t('reply.fieldLabel')}
          icon={hasOptions ? 'edit-3' : undefined}
          value={input.typedText}
          onChangeText={(typedText) => onChange(setTypedText(question, input, typedText))}
          multiline={!hasOptions}
          style={hasOptions && styles.alignedWithOptions}
          autoCorrect
          autoCapitalize="sentences"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
  field: { gap: spacing.sm },
  alignedWithOptions: { paddingLeft: 18 },
});
