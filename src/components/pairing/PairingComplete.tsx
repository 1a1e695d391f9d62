import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Agent } from '../../protocols/envelope/payloads';
import { AGENT_NAMES } from '../../protocols/envelope/payloads';
import { NotificationPermissionNotice } from '../notifications/NotificationPermissionNotice';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PairingHero } from './PairingHero';

interface PairingCompleteProps {
  computerName: string;
  /** Present if the app added the hooks and sent a test, which it does only over SSH. */
  hookedAgents?: Agent[];
}

export function PairingComplete({ computerName, hookedAgents }: PairingCompleteProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const navigation = useAppNavigation();
  const title = t('done.title', { name: computerName });
  useAnnouncement(title);

  return (
    <Screen footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}>
      <PairingHero title={title} message={t('done.message')} />
      <NotificationPermissionNotice />
      {hookedAgents && (
        <ListGroup>
          <ListRow icon="check" tone="success" title={t('done.testArrived')} />
          {hookedAgents.map((agent) => (
            <ListRow
              key={agent}
              icon="check"
              tone="success"
              title={t('done.hooksAdded', { agent: AGENT_NAMES[agent] })}
              // Only Claude Code reloads its settings while it runs.
              subtitle={agent !== 'claude' && t('done.restartAgent')}
            />
          ))}
        </ListGroup>
      )}
      {hookedAgents?.includes('codex') && <Notice icon="shield" message={t('done.codexTrust')} />}
    </Screen>
  );
}
