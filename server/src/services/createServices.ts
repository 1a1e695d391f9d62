import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Database } from '../database/database';
import { createCapacityService } from './capacity.service';
import { createChangeFeedService } from './changeFeed.service';
import { createClaimService } from './claim.service';
import { createDeviceService } from './device.service';
import { createInboxService } from './inbox.service';
import { createLongPollService } from './longPoll.service';
import { createPairingService } from './pairing.service';
import { createPairingCache } from './pairingCache';
import { createPushService } from './push.service';
import { createPushGateway } from './pushGateway';
import { createRetentionService } from './retention.service';
import { createTelemetryService } from './telemetry.service';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(config: Config, database: Database, logger: Logger) {
  const gateway = config.PUSH_GATEWAY_URL
    ? createPushGateway({
        url: config.PUSH_GATEWAY_URL,
        bearerToken: config.PUSH_GATEWAY_TOKEN,
        apnsTopic: config.APNS_TOPIC,
      })
    : null;
  const push = createPushService({ database, gateway, logger });
  const longPolls = createLongPollService();
  const changeFeed = await createChangeFeedService(database, longPolls);
  const capacity = await createCapacityService(database, config.MAX_DATABASE_MIB);
  const inbox = createInboxService({ database, capacity, changeFeed, longPolls, push });
  const pairingCache = createPairingCache(database);
  const devices = createDeviceService({ database, capacity, longPolls, pairingCache });

  return {
    push,
    longPolls,
    changeFeed,
    inbox,
    devices,
    claims: createClaimService(database, capacity, longPolls),
    pairings: createPairingService({ database, capacity, inbox, longPolls, pairingCache }),
    retention: createRetentionService(database, devices, logger),
    telemetry: createTelemetryService(database),
    checkDatabase: () => database.sequelize.authenticate(),
  };
}
