import { useTranslation } from 'react-i18next';
import { DictationTest } from '../../components/dictation/DictationTest';
import { ProviderSection } from '../../components/dictation/ProviderSection';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

const MODES = [
  { mode: 'device', icon: 'smartphone', tone: 'cyan' },
  { mode: 'cloud', icon: 'cloud', tone: 'violet' },
] as const;

export function DictationScreen() {
  const { t } = useTranslation('dictation');
  const selectedMode = useSettingsStore((settings) => settings.dictationMode);
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <Section title={t('mode.title')} footer={t('mode.footer')}>
        <ListGroup>
          {MODES.map(({ mode, ...appearance }) => (
            <ChoiceRow
              key={mode}
              {...appearance}
              title={t(`mode.${mode}`)}
              subtitle={t(`mode.${mode}Description`)}
              isSelected={mode === selectedMode}
              onPress={() => updateSettings({ dictationMode: mode })}
            />
          ))}
        </ListGroup>
      </Section>
      {selectedMode === 'cloud' && <ProviderSection />}
      <DictationTest key={selectedMode} />
    </Screen>
  );
}
