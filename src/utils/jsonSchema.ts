// A namespace import lets esbuild drop the unused parts of zod from the host helper.
import * as z from 'zod';

/** Parses JSON text. Pipe it into a schema, so that bad syntax and a bad shape fail alike. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not forwarded, because its message quotes the input.
    context.addIssue({ code: 'custom', message: 'text is not valid JSON' });
    return z.NEVER;
  }
});

/** A string field of another program's output. A value of any other type counts as absent. */
export const optionalTextSchema = z.string().optional().catch(undefined);
