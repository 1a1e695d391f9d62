import { buildHost } from '../../../test/builders/buildHost';
import { createI18n } from '../../i18n/createI18n';
import { createHostFormSchema, toHostDraft, toHostFormValues } from './hostForm';

const schema = createHostFormSchema(createI18n().getFixedT(null, 'hosts'));

function parseForm(overrides) {
  return schema.safeParse({ ...toHostFormValues(buildHost()), ...overrides });
}

it.each(['70000', '0', '', '2.2', '1e3'])('rejects port %j', (port) => {
  expect(parseForm({ port }).error.issues).toMatchObject([
    { path: ['port'], message: 'Port must be 1–65535' },
  ]);
});

it.each([
  ['hostname', { hostname: 'two words' }],
  ['hostname', { hostname: 'cafe:22' }],
  ['username', { username: ' ' }],
  ['keyId', { authMethod: 'key' }],
  ['moshPortRange', { protocol: 'mosh', moshPortRange: '60010-60001' }],
  ['etPort', { protocol: 'et', etPort: '0' }],
  ['tunnelSecret', { isTunnelEnabled: true, tunnelHostname: 'ssh.example', tunnelClientId: 'id' }],
])('reports %s for %j', (field, overrides) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path: [field] }]);
});

it('names an unnamed host after its hostname', () => {
  expect(toHostDraft(parseForm({ name: ' ', hostname: ' box ' }).data).host.name).toBe('box');
});

it('keeps the spaces of a password', () => {
  expect(toHostDraft(parseForm({ password: ' pass ' }).data).password).toBe(' pass ');
});

it('round-trips a host with every option set', () => {
  const host = buildHost({
    authMethod: 'key',
    keyId: crypto.randomUUID(),
    themeId: crypto.randomUUID(),
    moshPortRange: { firstPort: 60_001, lastPort: 60_010 },
    moshServerPath: '/opt/mosh-server',
    etPort: 2023,
    tunnelHostname: 'ssh.example',
    tunnelClientId: 'id.access',
    tunnelSecretRef: 'reference',
  });

  expect(toHostDraft(schema.parse(toHostFormValues(host))).host).toEqual(host);
});

it('renames an unnamed host when its hostname is edited', () => {
  const values = toHostFormValues(buildHost({ name: 'box', hostname: 'box' }));

  expect(toHostDraft(schema.parse({ ...values, hostname: 'rack' })).host.name).toBe('rack');
});

it('asks for the tunnel secret again when the tunnel hostname is edited', () => {
  const values = toHostFormValues(
    buildHost({
      tunnelHostname: 'ssh.example',
      tunnelClientId: 'id',
      tunnelSecretRef: 'reference',
    }),
  );

  expect(parseForm({ ...values, tunnelHostname: 'other.example' }).error.issues).toMatchObject([
    { path: ['tunnelSecret'] },
  ]);
});
