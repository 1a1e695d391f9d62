import { sentTestSchema } from '../../src/protocols/envelope/helperApi';
import { createPairingClaim, parsePairingOffer } from '../../src/protocols/envelope/qrPairing';
import { createTestPhone, pairTestPhone } from '../../test/support/pairTestPhone';
import { setUpPairedHelper } from '../../test/support/setUpPairedHelper';
import { startRecordingServer } from '../../test/support/startRecordingServer';
import { waitUntil } from '../../test/support/waitUntil';

const fixture = setUpPairedHelper();

const requestApproval = () => fixture.helper.runCommand(['request-approval', './deploy.sh']);
const pairTablet = (overrides = {}) =>
  pairTestPhone(fixture.helper, fixture.relay.url, { deviceName: 'Tablet', ...overrides });

it('sends a test through the relay', async () => {
  const { helper, phone } = fixture;

  const { itemId } = await helper.callApi(
    { method: 'sendTest', pairingId: phone.pairingId },
    sentTestSchema,
  );

  expect(await phone.receiveItem()).toMatchObject({ itemId, event: { content: { type: 'test' } } });
});

it('applies the first answer and clears the other phone', async () => {
  const tablet = await pairTablet();
  const result = requestApproval();
  const phoneItem = await fixture.phone.receiveItem();

  await tablet.answerItem(await tablet.receiveItem(), { action: 'deny' });
  const { exitCode } = await result;
  await fixture.phone.answerItem(phoneItem, { action: 'approve' });

  expect(exitCode).toBe(1);
  expect(await fixture.phone.waitForOutcome(phoneItem)).toMatchObject({
    status: 'denied',
    decidedBy: { deviceName: 'Tablet' },
  });
});

it('ignores the answer of an unpaired phone that the relay still serves', async () => {
  const { helper, phone } = fixture;
  const result = requestApproval();
  const item = await phone.receiveItem();

  await helper.callApi({ method: 'unpair', pairingId: phone.pairingId });
  await phone.answerItem(item, { action: 'approve' });

  expect(await result).toMatchObject({ exitCode: 1, stdout: '' });
});

it('removes the hooks only with the last phone', async () => {
  const { helper, phone } = fixture;
  const tablet = await pairTablet();
  await helper.callApi({ method: 'installHooks', agents: ['claude'] });

  const firstStatus = await helper.callApi({ method: 'unpair', pairingId: phone.pairingId });
  const lastStatus = await helper.callApi({ method: 'unpair', pairingId: tablet.pairingId });

  expect([firstStatus, lastStatus].map(({ agents }) => agents[0].hookState)).toEqual([
    'installed',
    'absent',
  ]);
});

describe('smart notices', () => {
  const API_KEY = 'sk-provider-key';
  let endpoint;

  beforeEach(async () => {
    const completion = JSON.stringify({ choices: [{ message: { content: 'Deploys the API' } }] });
    endpoint = await startRecordingServer((_request, response) => response.end(completion));
    await fixture.helper.callApi({
      method: 'configureSmartNotices',
      pairingId: fixture.phone.pairingId,
      smartNotices: {
        baseUrl: endpoint.url,
        model: 'small',
        apiKey: API_KEY,
        language: 'en',
        expiresAt: '2999-01-01T00:00:00.000Z',
      },
    });
  });
  afterEach(() => endpoint.stop());

  it('adds one beside the command', async () => {
    requestApproval();

    const { event } = await fixture.phone.receiveItem();

    expect(event).toMatchObject({ notice: 'Deploys the API', content: { text: './deploy.sh' } });
  });

  it('erases the key without using it once the relay no longer has the pairing', async () => {
    const { helper, phone } = fixture;
    const firstResult = requestApproval();
    const item = await phone.receiveItem();
    await phone.answerItem(item, { action: 'deny' });
    await Promise.all([firstResult, phone.waitForOutcome(item)]);
    endpoint.requests.length = 0;
    await phone.deleteDevice();

    requestApproval();
    await waitUntil(
      async () => !(await helper.readFile('.holdfast/config.json')).includes(API_KEY),
    );

    expect(endpoint.requests).toEqual([]);
  });
});

