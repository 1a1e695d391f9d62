import * as z from 'zod';
import { AppError } from '../../utils/appError';
import { encodedKeySchema } from './pairingKeys';
import { parseJson } from './parseJson';
import { agentSchema, paneSchema } from './payloads';

export const MIN_NODE_MAJOR_VERSION = 20;
/** The length of the `pairingId` prefix that `list-devices` prints and `revoke-device` accepts. */
export const SHORT_ID_LENGTH = 8;

/** POSIX script that answers the `HelperRequest` on its stdin with one line of JSON. */
export const HELPER_API_SCRIPT = 'exec node "$HOME/.holdfast/helper.mjs" api';

/**
 * Returns the POSIX script that installs or updates the host helper from its stdin. It compares
 * `byteCount` first, because a dropped connection also ends stdin.
 */
export function getHelperInstallScript(byteCount: number): string {
  return [
    'set -e',
    'umask 077',
    'mkdir -p "$HOME/.holdfast"',
    'cd "$HOME/.holdfast"',
    'trap "rm -f upload.$$" EXIT',
    'cat > upload.$$',
    `test $(wc -c < upload.$$) -eq ${byteCount}`,
    'mv upload.$$ helper.mjs',
  ].join('; ');
}

/** HTTPS, or HTTP on loopback. */
export const serviceUrlSchema = z
  .string()
  .trim()
  .regex(
    /^(https:\/\/[^\s/]+|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?)(\/\S*)?$/i,
    'URL must use https, or http on loopback',
  );

/** The host helper prints the name, so control characters are removed. */
export const deviceNameSchema = z
  .string()
  .max(200)
  .transform((name) => name.replace(/[^ -~\u00a0-\uffff]/g, ''));

export const deviceLoginSchema = z.object({
  /** The phone's authorized_keys entry, which `revoke-device` offers to remove. */
  sshPublicKey: z.string().optional(),
  /** The HOLDFAST_CLIENT_ID of the phone's remote commands, by which `revoke-device` ends them. */
  clientId: z.uuid().optional(),
});

export const deviceRegistrationSchema = deviceLoginSchema.extend({
  pairingSecret: encodedKeySchema,
  relayUrl: serviceUrlSchema,
  deviceName: deviceNameSchema,
});

export const smartNoticesSchema = z.object({
  /** An OpenAI-compatible base URL; `/chat/completions` is appended. */
  baseUrl: serviceUrlSchema,
  model: z.string(),
  apiKey: z.string(),
  /** The BCP 47 tag of the language to write notices in. */
  language: z.string(),
  /** When Pro expires. The endpoint is not called after it. */
  expiresAt: z.iso.datetime(),
});

export const helperRequestSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('getStatus') }),
  z.object({ method: z.literal('pair'), device: deviceRegistrationSchema }),
  z.object({ method: z.literal('recordLogin'), pairingId: z.string(), login: deviceLoginSchema }),
  z.object({ method: z.literal('unpair'), pairingId: z.string() }),
  z.object({ method: z.literal('installHooks'), agents: z.array(agentSchema) }),
  z.object({ method: z.literal('removeHooks'), agents: z.array(agentSchema) }),
  z.object({
    method: z.literal('configureSmartNotices'),
    pairingId: z.string(),
    /** Omit it to turn smart notices off and erase the key. */
    smartNotices: smartNoticesSchema.optional(),
  }),
  z.object({ method: z.literal('sendTest'), pairingId: z.string() }),
  z.object({ method: z.literal('listTranscripts') }),
]);

/** The result of every method except `sendTest` and `listTranscripts`. */
export const helperStatusSchema = z.object({
  version: z.string(),
  agents: z.array(
    z.object({
      agent: agentSchema,
      isFound: z.boolean(),
      settingsPath: z.string(),
      /** An `unreadable` settings file does not parse, and is never changed. */
      hookState: z.enum(['installed', 'absent', 'unreadable']),
    }),
  ),
  devices: z.array(
    z.object({
      pairingId: z.string(),
      deviceName: z.string(),
      pairedAt: z.iso.datetime(),
      smartNoticesExpireAt: z.iso.datetime().optional(),
    }),
  ),
});

export const sentTestSchema = z.object({ itemId: z.string() });

/** The transcript that an agent last reported from a pane. */
const paneTranscriptSchema = paneSchema.required().extend({
  agent: agentSchema,
  transcriptPath: z.string(),
  reportedAt: z.iso.datetime(),
});
export const paneTranscriptListSchema = z.array(paneTranscriptSchema);

const helperErrorSchema = z.object({
  code: z.enum(['helperFailed', 'helperOutdated', 'helperNotPaired', 'helperRelayFailed']),
  message: z.string(),
});

export type DeviceLogin = z.infer<typeof deviceLoginSchema>;
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type SmartNotices = z.infer<typeof smartNoticesSchema>;
export type HelperRequest = z.infer<typeof helperRequestSchema>;
export type HelperStatus = z.infer<typeof helperStatusSchema>;
export type AgentStatus = HelperStatus['agents'][number];
export type PaneTranscript = z.infer<typeof paneTranscriptSchema>;
export type HelperErrorCode = z.infer<typeof helperErrorSchema>['code'];

/** Returns the result in the `stdout` of HELPER_API_SCRIPT, or throws the reported error. */
export function parseHelperResponse<Result>(
  stdout: string,
  resultSchema: z.ZodType<Result>,
): Result {
  const responseSchema = z.union([
    z.object({ error: helperErrorSchema }),
    z.object({ result: resultSchema }),
  ]);
  const response = parseJson(stdout, responseSchema, 'helperOutdated');
  if ('error' in response) {
    throw new AppError(response.error.code, response.error.message);
  }
  return response.result;
}
