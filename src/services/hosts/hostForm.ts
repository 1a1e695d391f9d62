import type { TFunction } from 'i18next';
import * as z from 'zod';
import type { Host } from '../../types/host.types';
import {
  DEFAULT_ET_PORT,
  DEFAULT_FONT_SIZE,
  DEFAULT_SSH_PORT,
  hostSchema,
  INHERITED_FONT_NAME,
} from '../../types/host.types';
import type { HostDraft } from '../connections/connection.types';
import { parsePort, parsePortRange } from './parsePort';

const MAX_FIELD_LENGTH = 255;
/** A DNS name, an IPv4 address, or an IPv6 address with an optional zone. */
const HOSTNAME_PATTERN =
  /^(?:[\p{L}\p{N}_][\p{L}\p{N}_.-]*|[\da-f]*:[\da-f]*:[\da-f:.]*(?:%\w+)?)$/iu;
const TUNNEL_HOSTNAME_PATTERN =
  /^(?:(?:https?|wss?):\/\/)?[\p{L}\p{N}][\p{L}\p{N}.-]*(?::\d+)?(?:\/\S*)?$/iu;

const trimmedTextSchema = z.string().trim();

const hostFormFieldsSchema = hostSchema
  .pick({
    id: true,
    createdAt: true,
    protocol: true,
    multiplexer: true,
    authMethod: true,
    fontName: true,
    fontSize: true,
  })
  .extend({
    name: trimmedTextSchema,
    hostname: trimmedTextSchema,
    port: trimmedTextSchema,
    username: trimmedTextSchema,
    keyId: z.string(),
    themeId: z.string(),
    password: z.string(),
    moshPortRange: trimmedTextSchema,
    moshServerPath: trimmedTextSchema,
    etPort: trimmedTextSchema,
    isTunnelEnabled: z.boolean(),
    tunnelHostname: trimmedTextSchema,
    tunnelClientId: trimmedTextSchema,
    tunnelSecret: trimmedTextSchema,
    tunnelSecretRef: z.string(),
    savedTunnelHostname: z.string(),
  });

/** An empty string stands for an absent value. An empty secret keeps the saved one. */
export type HostFormValues = z.infer<typeof hostFormFieldsSchema>;

export function createHostFormSchema(t: TFunction<'hosts'>) {
  return hostFormFieldsSchema.superRefine((values, context) => {
    function checkField(field: keyof HostFormValues, isValid: unknown, message: string): void {
      if (!isValid) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }

    for (const field of ['name', 'hostname', 'username', 'moshServerPath'] as const) {
      const message = t('validation.tooLong', { limit: MAX_FIELD_LENGTH });
      checkField(field, values[field].length <= MAX_FIELD_LENGTH, message);
    }
    checkField('hostname', HOSTNAME_PATTERN.test(values.hostname), t('validation.hostname'));
    checkField('port', parsePort(values.port), t('validation.port'));
    checkField('username', /^\P{Cc}+$/u.test(values.username), t('validation.username'));
    if (values.authMethod === 'key') {
      checkField('keyId', values.keyId, t('validation.key'));
    }
    if (values.protocol === 'mosh' && values.moshPortRange) {
      checkField('moshPortRange', parsePortRange(values.moshPortRange), t('validation.portRange'));
    }
    if (values.protocol === 'et') {
      checkField('etPort', parsePort(values.etPort), t('validation.port'));
    }
    if (values.isTunnelEnabled) {
      // The secret is sent before any host key is checked, so a new hostname does not inherit it.
      const isSameTunnel =
        values.tunnelHostname.toLowerCase() === values.savedTunnelHostname.toLowerCase();
      const hasSecret = values.tunnelSecret || (isSameTunnel && values.tunnelSecretRef);
      checkField(
        'tunnelHostname',
        TUNNEL_HOSTNAME_PATTERN.test(values.tunnelHostname),
        t('validation.tunnelHostname'),
      );
      checkField('tunnelClientId', /^\S+$/.test(values.tunnelClientId), t('validation.clientId'));
      checkField('tunnelSecret', hasSecret, t('validation.clientSecret'));
    }
  });
}

/** Fills the form from a saved host, or from the part of a new host that is known. */
export function toHostFormValues(
  host: Partial<Host> & Pick<Host, 'id' | 'createdAt'>,
): HostFormValues {
  const { name = '', moshPortRange } = host;
  return {
    id: host.id,
    createdAt: host.createdAt,
    // An unnamed host stays unnamed. Its previous hostname would otherwise reach the relay as a name.
    name: name === host.hostname ? '' : name,
    hostname: host.hostname ?? '',
    port: String(host.port ?? DEFAULT_SSH_PORT),
    username: host.username ?? '',
    protocol: host.protocol ?? 'mosh',
    multiplexer: host.multiplexer ?? 'auto',
    authMethod: host.authMethod ?? (host.keyId ? 'key' : 'password'),
    keyId: host.keyId ?? '',
    password: '',
    moshPortRange: moshPortRange ? `${moshPortRange.firstPort}-${moshPortRange.lastPort}` : '',
    moshServerPath: host.moshServerPath ?? '',
    etPort: String(host.etPort ?? DEFAULT_ET_PORT),
    isTunnelEnabled: host.tunnelHostname !== undefined,
    tunnelHostname: host.tunnelHostname ?? '',
    tunnelClientId: host.tunnelClientId ?? '',
    tunnelSecret: '',
    tunnelSecretRef: host.tunnelSecretRef ?? '',
    savedTunnelHostname: host.tunnelHostname ?? '',
    themeId: host.themeId ?? '',
    fontName: host.fontName ?? INHERITED_FONT_NAME,
    fontSize: host.fontSize ?? DEFAULT_FONT_SIZE,
  };
}

/** `values` must have passed the form's schema. */
export function toHostDraft(values: HostFormValues): HostDraft {
  const tunnel = values.isTunnelEnabled ? values : undefined;
  const host = hostSchema.parse({
    ...values,
    name: values.name || values.hostname,
    port: parsePort(values.port),
    keyId: values.authMethod === 'key' ? values.keyId : undefined,
    themeId: values.themeId || undefined,
    moshPortRange: parsePortRange(values.moshPortRange),
    moshServerPath: values.moshServerPath || undefined,
    etPort: parsePort(values.etPort),
    tunnelHostname: tunnel?.tunnelHostname,
    tunnelClientId: tunnel?.tunnelClientId,
    tunnelSecretRef: tunnel?.tunnelSecretRef || undefined,
  });
  return {
    host,
    password: values.password || undefined,
    tunnelSecret: tunnel?.tunnelSecret || undefined,
  };
}