describe('revoke-device', () => {
  const OTHER_KEY_LINE = 'ssh-ed25519 AAAAother laptop\r\n';
  const KEYS_TEXT = `restrict,pty ssh-ed25519 AAAAtablet renamed\r\n${OTHER_KEY_LINE}`;

  it('removes the phone with the listed id from the relay too', async () => {
    const [shortId] = (await fixture.helper.runCommand(['list-devices'])).stdout.split(' ');

    await fixture.helper.runCommand(['revoke-device', shortId]);

    expect((await fixture.phone.getStoredDevice()).pairings).toEqual([]);
  });

  it('erases the secret when the relay fails', async () => {
    const tablet = await pairTablet({ relayUrl: `${fixture.relay.url}/missing` });

    const { exitCode } = await fixture.helper.runCommand(['revoke-device', 'tablet']);

    expect(exitCode).toBe(0);
    expect(await fixture.helper.readFile('.holdfast/config.json')).not.toContain(
      tablet.pairingSecret,
    );
  });

  it.each([
    ['y\n', OTHER_KEY_LINE],
    ['\n', KEYS_TEXT],
  ])('applies the reply %j to the offer to remove the SSH key', async (reply, expectedText) => {
    await pairTablet({ sshPublicKey: 'ssh-ed25519 AAAAtablet Tablet' });
    await fixture.helper.writeFile('.ssh/authorized_keys', KEYS_TEXT);

    await fixture.helper.runCommand(['revoke-device', 'Tablet'], reply);

    expect(await fixture.helper.readFile('.ssh/authorized_keys')).toBe(expectedText);
  });

  it('removes every key that the phone has reported', async () => {
    const { helper } = fixture;
    const keyLines = ['first', 'second', 'third'].map((name) => `ssh-ed25519 AAAA${name}\n`);
    const { pairingId, pairingSecret } = await pairTablet({ sshPublicKey: keyLines[0] });
    const device = { pairingSecret, relayUrl: fixture.relay.url, deviceName: 'Tablet' };
    await helper.callApi({ method: 'pair', device: { ...device, sshPublicKey: keyLines[1] } });
    await helper.callApi({
      method: 'recordLogin',
      pairingId,
      login: { sshPublicKey: keyLines[2] },
    });
    await helper.writeFile('.ssh/authorized_keys', keyLines.join('') + OTHER_KEY_LINE);

    await helper.runCommand(['revoke-device', '--yes', 'Tablet']);

    expect(await helper.readFile('.ssh/authorized_keys')).toBe(OTHER_KEY_LINE);
  });

  it('refuses a name that two phones have', async () => {
    await pairTablet({ deviceName: 'Phone' });

    expect(await fixture.helper.runCommand(['revoke-device', 'Phone'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('matches 2 phones'),
    });
  });
});

describe('pair', () => {
  async function claimCode() {
    const command = fixture.helper.startCommand(['pair', '--relay', fixture.relay.url]);
    const [offerText] = await waitUntil(() => /holdfast-pair\S+\n/.exec(command.output.stdout));
    const claim = createPairingClaim(parsePairingOffer(offerText), 'Tablet');
    const tablet = createTestPhone(fixture.relay.url, claim.pairingSecret);
    await tablet.registerDevice();
    await tablet.putClaim(claim.claimId, claim.payload);
    await waitUntil(() => command.output.stdout.includes(`show ${claim.confirmationCode}?`));
    return { command, tablet };
  }

  it('pairs the phone whose code the user confirms', async () => {
    const { command, tablet } = await claimCode();

    command.child.stdin.end('y\n');
    await command.result;
    await fixture.helper.runCommand(['send-test']);

    expect((await tablet.receiveItem()).event.content.type).toBe('test');
  });

  it('pairs nothing if the user does not confirm', async () => {
    const { command, tablet } = await claimCode();

    command.child.stdin.end('n\n');
    await command.result;

    expect(await fixture.helper.readFile('.holdfast/config.json')).not.toContain(
      tablet.pairingSecret,
    );
    expect((await tablet.getStoredDevice()).pairings).toEqual([]);
  });
});
