import type { Host } from '../../types/host.types';

const LOGIN_FIELDS: (keyof Host)[] = [
  'hostname',
  'port',
  'tunnelHostname',
  'username',
  'authMethod',
  'keyId',
];

/** Whether a connection that was made for `host` is also one for `savedHost`. */
export function isSameLogin(host: Host, savedHost: Host | undefined): boolean {
  return LOGIN_FIELDS.every((field) => host[field] === savedHost?.[field]);
}
