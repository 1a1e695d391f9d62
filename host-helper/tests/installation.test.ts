import { chmodSync, existsSync, lstatSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { hostHelperSource, hostHelperVersion } from '../../src/generated/hostHelperBundle';
import { getHelperInstallScript } from '../../src/protocols/envelope/helperApi';
import { createPairingSecret } from '../../src/protocols/envelope/pairingKeys';
import { agentSchema } from '../../src/protocols/envelope/payloads';
import { createHostHelper } from '../../test/support/createHostHelper';

const DEVICE = {
  pairingSecret: createPairingSecret(),
  relayUrl: 'https://relay.example',
  deviceName: 'Phone',
};
let helper;

const installHooks = (agents = ['claude']) => helper.callApi({ method: 'installHooks', agents });
const getHookStates = (status) => status.agents.map(({ hookState }) => hookState);
const getMode = (relativePath) => statSync(helper.resolvePath(relativePath)).mode & 0o777;

beforeEach(async () => {
  helper = await createHostHelper();
});
afterEach(() => helper.dispose());

it('reports the version that the app embeds', async () => {
  const status = await helper.callApi({ method: 'getStatus' });

  expect(status.version).toBe(hostHelperVersion);
});

it('reports an agent that has a settings directory as found', async () => {
  await helper.writeFile('.gemini/settings.json', '{}');

  const status = await helper.callApi({ method: 'getStatus' });

  expect(status.agents).toContainEqual({
    agent: 'gemini',
    isFound: true,
    settingsPath: '~/.gemini/settings.json',
    hookState: 'absent',
  });
});

it('keeps the installed bundle if an upload is truncated', async () => {
  const upload = helper.startProcess('sh', ['-c', getHelperInstallScript(100)], {
    stdin: 'partial',
  });

  expect((await upload.result).exitCode).toBe(1);
  expect(await helper.readFile('.holdfast/helper.mjs')).toBe(hostHelperSource);
});

it('stores the pairing secret with mode 0600', async () => {
  await helper.callApi({ method: 'pair', device: DEVICE });

  expect(getMode('.holdfast/config.json')).toBe(0o600);
});

it('updates a phone that pairs again with the same secret', async () => {
  await helper.callApi({ method: 'pair', device: DEVICE });

  const status = await helper.callApi({
    method: 'pair',
    device: { ...DEVICE, deviceName: 'Renamed' },
  });

  expect(status.devices).toMatchObject([{ deviceName: 'Renamed' }]);
});

it('names a damaged configuration file and does not overwrite it', async () => {
  await helper.writeFile('.holdfast/config.json', '{"devices": [');

  await expect(helper.callApi({ method: 'pair', device: DEVICE })).rejects.toThrow(
    'config.json is invalid',
  );
  expect(await helper.readFile('.holdfast/config.json')).toBe('{"devices": [');
});

it('reports a phone that is not paired', async () => {
  await expect(helper.callApi({ method: 'sendTest', pairingId: 'unknown' })).rejects.toMatchObject({
    code: 'helperNotPaired',
  });
});

it('installs the hooks of every agent', async () => {
  const status = await installHooks(agentSchema.options);

  expect(getHookStates(status)).toEqual(Array(4).fill('installed'));
});

it('removes the hooks of every agent', async () => {
  await installHooks(agentSchema.options);

  const status = await helper.callApi({
    method: 'removeHooks',
    agents: agentSchema.options,
  });

  expect(getHookStates(status)).toEqual(Array(4).fill('absent'));
});

it('creates no settings file when it removes hooks', async () => {
  await helper.runCommand(['remove-hooks']);

  expect(existsSync(helper.resolvePath('.claude'))).toBe(false);
});

it('writes through a symlink and keeps the mode of its target', async () => {
  await helper.writeFile('.claude/dotfile.json', '{}');
  chmodSync(helper.resolvePath('.claude/dotfile.json'), 0o640);
  symlinkSync('dotfile.json', helper.resolvePath('.claude/settings.json'));

  await installHooks();

  expect(lstatSync(helper.resolvePath('.claude/settings.json')).isSymbolicLink()).toBe(true);
  expect(await helper.readFile('.claude/dotfile.json')).toContain('handle-hook claude');
  expect(getMode('.claude/dotfile.json')).toBe(0o640);
});

it('names a settings file that does not parse and leaves it unchanged', async () => {
  await helper.writeFile('.claude/settings.json', '{"model": ');

  const result = await helper.runCommand(['install-hooks', 'claude']);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('~/.claude/settings.json does not parse'),
  });
  expect(await helper.readFile('.claude/settings.json')).toBe('{"model": ');
});

it('declares a hook that exits silently with 0 after the host helper is deleted', async () => {
  await installHooks();
  const { command } = JSON.parse(await helper.readFile('.claude/settings.json')).hooks.Stop[0]
    .hooks[0];
  rmSync(helper.resolvePath('.holdfast'), { recursive: true });

  const result = await helper.startProcess('sh', ['-c', command], { stdin: '{}' }).result;

  expect(result).toEqual({ exitCode: 0, stdout: '', stderr: '' });
});
