import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { HelperStatus } from '../protocols/envelope/helperApi';
import type { Agent } from '../protocols/envelope/payloads';
import { listHookedAgents } from '../services/pairing/pairing.service';
import type { SshPairingStep } from '../services/pairing/pairingService.types';
import { useAppRuntime } from './useAppRuntime';
import { useIsHostPaired } from './usePairingStore';
import { useUnmountSignal } from './useUnmountSignal';

/** Keeps an earlier choice, and otherwise suggests every agent that was found. */
function getInitialAgents(status: HelperStatus): Agent[] {
  const hookedAgents = listHookedAgents(status);
  const foundAgents = status.agents
    .filter(({ isFound, hookState }) => isFound && hookState === 'absent')
    .map(({ agent }) => agent);
  return hookedAgents.length > 0 ? hookedAgents : foundAgents;
}

/** The two stages of pairing over SSH: sharing the key, then adding the hooks and sending a test. */
export function useSshPairing(hostId: string) {
  const { pairingService } = useAppRuntime();
  const getSignal = useUnmountSignal();
  const isPaired = useIsHostPaired(hostId);
  const [currentStep, setCurrentStep] = useState<SshPairingStep>('connect');
  const [selectedAgents, selectAgents] = useState<Agent[]>([]);

  const pairing = useMutation({
    mutationFn: () =>
      pairingService.pairOverSsh(hostId, { onStepStart: setCurrentStep, signal: getSignal() }),
    onSuccess: ({ status }) => selectAgents(getInitialAgents(status)),
  });
  const hookSetup = useMutation({
    mutationFn: async (pairingId: string) => {
      const status = await pairingService.setHookedAgents(pairingId, selectedAgents);
      await pairingService.sendTest(pairingId);
      return listHookedAgents(status);
    },
  });

  // Nothing is copied to a computer before the user agrees, which they have if it is paired.
  const startIfPaired = useEffectEvent(() => {
    if (isPaired) {
      pairing.mutate();
    }
  });
  useEffect(() => startIfPaired(), []);

  return { currentStep, pairing, hookSetup, selectedAgents, selectAgents };
}
