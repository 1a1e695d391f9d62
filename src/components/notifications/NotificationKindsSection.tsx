import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const KINDS = [
  { kind: 'approval', icon: 'terminal', tone: 'warning' },
  { kind: 'question', icon: 'help-circle', tone: 'primary' },
  { kind: 'done', icon: 'flag', tone: 'success' },
] as const;

export function NotificationKindsSection() {
  const { t } = useTranslation('notifications');
  const mutedKinds = useSettingsStore((settings) => settings.mutedNotificationKinds);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('kindsTitle')} footer={t('kindsFooter')}>
      <ListGroup>
        {KINDS.map(({ kind, icon, tone }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            tone={tone}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.message`)}
            isOn={!mutedKinds.includes(kind)}
            onChange={() => updateSettings({ mutedNotificationKinds: xor(mutedKinds, [kind]) })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
