import type { i18n as I18n } from 'i18next';
import { formatByteSize } from '../../i18n/formatters';
import type { englishResources } from '../../i18n/locales/en';
import type { StoredDevice } from '../../services/relay/relaySchemas';
import type { RootStackParamList } from '../../types/navigation.types';

type FieldName = keyof (typeof englishResources)['privacy']['stored']['fields'];
type RecordGroup = RootStackParamList['StoredRecords']['group'];

type StoredField = [name: FieldName, value: string | number | undefined];

export interface RecordDescription {
  key: string;
  title: string;
  fields: StoredField[];
}

function describeDevice(i18n: I18n, device: StoredDevice): RecordDescription[] {
  const records: RecordDescription[] = [
    {
      key: device.id,
      title: i18n.t('privacy:stored.deviceRecord'),
      fields: [
        ['id', device.id],
        ['tokenHash', device.tokenHash],
        ['createdAt', device.createdAt],
        ['lastSeenOn', device.lastSeenOn],
      ],
    },
  ];
  if (device.pushRegistration) {
    const { token, environment, mutedKinds, fallbackBody } = device.pushRegistration;
    records.push({
      key: token,
      title: i18n.t('privacy:stored.pushRecord'),
      fields: [
        ['token', token],
        ['environment', environment],
        ['mutedKinds', mutedKinds.join(', ')],
        ['fallbackBody', fallbackBody],
      ],
    });
  }
  for (const { id, payload, expiresAt } of device.claims) {
    records.push({
      key: id,
      title: i18n.t('privacy:stored.claimRecord'),
      fields: [
        ['id', id],
        ['payload', payload],
        ['expiresAt', expiresAt],
      ],
    });
  }
  return records;
}

function describePairings(i18n: I18n, { pairings }: StoredDevice): RecordDescription[] {
  return pairings.map(({ id, computerName, createdAt, confirmedAt }) => ({
    key: id,
    title: computerName,
    fields: [
      ['computerName', computerName],
      ['id', id],
      ['createdAt', createdAt],
      ['confirmedAt', confirmedAt],
    ],
  }));
}

function describeItems(i18n: I18n, { items }: StoredDevice): RecordDescription[] {
  return items.map((item) => ({
    key: item.id,
    title: i18n.t(`privacy:stored.kinds.${item.kind}`),
    fields: [
      ['id', item.id],
      ['pairingId', item.pairingId],
      ['kind', item.kind],
      ['ciphertextLength', item.ciphertextLength],
      ['cursor', item.cursor],
      ['createdAt', item.createdAt],
      ['expiresAt', item.expiresAt],
    ],
  }));
}

const GROUP_DESCRIBERS = {
  device: describeDevice,
  pairings: describePairings,
  items: describeItems,
};

/** Together, the groups list every field of `device`. */
export function describeStoredRecords(
  i18n: I18n,
  device: StoredDevice,
  group: RecordGroup,
): RecordDescription[] {
  return GROUP_DESCRIBERS[group](i18n, device);
}

export function formatFieldValue(i18n: I18n, [name, value = '']: StoredField): string {
  if (value === '') {
    return i18n.t('privacy:stored.none');
  }
  switch (name) {
    case 'createdAt':
    case 'confirmedAt':
    case 'expiresAt':
      return new Date(value).toLocaleString(i18n.language);
    case 'lastSeenOn':
      return new Date(value).toLocaleDateString(i18n.language, { timeZone: 'UTC' });
    case 'ciphertextLength':
      return formatByteSize(i18n, Number(value));
    default:
      return String(value);
  }
}
