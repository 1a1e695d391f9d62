import { refuseLogins } from '../../../test/support/ssh/authScripts';
import { OTHER_SECRET_KEY } from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import type { ConnectionTestReport } from './connection.types';

/** Returns the final state of each step, or its error code if it failed. */
async function runTest({ runtime, host }: Awaited<ReturnType<typeof startConnectionHarness>>) {
  const reports: ConnectionTestReport[] = [];
  await runtime.connectionService.testConnection({ host }, (report) => reports.push(report));
  return Object.values(reports.at(-1)!)
    .map((result) => (result.state === 'failed' ? result.error.code : result.state))
    .join(' ');
}

it.each<[ErrorCode, string]>([
  ['dnsLookupFailed', 'dnsLookupFailed skipped skipped skipped skipped'],
  ['connectionRefused', 'passed connectionRefused skipped skipped skipped'],
])('assigns the socket error %s to its step', async (code, expectedSteps) => {
  const harness = await startConnectionHarness();
  harness.connectTcp.mockRejectedValue(new AppError(code, 'set by the test'));

  expect(await runTest(harness)).toBe(expectedSteps);
});

it.each<[string, Parameters<typeof startConnectionHarness>[0]]>([
  [
    'passed passed hostSignatureInvalid skipped skipped',
    { script: { signingSecretKey: OTHER_SECRET_KEY } },
  ],
  ['passed passed passed keyRequired skipped', { script: refuseLogins('publickey') }],
  ['skipped skipped skipped keySecretMissing skipped', { host: { authMethod: 'key' } }],
  ['passed passed passed passed channelRefused', { script: { maxChannelCount: 0 } }],
  ['passed passed passed passed skipped', { host: { multiplexer: 'none' } }],
])('reports %s', async (expectedSteps, options) => {
  expect(await runTest(await startConnectionHarness(options))).toBe(expectedSteps);
});

it('closes its connection', async () => {
  const harness = await startConnectionHarness({ host: { multiplexer: 'none' } });

  await runTest(harness);

  expect(harness.peers[0]?.isClosedByClient()).toBe(true);
});
