import type { Host } from '../../types/host.types';
import type { Session } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { UsageEventName } from '../../types/telemetry.types';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { SessionService } from '../sessions/sessionService.types';
import type { SettingsService } from '../settings.service';
import type { Repository } from '../storage/repository';

type CountUsage = (name: UsageEventName) => void;

interface UsageSources {
  settingsService: SettingsService;
  hostRepository: Repository<Host>;
  pairingRegistry: PairingRegistry;
  sessionService: Pick<SessionService, 'getState' | 'onChange'>;
}

function createIncreaseListener(getCount: () => number, onIncrease: () => void): () => void {
  let previousCount = getCount();
  return () => {
    if (getCount() > previousCount) {
      onIncrease();
    }
    previousCount = getCount();
  };
}

function createSessionListener(
  { sessionService }: UsageSources,
  countUsage: CountUsage,
): () => void {
  let previousStates = new Map<string, Session['state']>();
  return () => {
    const { sessions } = sessionService.getState();
    for (const { id, state } of sessions) {
      const previousState = previousStates.get(id);
      if (state === 'live' && previousState !== 'live') {
        countUsage(previousState === 'reconnecting' ? 'session_reconnected' : 'session_connected');
      } else if (state === 'failed' && previousState !== 'failed') {
        countUsage('session_failed');
      }
    }
    previousStates = new Map(sessions.map(({ id, state }) => [id, state]));
  };
}

/** Derives usage events from state changes, so that no other service depends on telemetry. */
export function observeUsage(sources: UsageSources, countUsage: CountUsage): Unsubscribe {
  const { settingsService, hostRepository, pairingRegistry, sessionService } = sources;
  const countHosts = () => hostRepository.getAll().length;
  const countPairings = () =>
    pairingRegistry.listPairings().filter(({ state }) => state === 'active').length;
  const countAttributions = () => Number(settingsService.getSettings().attributionAllowed);

  return combineUnsubscribes([
    sessionService.onChange(createSessionListener(sources, countUsage)),
    hostRepository.onChange(createIncreaseListener(countHosts, () => countUsage('host_added'))),
    pairingRegistry.onChange(
      createIncreaseListener(countPairings, () => countUsage('computer_paired')),
    ),
    settingsService.onChange(
      createIncreaseListener(countAttributions, () => countUsage('install_attributed')),
    ),
  ]);
}
