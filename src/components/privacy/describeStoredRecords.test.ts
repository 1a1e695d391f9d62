import { flattenObject } from 'es-toolkit';
import { createI18n } from '../../i18n/createI18n';
import type { StoredDevice } from '../../services/relay/relaySchemas';
import { describeStoredRecords, formatFieldValue } from './describeStoredRecords';

type DeepRequired<Value> = { [Key in keyof Value]-?: DeepRequired<Value[Key]> };

/** Stops compiling when server/openapi.yaml gains a field. Every value is distinct. */
const DEVICE: DeepRequired<StoredDevice> = {
  id: 'device-id',
  tokenHash: 'token-hash',
  createdAt: '2030-05-01T00:00:00Z',
  lastSeenOn: '2030-05-02',
  pushRegistration: {
    token: 'push-token',
    environment: 'production',
    mutedKinds: ['done'],
    fallbackBody: 'An agent needs you',
  },
  pairings: [
    {
      id: 'pairing-id',
      computerName: 'Studio',
      createdAt: '2030-05-03T00:00:00Z',
      confirmedAt: '2030-05-04T00:00:00Z',
    },
  ],
  items: [
    {
      id: 'item-id',
      pairingId: 'item-pairing-id',
      kind: 'approval',
      cursor: 7,
      ciphertextLength: 512,
      createdAt: '2030-05-05T00:00:00Z',
      expiresAt: '2030-05-06T00:00:00Z',
    },
  ],
  claims: [{ id: 'claim-id', payload: 'claim-payload', expiresAt: '2030-05-07T00:00:00Z' }],
};

it('lists every field that the relay stores', () => {
  const i18n = createI18n();

  const listedValues = (['device', 'pairings', 'items'] as const)
    .flatMap((group) => describeStoredRecords(i18n, DEVICE, group))
    .flatMap(({ fields }) => fields.map(([, value]) => value));

  expect(new Set(listedValues)).toEqual(new Set(Object.values(flattenObject(DEVICE))));
});

it('localizes the last-seen date', () => {
  expect(formatFieldValue(createI18n(), ['lastSeenOn', '2030-05-02'])).toBe('5/2/2030');
});
