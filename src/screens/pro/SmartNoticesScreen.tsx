import { useTranslation } from 'react-i18next';
import { ProviderEditor } from '../../components/provider/ProviderEditor';
import { ComputerStates } from '../../components/smartNotices/ComputerStates';
import { SentDataDisclosure } from '../../components/smartNotices/SentDataDisclosure';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useSmartNoticeStore } from '../../hooks/useSmartNoticeStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function SmartNoticesScreen() {
  const { t } = useTranslation('smartNotices');
  const { noticeProviderService, settingsService } = useAppRuntime();
  const isOn = useSettingsStore((settings) => settings.smartNotices);
  const hasProvider = useSmartNoticeStore((state) => state.hasProvider);
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <ListGroup>
        <SwitchRow
          icon="zap"
          tone="violet"
          title={t('title')}
          subtitle={t('description')}
          isOn={isOn}
          onChange={(smartNotices) => updateSettings({ smartNotices })}
        />
      </ListGroup>
      {isOn && !hasProvider && <Notice icon="info" message={t('providerNeeded')} />}
      <SentDataDisclosure />
      <ComputerStates />
      <ProviderEditor
        providerService={noticeProviderService}
        modelPlaceholder="gpt-4o-mini"
        footer={t('provider.footer')}
        removeMessage={t('provider.removeMessage')}
        onRemoved={() => settingsService.updateSettings({ smartNotices: false })}
      />
    </Screen>
  );
}
