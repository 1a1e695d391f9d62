import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../i18n/languages';
import { SYSTEM_LANGUAGE } from '../../types/settings.types';

export function LanguageScreen() {
  const { t } = useTranslation(['settings', 'help']);
  const { device } = useAppRuntime().adapters;
  const preference = useSettingsStore((settings) => settings.language);
  const updateSettings = useUpdateSettings();
  const deviceLanguage = resolveLanguage(SYSTEM_LANGUAGE, device.getLanguageTags());

  function getChoiceProps(language: string) {
    return { isSelected: language === preference, onPress: () => updateSettings({ language }) };
  }

  return (
    <Screen>
      <ListGroup>
        <ChoiceRow
          title={t('general.appearances.system')}
          subtitle={LANGUAGE_NAMES[deviceLanguage]}
          {...getChoiceProps(SYSTEM_LANGUAGE)}
        />
      </ListGroup>
      <Section footer={t('help:about.translationNote')}>
        <ListGroup>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              accessibilityLanguage={language}
              {...getChoiceProps(language)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
