import type { Telemetry } from '../../platform/privacy.types';
import type { RelayAdapters } from '../relay/relayClient';
import { sendRelayRequest } from '../relay/relayClient';

/** Posts to the relay's daily counters. The request carries no device token. */
export function createRelayTelemetry(adapters: RelayAdapters): Telemetry {
  return {
    async send(events, target) {
      await sendRelayRequest(adapters, target, (api) =>
        api.POST('/telemetry', { body: { events } }),
      );
    },
  };
}
