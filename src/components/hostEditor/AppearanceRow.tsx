import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormProps } from '../../hooks/useHostForm';
import { useTheme } from '../../hooks/useThemeStore';
import type { HostAppearance } from '../themes/HostAppearanceFields';
import { HostAppearanceFields } from '../themes/HostAppearanceFields';
import { OptionsRow } from './OptionsRow';

export function AppearanceRow({ form }: HostFormProps) {
  const { t } = useTranslation('themes');
  const [themeId, fontName, fontSize] = useWatch({
    control: form.control,
    name: ['themeId', 'fontName', 'fontSize'],
  });
  const appearance = { themeId, fontName, fontSize };
  const theme = useTheme(themeId);

  function setAppearance(newAppearance: HostAppearance): void {
    const options = { shouldDirty: true };
    form.setValue('themeId', newAppearance.themeId ?? '', options);
    form.setValue('fontName', newAppearance.fontName, options);
    form.setValue('fontSize', newAppearance.fontSize, options);
  }

  return (
    <OptionsRow
      icon="droplet"
      tone="violet"
      title={t('host.title')}
      description={t('host.description')}
      value={`${theme.name} · ${fontSize}`}
    >
      <HostAppearanceFields
        appearance={appearance}
        onChange={(changes) => setAppearance({ ...appearance, ...changes })}
      />
    </OptionsRow>
  );
}
