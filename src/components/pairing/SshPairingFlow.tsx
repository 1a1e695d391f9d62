import { useTranslation } from 'react-i18next';
import { useOfflineError } from '../../hooks/useOfflineError';
import { useSshPairing } from '../../hooks/useSshPairing';
import type { Host } from '../../types/host.types';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { AgentSwitches } from './AgentSwitches';
import { PairingComplete } from './PairingComplete';
import { PairingHero } from './PairingHero';
import { PairingSteps } from './PairingSteps';
import { ScanInsteadButton } from './ScanInsteadButton';

interface SshPairingFlowProps {
  host: Host;
}

export function SshPairingFlow({ host }: SshPairingFlowProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const { currentStep, pairing, hookSetup, selectedAgents, selectAgents } = useSshPairing(host.id);
  const error = useOfflineError() ?? pairing.error ?? hookSetup.error;

  if (hookSetup.isSuccess) {
    return <PairingComplete computerName={host.name} hookedAgents={hookSetup.data} />;
  }

  const footer = pairing.isSuccess ? (
    <Button
      label={t(selectedAgents.length > 0 ? 'agents.submit' : 'computers.sendTest')}
      isLoading={hookSetup.isPending}
      onPress={() => hookSetup.mutate(pairing.data.pairingId)}
    />
  ) : (
    <>
      <Button
        label={t(pairing.isError ? 'common:retry' : 'start')}
        isLoading={pairing.isPending}
        onPress={() => pairing.mutate()}
      />
      <ScanInsteadButton isDisabled={pairing.isPending} />
    </>
  );

  return (
    <Screen footer={footer}>
      <PairingHero title={t('heading', { name: host.name })} message={t('privacy')} />
      {error && <ErrorNotice error={error} />}
      <PairingSteps hostName={host.name} currentStep={currentStep} status={pairing.status} />
      {pairing.isSuccess && (
        <AgentSwitches
          agents={pairing.data.status.agents}
          selectedAgents={selectedAgents}
          onChange={selectAgents}
        />
      )}
    </Screen>
  );
}
