import { buildHost } from '../../../test/builders/buildHost';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

async function startWithSavedHost() {
  const { runtime, adapters } = await startTestRuntime();
  const host = buildHost({ tunnelHostname: 'ssh.example', tunnelClientId: 'id.access' });
  await runtime.hostService.saveHost({
    host,
    password: 'login-secret',
    tunnelSecret: 'tunnel-secret',
  });
  return { runtime, adapters, host };
}

async function readCredentialSecrets({ credentialService }) {
  return Promise.all(
    credentialService.listCredentials().map(({ id }) => credentialService.readSecret(id)),
  );
}

it('keeps secrets out of unencrypted storage', async () => {
  const { adapters } = await startWithSavedHost();

  expect([...adapters.storage.entries.values()].join()).not.toMatch(/login-secret|tunnel-secret/);
});

it('keeps the saved secrets when an edit omits them', async () => {
  const { runtime, host } = await startWithSavedHost();

  await runtime.hostService.saveHost({ host: { ...host, name: 'Renamed' } });

  expect(await readCredentialSecrets(runtime)).toEqual(['login-secret', 'tunnel-secret']);
});

it('removes the tunnel secret when the tunnel is turned off', async () => {
  const { runtime, host } = await startWithSavedHost();

  await runtime.hostService.saveHost({ host: { ...host, tunnelHostname: undefined } });

  expect(await readCredentialSecrets(runtime)).toEqual(['login-secret']);
});

it('deletes the secrets of a deleted host', async () => {
  const { runtime, host } = await startWithSavedHost();
  const secretIds = runtime.credentialService.listCredentials().map(({ id }) => id);

  await runtime.hostService.deleteHost(host.id);

  expect(await Promise.all(secretIds.map(runtime.secretStorage.readSecret))).toEqual([
    undefined,
    undefined,
  ]);
});

it('gives a duplicate its own copy of the secrets', async () => {
  const { runtime, host } = await startWithSavedHost();

  await runtime.hostService.duplicateHost(host, 'Studio copy');
  await runtime.hostService.deleteHost(host.id);

  expect(await readCredentialSecrets(runtime)).toEqual(['login-secret', 'tunnel-secret']);
});
