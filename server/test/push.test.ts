import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createEnvelope, createPairedClients } from './support/clients';
import { startMockGateway } from './support/startMockGateway';
import { startTestRelay } from './support/startTestRelay';

async function startRelayWithGateway(gatewayOptions = {}) {
  const gateway = await startMockGateway(gatewayOptions);
  const relay = await startTestRelay({
    PUSH_GATEWAY_URL: gateway.url,
    PUSH_GATEWAY_TOKEN: 'gateway-token',
    APNS_TOPIC: 'com.example.holdfast',
  });
  const clients = await createPairedClients(relay);
  const registration = await clients.phone.registerPush();

  async function flushNotifications() {
    await relay.services.push.flushPushes();
    return gateway.notifications.splice(0);
  }
  return { ...clients, gateway, registration, flushNotifications };
}

describe('push notifications', () => {
  it('reports the gateway in the health check', async () => {
    const { relay } = await startRelayWithGateway();

    expect((await supertest(relay.url).get('/health')).body.hasPushGateway).toBe(true);
  });

  it('sends a mutable alert with what the phone needs to open the envelope', async () => {
    const { helper, registration, flushNotifications } = await startRelayWithGateway();
    const { pairingId } = helper;

    const { id, envelope } = await helper.postEvent();

    expect(await flushNotifications()).toEqual([
      {
        platform: 1,
        tokens: [registration.token],
        topic: 'com.example.holdfast',
        production: true,
        expiration: expect.closeTo(Date.now() / 1_000 + 86_400, -2),
        push_type: 'alert',
        priority: 'high',
        alert: { title: 'Studio', body: registration.fallbackBody },
        sound: 'default',
        mutable_content: true,
        'thread-id': pairingId,
        collapse_id: id,
        interruption_level: 'time-sensitive',
        data: { body: { type: 'event', pairingId, itemId: id, kind: 'approval', envelope } },
      },
    ]);
  });

  it('authenticates to the gateway', async () => {
    const { helper, gateway, flushNotifications } = await startRelayWithGateway();

    await helper.postEvent();
    await flushNotifications();

    expect(gateway.authorizationHeaders).toEqual(['Bearer gateway-token']);
  });

  it.each([
    [2_400, true],
    [3_000, false],
  ])(
    'for an envelope of %i bytes, includes it in the payload: %s',
    async (byteCount, isIncluded) => {
      const { helper, flushNotifications } = await startRelayWithGateway();

      await helper.postEvent({ envelope: createEnvelope(byteCount) });

      const [notification] = await flushNotifications();
      expect('envelope' in notification.data.body).toBe(isIncluded);
    },
  );

  it('does not push a muted kind', async () => {
    const { phone, helper, flushNotifications } = await startRelayWithGateway();
    await phone.registerPush({ mutedKinds: ['done'] });

    await helper.postEvent({ kind: 'done' });
    await helper.postEvent({ kind: 'question' });

    expect(await flushNotifications()).toMatchObject([{ data: { body: { kind: 'question' } } }]);
  });

  it('does not push a repeated event', async () => {
    const { helper, flushNotifications } = await startRelayWithGateway();
    const event = await helper.postEvent();

    await helper.postEvent(event);

    expect(await flushNotifications()).toHaveLength(1);
  });

  it('does not push after the token is deleted', async () => {
    const { phone, helper, flushNotifications } = await startRelayWithGateway();
    await phone.http.delete(`${phone.devicePath}/push-token`).expect(204);

    await helper.postEvent();

    expect(await flushNotifications()).toEqual([]);
  });

  it('sends a background push when a request is resolved elsewhere', async () => {
    const { helper, flushNotifications } = await startRelayWithGateway();
    const { id } = await helper.postEvent();
    await flushNotifications();

    await helper.putOutcome(id);

    expect(await flushNotifications()).toMatchObject([
      { push_type: 'background', data: { body: { type: 'resolved', itemId: id } } },
    ]);
  });
});

describe('push failures', () => {
  it.each([
    ['Unregistered', false],
    ['ExpiredToken', false],
    ['BadDeviceToken', true],
    ['DeviceTokenNotForTopic', true],
  ])('after the APNs error %s, keeps the token: %s', async (apnsError, isKept) => {
    const { phone, helper, flushNotifications } = await startRelayWithGateway({ apnsError });

    await helper.postEvent();
    await flushNotifications();

    expect('pushRegistration' in (await phone.readStoredDevice())).toBe(isKept);
  });

  it('retries while the gateway is briefly unavailable', async () => {
    const { helper, flushNotifications } = await startRelayWithGateway({ unavailableCount: 2 });

    await helper.postEvent();

    expect(await flushNotifications()).toHaveLength(1);
  });

  it.each([
    [{ unavailableCount: Infinity }, 'status 503'],
    [{ apnsError: 'max capacity reached' }, 'max capacity reached'],
    [{ counts: 0 }, 'ios.enabled'],
  ])('logs the failure of a gateway with %o', async (gatewayOptions, expectedText) => {
    const { relay, helper, flushNotifications } = await startRelayWithGateway(gatewayOptions);

    await helper.postEvent();
    await flushNotifications();

    expect(relay.getLogs()).toContain(expectedText);
  });
});
