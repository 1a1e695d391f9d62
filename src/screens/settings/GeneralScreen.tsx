import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { ScreenProps } from '../../types/navigation.types';

const APPEARANCE_OPTIONS = [
  { value: 'dark', icon: 'moon', tone: 'violet' },
  { value: 'light', icon: 'sun', tone: 'warning' },
  { value: 'system', icon: 'smartphone', tone: 'primary' },
] as const;

export function GeneralScreen({ navigation }: ScreenProps<'General'>) {
  const { t, i18n } = useTranslation('settings');
  const appearance = useSettingsStore((settings) => settings.appearance);
  const usageSharing = useSettingsStore((settings) => settings.usageSharing);
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <ListGroup>
        <ListRow
          icon="globe"
          tone="primary"
          title={t('general.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          hasChevron
          onPress={() => navigation.navigate('Language')}
        />
      </ListGroup>
      <Section title={t('general.appearance')}>
        <ListGroup>
          {APPEARANCE_OPTIONS.map(({ value, icon, tone }) => (
            <ChoiceRow
              key={value}
              icon={icon}
              tone={tone}
              title={t(`general.appearances.${value}`)}
              isSelected={value === appearance}
              onPress={() => updateSettings({ appearance: value })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('general.sharing')} footer={t('general.usageSharingFooter')}>
        <ListGroup>
          <SwitchRow
            icon="activity"
            tone="cyan"
            title={t('general.usageSharing')}
            isOn={usageSharing}
            onChange={(isOn) => updateSettings({ usageSharing: isOn })}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
