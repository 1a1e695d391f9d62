import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Button } from '../ui/Button';
import { CopyableText } from '../ui/CopyableText';
import { Hero } from '../ui/Hero';
import type { PromptProps } from './prompt.types';

export function BannerPrompt({ prompt }: PromptProps<'banner'>) {
  const { t } = useTranslation(['hosts', 'common']);
  const { externalApps } = useAppRuntime().adapters;
  const openAction = useAction(() => externalApps.openUrl(prompt.url));

  return (
    <>
      <Hero
        icon="globe"
        title={t('prompt.signInTitle', { name: prompt.host.name })}
        message={t('prompt.bannerMessage')}
      />
      <CopyableText text={prompt.text.trim()} />
      <Button icon="external-link" label={t('prompt.openLink')} onPress={openAction.runAction} />
      <Button variant="plain" label={t('common:cancel')} onPress={prompt.cancel} />
    </>
  );
}
