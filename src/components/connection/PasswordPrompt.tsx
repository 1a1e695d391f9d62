import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHostAddress } from '../hosts/hostAppearance';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import type { PromptProps } from './prompt.types';

export function PasswordPrompt({ prompt }: PromptProps<'password'>) {
  const { t } = useTranslation(['hosts', 'common']);
  const [password, setPassword] = useState('');
  const [shouldSave, setShouldSave] = useState(false);
  const submitPassword = () => prompt.submit({ password, shouldSave });

  return (
    <>
      <Hero
        icon="lock"
        title={t('prompt.signInTitle', { name: prompt.host.name })}
        message={formatHostAddress(prompt.host)}
      />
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
