import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import type { PromptProps } from './prompt.types';
import { SignInHeading } from './SignInHeading';

export function PasswordPrompt({ prompt }: PromptProps<'password'>) {
  const { t } = useTranslation(['hosts', 'common']);
  const [password, setPassword] = useState('');
  const [shouldSave, setShouldSave] = useState(false);
  const submitPassword = () => prompt.submit({ password, shouldSave });

  return (
    <>
      <SignInHeading host={prompt.host} />
      <TextField
        label={t('editor.password')}
        errorMessage={
          prompt.wasRefused && password === '' ? t('prompt.passwordRefused') : undefined
        }
        isSecret
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {prompt.canSave && (
        <ListGroup>
          <SwitchRow
            title={t('prompt.rememberPassword')}
            isOn={shouldSave}
            onChange={setShouldSave}
          />
        </ListGroup>
      )}
      <Button label={t('prompt.signIn')} onPress={submitPassword} />
      <Button variant="plain" label={t('common:cancel')} onPress={prompt.cancel} />
    </>
  );
}
