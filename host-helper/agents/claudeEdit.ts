import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { attempt } from 'es-toolkit';
import * as z from 'zod';
import type { EventContent } from '../../src/protocols/envelope/payloads';
import { getDisplayPath } from '../paths';
import type { HookInput } from './hookAction';
import { createUnifiedDiff } from './unifiedDiff';

const MAX_FILE_BYTES = 4 * 1024 * 1024;

const writeInputSchema = z.object({ file_path: z.string(), content: z.string() });
const editInputSchema = z.object({
  file_path: z.string(),
  old_string: z.string(),
  new_string: z.string(),
  replace_all: z.boolean().optional(),
});

/** Returns '' for a missing file, and undefined for anything but a regular file of bounded size. */
function readCurrentText(filePath: string): string | undefined {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) {
    return '';
  }
  return stats.isFile() && stats.size <= MAX_FILE_BYTES
    ? readFileSync(filePath, 'utf8')
    : undefined;
}

function applyEdit(text: string, edit: z.infer<typeof editInputSchema>): string | undefined {
  // Claude Code sends LF line endings, and writes the file's own.
  const lineEnding = text.includes('\r\n') ? '\r\n' : '\n';
  const oldString = edit.old_string.replace(/\r?\n/g, lineEnding);
  // A replacer function keeps `$&` and `$1` in the new text literal.
  const getNewString = () => edit.new_string.replace(/\r?\n/g, lineEnding);
  if (!text.includes(oldString)) {
    return undefined;
  }
  return edit.replace_all
    ? text.replaceAll(oldString, getNewString)
    : text.replace(oldString, getNewString);
}

/** Returns the diff of an Edit or Write call, or undefined if its result cannot be determined. */
export function buildEditContent({
  tool_name,
  tool_input,
  cwd,
}: HookInput): EventContent | undefined {
  const { data: change } = (tool_name === 'Write' ? writeInputSchema : editInputSchema).safeParse(
    tool_input,
  );
  if (!change) {
    return undefined;
  }
  const [, oldText] = attempt(() => readCurrentText(path.resolve(cwd, change.file_path)));
  if (typeof oldText !== 'string') {
    return undefined;
  }
  const newText = 'content' in change ? change.content : applyEdit(oldText, change);
  if (newText === undefined) {
    return undefined;
  }
  const filePath = getDisplayPath(change.file_path, cwd);
  return {
    type: 'edit',
    text: createUnifiedDiff(filePath, oldText, newText),
    filePaths: [filePath],
  };
}
