import { noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { buildExpiredEntitlement, buildProEntitlement } from '../../../test/fakes/fakeEntitlements';
import { createPairingSecret } from '../../protocols/envelope/pairingKeys';
import { createCoreRuntime } from '../../runtime/createCoreRuntime';
import { createProRuntime } from '../../runtime/createProRuntime';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { createHostService } from '../hosts/host.service';
import { createPairingRegistry } from '../pairing/pairingRegistry';
import { RETRY_INTERVAL_MS } from './computerSync';
import { ERASE_TIMEOUT_MS } from './smartNotice.service';

const PROVIDER = { baseUrl: 'https://models.test/v1', model: 'small', apiKey: 'sk-secret' };
const HELPER_RESPONSE = encodeUtf8(
  JSON.stringify({ result: { version: '1', agents: [], devices: [] } }),
);

const computersByHostId = new Map();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function getRemoteHost(hostId) {
  const computer = computersByHostId.get(hostId);
  return {
    async runCommand(_command, { stdin }) {
      computer.attemptCount += 1;
      await computer.connectPromise;
      if (computer.errorCode) {
        throw new AppError(computer.errorCode, 'test');
      }
      computer.configuration = JSON.parse(decodeUtf8(stdin)).smartNotices;
      return { stdout: HELPER_RESPONSE, stderr: '', exitStatus: 0 };
    },
  };
}

async function startPhone(adapters = createFakeAdapters()) {
  const core = createCoreRuntime(adapters);
  const pairingRegistry = createPairingRegistry(core.database, core.secretStorage);
  const events = createNanoEvents();
  const statusByHostId = new Map();
  const connectionService = {
    getRemoteHost,
    removeHostState: (hostId) => computersByHostId.delete(hostId),
    getStatusByHostId: () => new Map(statusByHostId),
    onChange: (listener) => events.on('change', listener),
  };
  const hostService = createHostService({ ...core, connectionService });
  const proRuntime = createProRuntime({ ...core, hostService, pairingRegistry, connectionService });
  await core.lifecycle.startRuntime();

  return {
    ...core,
    hostService,
    pairingRegistry,
    getState: ({ pairingId }) =>
      proRuntime.smartNoticeStore.getState().statusByPairingId.get(pairingId).state,
    async subscribe() {
      await proRuntime.entitlementService.purchasePlan('month');
      await proRuntime.noticeProviderService.saveProvider(PROVIDER);
    },
    async pairComputer(errorCode?) {
      const hostId = createId();
      const { id: pairingId } = await pairingRegistry.addPairing(createPairingSecret(), {
        hostId,
        computerName: 'Studio',
      });
      const computer = { hostId, pairingId, errorCode, attemptCount: 0, configuration: undefined };
      computersByHostId.set(hostId, computer);
      await pairingRegistry.updatePairing(pairingId, { state: 'active' });
      await flushPromises();
      return computer;
    },
    async setEnabled(smartNotices) {
      await core.settingsService.updateSettings({ smartNotices });
      await flushPromises();
    },
    async setEntitlement(entitlement) {
      adapters.entitlements.setState({ entitlement });
      await flushPromises();
    },
    async connectTo({ hostId }) {
      statusByHostId.set(hostId, { state: 'connected' });
      events.emit('change');
      await flushPromises();
    },
  };
}

async function startEnabledPhone(errorCode?) {
  const phone = await startPhone();
  await phone.subscribe();
  const computer = await phone.pairComputer(errorCode);
  await phone.setEnabled(true);
  return { phone, computer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('contacts no computer while smart notices are off, as they are by default', async () => {
  const phone = await startPhone();
  await phone.subscribe();

  expect((await phone.pairComputer()).attemptCount).toBe(0);
});

it("sends the provider, the language and Pro's expiry", async () => {
  const { computer } = await startEnabledPhone();

  expect(computer.configuration).toEqual({
    ...PROVIDER,
    language: 'en',
    expiresAt: buildProEntitlement('month').expiresAt,
  });
});

it('configures a newly paired computer although another is unreachable', async () => {
  const { phone, computer } = await startEnabledPhone('hostUnreachable');

  const newComputer = await phone.pairComputer();

  expect([computer, newComputer].map(phone.getState)).toEqual(['failed', 'on']);
});

it('retries an unreachable computer', async () => {
  const { phone, computer } = await startEnabledPhone('hostUnreachable');
  computer.errorCode = undefined;

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(phone.getState(computer)).toBe('on');
});

it('does not repeat a refused login', async () => {
  const { phone, computer } = await startEnabledPhone('authenticationFailed');

  phone.adapters.appState.setState('active');
  await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);

  expect(computer.attemptCount).toBe(1);
});

it('syncs when the user logs in to the computer', async () => {
  const { phone, computer } = await startEnabledPhone('promptRequired');
  computer.errorCode = undefined;

  await phone.connectTo(computer);

  expect(phone.getState(computer)).toBe('on');
});

it('sends the new expiry after a renewal', async () => {
  const { phone, computer } = await startEnabledPhone();
  const renewal = buildProEntitlement('year');

  await phone.setEntitlement(renewal);

  expect(computer.configuration.expiresAt).toBe(renewal.expiresAt);
});

it('erases the key from the computer when Pro expires', async () => {
  const { phone, computer } = await startEnabledPhone();

  await phone.setEntitlement(buildExpiredEntitlement());

  expect(computer.configuration).toBeUndefined();
});

it('erases the key from a computer whose pairing was deleted on the phone', async () => {
  const { phone, computer } = await startEnabledPhone();

  await phone.pairingRegistry.removePairing(computer.pairingId);
  await flushPromises();

  expect(computer.configuration).toBeUndefined();
});

it('erases the key from the computer before its host is deleted', async () => {
  const { phone, computer } = await startEnabledPhone();

  await phone.hostService.deleteHost(computer.hostId);

  expect(computer.configuration).toBeUndefined();
});

it('deletes a host whose computer does not respond', async () => {
  const { phone, computer } = await startEnabledPhone();
  computer.connectPromise = new Promise(noop);

  const deletion = phone.hostService.deleteHost(computer.hostId);
  await jest.advanceTimersByTimeAsync(ERASE_TIMEOUT_MS);

  await expect(deletion).resolves.toBeUndefined();
});

it('sends the key again after the relay lost the pairing', async () => {
  const { phone, computer } = await startEnabledPhone();
  computer.configuration = undefined;

  await phone.pairingRegistry.updatePairing(computer.pairingId, { relayDeviceId: createId() });
  await flushPromises();

  expect(computer.configuration).toMatchObject(PROVIDER);
});

it('erases a configuration whose confirmation was lost', async () => {
  const { phone, computer } = await startEnabledPhone('connectionLost');
  Object.assign(computer, { errorCode: undefined, configuration: PROVIDER });

  await phone.setEnabled(false);

  expect(computer.configuration).toBeUndefined();
});

it('finishes turning an unreachable computer off after a relaunch', async () => {
  const { phone, computer } = await startEnabledPhone();
  computer.errorCode = 'hostUnreachable';
  await phone.setEnabled(false);
  phone.lifecycle.disposeRuntime();
  computer.errorCode = undefined;

  await startPhone(phone.adapters);
  await flushPromises();

  expect(computer.configuration).toBeUndefined();
});

it('does not contact an up-to-date computer after a relaunch', async () => {
  const { phone, computer } = await startEnabledPhone();
  phone.lifecycle.disposeRuntime();

  await startPhone(phone.adapters);
  await flushPromises();

  expect(computer.attemptCount).toBe(1);
});

it('keeps the key out of ordinary storage', async () => {
  const { phone } = await startEnabledPhone();

  expect(JSON.stringify(await phone.adapters.storage.readAllEntries())).not.toContain(
    PROVIDER.apiKey,
  );
});
