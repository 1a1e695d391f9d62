import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Skips an identical file, so that Metro does not reload the app. */
export function writeIfChanged(filePath: string, content: string | Buffer): void {
  if (!existsSync(filePath) || !readFileSync(filePath).equals(Buffer.from(content))) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileAtomic.sync(filePath, content);
  }
}
