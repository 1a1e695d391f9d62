import { useTranslation } from 'react-i18next';
import { ProCard } from '../../components/paywall/ProCard';
import { AgentsSection } from '../../components/settings/AgentsSection';
import { AppSection } from '../../components/settings/AppSection';
import { TerminalSection } from '../../components/settings/TerminalSection';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { useAppRuntime } from '../../hooks/useAppRuntime';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { appVersion } = useAppRuntime().adapters.device;

  return (
    <Screen>
      <ProCard />
      <TerminalSection />
      <AgentsSection />
      <AppSection />
      <AppText variant="caption" color="textTertiary" align="center">
        {t('version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
