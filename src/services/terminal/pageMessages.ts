import * as z from 'zod';
import { fontSizeSchema, multiplexerKindSchema } from '../../types/host.types';
import { terminalInputSchema } from '../../types/shortcut.types';
import { jsonTextSchema } from '../../utils/jsonSchema';

const sessionId = z.string();
const sizeSchema = z.object({ columns: z.int().positive(), rows: z.int().positive() });
/** `data` recreates the screen when it is written to a new terminal of `size`. */
const snapshotSchema = z.object({ data: z.string(), size: sizeSchema });
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const colorsSchema = z.object({
  background: colorSchema,
  foreground: colorSchema,
  cursor: colorSchema,
  palette: z.array(colorSchema).length(16),
});
/** TTF or OTF files. Without a bold file, the browser synthesizes bold. */
const fontSchema = z.object({ regularBase64: z.string(), boldBase64: z.string().optional() });
const viewStateSchema = z.object({ hasSelection: z.boolean(), isScrolledBack: z.boolean() });
const viewCommandSchema = z.enum([
  'showKeyboard',
  'focusWithoutKeyboard',
  'releaseFocus',
  'selectScreen',
  'selectAll',
  'copySelection',
  'clearSelection',
  'returnToCursor',
]);

function defineMessage<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), ...shape });
}

/** From the app to the terminal page. */
export const appMessageSchema = jsonTextSchema.pipe(
  z.discriminatedUnion('type', [
    defineMessage('restoreScreen', {
      sessionId,
      multiplexerKind: multiplexerKindSchema.optional(),
      snapshot: snapshotSchema,
    }),
    // Acknowledged by `outputParsed`. A replay causes no `report` and no `copy`.
    defineMessage('output', {
      sessionId,
      base64: z.string(),
      isReplay: z.boolean(),
      isSnapshotDue: z.boolean(),
    }),
    defineMessage('removeScreen', { sessionId }),
    defineMessage('showSession', {
      sessionId,
      colors: colorsSchema,
      fontSize: fontSizeSchema,
      inputLabel: z.string(),
    }),
    defineMessage('setFont', { font: fontSchema.optional() }),
    defineMessage('command', { command: viewCommandSchema }),
  ]),
);

/** From the terminal page to the app. */
export const pageMessageSchema = jsonTextSchema.pipe(
  z.discriminatedUnion('type', [
    defineMessage('ready', {}),
    defineMessage('outputParsed', { sessionId, snapshot: snapshotSchema.optional() }),
    defineMessage('preview', { sessionId, lines: z.array(z.string()) }),
    // Bytes from the emulator itself: the answer to a query, or a mouse report.
    defineMessage('report', { sessionId, base64: z.base64() }),
    defineMessage('resize', { sessionId, size: sizeSchema }),
    defineMessage('scrollHistory', { sessionId, lineCount: z.int() }),
    defineMessage('input', { sessionId, input: terminalInputSchema }),
    defineMessage('commandKey', { key: z.string() }),
    defineMessage('paste', { text: z.string() }),
    defineMessage('copy', { text: z.string() }),
    defineMessage('link', { url: z.string().regex(/^https?:\/\//i) }),
    defineMessage('fontSize', { fontSize: fontSizeSchema }),
    defineMessage('fontRejected', {}),
    defineMessage('viewState', { state: viewStateSchema }),
  ]),
);

export type AppMessage = z.infer<typeof appMessageSchema>;
export type AppMessageOf<Type> = Extract<AppMessage, { type: Type }>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PostToPage = (message: AppMessage) => void;
export type ScreenSnapshot = z.infer<typeof snapshotSchema>;
export type TerminalColors = z.infer<typeof colorsSchema>;
export type TerminalFont = z.infer<typeof fontSchema>;
export type ViewCommand = z.infer<typeof viewCommandSchema>;
export type ViewState = z.infer<typeof viewStateSchema>;
