import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { STUDIO } from '../../dev/demo/demoHostDefinitions';
import { createPairingSecret } from '../../src/protocols/envelope/pairingKeys';
import { encodeFields } from '../../src/protocols/ssh/wire';
import { encodeBase64 } from '../../src/utils/encoding';
import { addActivePairing, createScriptedComputer } from '../../test/support/inbox/pairRuntime';
import { test } from '../support/fixtures';
import { getButton } from '../support/hostSteps';
import { openInbox, waitForItems } from '../support/inboxSteps';
import { openSettings } from '../support/settingsSteps';

const ROW_COUNT = 500;

function buildRecords(getFields: (rowNumber: number) => object) {
  return range(1, ROW_COUNT + 1).map((rowNumber) => ({
    id: randomUUID(),
    createdAt: new Date(Date.now() + rowNumber * 1_000).toISOString(),
    ...getFields(rowNumber),
  }));
}

test('500 keys', async ({ app, page, t, captureScreen }) => {
  const credentials = buildRecords((rowNumber) => ({
    kind: 'privateKey',
    name: `Deploy key ${rowNumber}`,
    publicKey: `ssh-ed25519 ${encodeBase64(encodeFields('ssh-ed25519', randomBytes(32)))}`,
  }));
  await app.openFresh({ records: { credentials } });
  await openSettings(page, t, t('keys:title'));
  await captureScreen('keys-long');
});

test('500 downloads', async ({ app, page, t, captureScreen }) => {
  const sha256 = randomBytes(32).toString('hex');
  const downloads = buildRecords((rowNumber) => ({
    hostId: randomUUID(),
    hostName: 'Build box',
    remotePath: `/tmp/nightly-integration-test-report-with-coverage-and-traces-${rowNumber}.zip`,
    bytes: rowNumber * 100_000,
    localSha256: sha256,
    remoteSha256: sha256,
    status: 'verified',
  }));
  await app.openFresh({ records: { downloads } });
  await openSettings(page, t, t('files:downloads.title'));
  await captureScreen('downloads-long');
});

test('500 requests', async ({ app, page, t, relay, captureScreen }) => {
  const pairing = { secret: createPairingSecret(), hostId: STUDIO.id, computerName: STUDIO.name };
  await app.openDemo();
  await app.runInPage(addActivePairing, pairing);
  const { postEvent } = createScriptedComputer(relay.url, pairing.secret);
  for (const rowNumber of range(1, ROW_COUNT + 1)) {
    await postEvent({ content: { type: 'command', text: `npm test -- --shard ${rowNumber}/500` } });
  }
  await waitForItems(app, ROW_COUNT);
  await captureScreen('hosts-many-requests');
  await openInbox(page, t);
  await page.getByText('--shard 499/500').hover();
  await page.mouse.wheel(0, 20_000);
  await captureScreen('inbox-many-requests');
  await getButton(page, t('back')).tap();
  await openSettings(page, t, t('privacy:title'), t('privacy:stored.items'));
  await captureScreen('privacy-items-long');
});

test('storage that fails at launch', async ({ app, page, t, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error('database or disk is full');
    };
  });
  await app.openFresh({ storageEntries: { 'record/hosts/corrupt': '{' } });
  await getButton(page, t('retry')).waitFor();
  await captureScreen('startup-error');
});
