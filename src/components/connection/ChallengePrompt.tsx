import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { CopyableText } from '../ui/CopyableText';
import { TextField } from '../ui/TextField';
import type { PromptProps } from './prompt.types';
import { SignInHeading } from './SignInHeading';

export function ChallengePrompt({ prompt }: PromptProps<'challenge'>) {
  const { t } = useTranslation(['hosts', 'common']);
  const { name, instructions, prompts: questions } = prompt.challenge;
  const [answers, setAnswers] = useState(() => questions.map(() => ''));
  const serverText = `${name}\n${instructions}`.trim();
  const submitAnswers = () => prompt.submit(answers);

  function changeAnswer(changedIndex: number, text: string): void {
    setAnswers(answers.map((answer, index) => (index === changedIndex ? text : answer)));
  }

  return (
    <>
      <SignInHeading host={prompt.host} />
      {serverText !== '' && <CopyableText text={serverText} />}
      {questions.map((question, index) => (
        <TextField
          key={index}
          label={question.text.trim()}
          isMono
          isSecret={!question.isEchoed}
          autoFocus={index === 0}
          value={answers[index]}
          onChangeText={(text) => changeAnswer(index, text)}
          onSubmitEditing={index === questions.length - 1 ? submitAnswers : undefined}
        />
      ))}
      <Button label={t('common:continue')} onPress={submitAnswers} />
      <Button variant="plain" label={t('common:cancel')} onPress={prompt.cancel} />
    </>
  );
}
