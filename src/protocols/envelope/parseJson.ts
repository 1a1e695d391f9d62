import * as z from 'zod';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import { jsonTextSchema } from '../../utils/jsonSchema';

/** Throws `errorCode` with a message that names the invalid fields and never quotes `text`. */
export function parseJson<Value>(
  text: string,
  schema: z.ZodType<Value>,
  errorCode: ErrorCode = 'unexpected',
): Value {
  const result = jsonTextSchema.pipe(schema).safeParse(text.trim());
  if (!result.success) {
    throw new AppError(errorCode, z.prettifyError(result.error));
  }
  return result.data;
}
