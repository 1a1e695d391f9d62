import type { BackgroundActivityService } from '../services/backgroundActivity.service';
import { createInboxService } from '../services/inbox/inbox.service';
import { createInboxCache } from '../services/inbox/inboxCache';
import { createItemCipher } from '../services/inbox/itemCipher';
import { createPairingRegistry } from '../services/pairing/pairingRegistry';
import { createDeviceRegistry } from '../services/relay/deviceRegistry';
import { createRelayService } from '../services/relay/relay.service';
import { createDerivedStore } from '../store/createDerivedStore';
import { createInboxStore } from '../store/inboxStore';
import type { CoreRuntime } from './createCoreRuntime';

export type InboxRuntime = ReturnType<typeof createInboxRuntime>;

/** Builds this phone's identity on the relay, and the inbox that it receives. */
export function createInboxRuntime(
  core: CoreRuntime,
  backgroundActivityService: BackgroundActivityService,
) {
  const { database, secretStorage, settingsService, errorReporter, lifecycle } = core;
  const deviceRegistry = createDeviceRegistry(core);
  const pairingRegistry = createPairingRegistry(database, secretStorage);
  const cipher = createItemCipher(pairingRegistry);
  const cache = createInboxCache(database, pairingRegistry);
  const { relayService, ...relay } = createRelayService({
    ...core,
    deviceRegistry,
    pairingRegistry,
    cache,
  });
  const { inboxService, ...inbox } = createInboxService({
    ...core,
    backgroundActivityService,
    relayService,
    pairingRegistry,
    cache,
    cipher,
  });

  function handlePairingChange(): void {
    cache.invalidateItems();
    cache.pruneItems().catch(errorReporter.reportError);
  }

  async function loadSecrets(): Promise<void> {
    await relay.recoverDevice();
    await relay.finishInterruptedDeletion();
    await pairingRegistry.loadKeys();
  }

  lifecycle.onLoad(async () => {
    // A failing secure store disables the inbox, and leaves the rest of the app usable.
    await loadSecrets().catch(errorReporter.reportError);
    await cache.rewindAfterQuarantine().catch(errorReporter.reportError);
    handlePairingChange();
    lifecycle.onDispose(pairingRegistry.onChange(handlePairingChange));
  });
  lifecycle.onStart(inbox.startInbox);
  lifecycle.onDispose(relay.dispose);
  lifecycle.onDispose(inbox.dispose);

  return {
    deviceRegistry,
    pairingRegistry,
    relayService,
    relayStore: createDerivedStore([deviceRegistry, settingsService], relayService.getState),
    inboxService,
    inboxStore: createInboxStore(inboxService, pairingRegistry),
  };
}
