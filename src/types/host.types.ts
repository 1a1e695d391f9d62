import * as z from 'zod';

const MIN_PORT = 1;
const MAX_PORT = 65_535;
export const DEFAULT_SSH_PORT = 22;
export const DEFAULT_ET_PORT = 2022;
export const MIN_FONT_SIZE = 8;
export const MAX_FONT_SIZE = 32;
export const DEFAULT_FONT_SIZE = 12;
/** The `fontName` of a host that follows the default font in Settings. */
export const INHERITED_FONT_NAME = 'default';

export const protocolSchema = z.enum(['mosh', 'et', 'ssh']);
export const multiplexerKindSchema = z.enum(['tmux', 'zellij', 'herdr']);
export const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);
export const fontSizeSchema = z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE);

export const hostSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  hostname: z.string().min(1),
  port: portSchema,
  username: z.string().min(1),
  protocol: protocolSchema,
  authMethod: z.enum(['password', 'key']),
  keyId: z.uuid().optional(),
  multiplexer: z.enum(['auto', ...multiplexerKindSchema.options, 'none']),
  tunnelHostname: z.string().optional(),
  tunnelClientId: z.string().optional(),
  tunnelSecretRef: z.string().optional(),
  moshPortRange: z.object({ firstPort: portSchema, lastPort: portSchema }).optional(),
  moshServerPath: z.string().optional(),
  etPort: portSchema.optional(),
  themeId: z.uuid().optional(),
  fontName: z.string(),
  fontSize: fontSizeSchema,
  lastConnectedAt: z.iso.datetime().optional(),
  createdAt: z.iso.datetime(),
});

export type Host = z.infer<typeof hostSchema>;
export type Protocol = z.infer<typeof protocolSchema>;
export type MultiplexerKind = z.infer<typeof multiplexerKindSchema>;
