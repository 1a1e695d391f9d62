import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatShortDate } from '../../i18n/formatters';
import { formatKeyType } from '../keys/keyLabels';
import { Button } from '../ui/Button';
import { CodeBox } from '../ui/CodeBox';
import { Hero } from '../ui/Hero';
import { Fingerprint } from './Fingerprint';
import type { PromptProps } from './prompt.types';

export function UnknownHostKeyPrompt({ prompt }: PromptProps<'unknownHostKey'>) {
  const { t } = useTranslation('hosts', { keyPrefix: 'prompt' });
  return (
    <>
      <Hero
        icon={prompt.wasPinLost ? 'alert-triangle' : 'shield'}
        tone={prompt.wasPinLost ? 'warning' : undefined}
        title={t('unknownKeyTitle', { name: prompt.host.name })}
        message={t(prompt.wasPinLost ? 'lostKeyMessage' : 'unknownKeyMessage')}
      />
      <CodeBox>
        <Fingerprint
          label={t('fingerprint', { keyType: formatKeyType(prompt.keyType) })}
          fingerprint={prompt.fingerprint}
        />
      </CodeBox>
      <Button label={t('trust')} onPress={prompt.accept} />
      <Button variant="plain" label={t('doNotConnect')} onPress={prompt.cancel} />
    </>
  );
}

export function ChangedHostKeyPrompt({ prompt }: PromptProps<'changedHostKey'>) {
  const { t, i18n } = useTranslation('hosts', { keyPrefix: 'prompt' });
  const date = formatShortDate(i18n, prompt.pinnedAt, useNow());
  return (
    <>
      <Hero
        icon="alert-triangle"
        tone="danger"
        title={t('changedKeyTitle', { name: prompt.host.name })}
        message={t('changedKeyMessage')}
      />
      <CodeBox>
        <Fingerprint
          label={t('savedOn', { date })}
          fingerprint={prompt.pinnedFingerprint}
          color="textSecondary"
        />
        <Fingerprint label={t('offeredNow')} fingerprint={prompt.fingerprint} color="danger" />
      </CodeBox>
      <Button label={t('doNotConnect')} onPress={prompt.cancel} />
      <Button variant="plainDanger" label={t('trustNewKey')} onPress={prompt.accept} />
    </>
  );
}
