import { readFileSync } from 'node:fs';
import path from 'node:path';

const filePath = path.resolve(__dirname, '../fixtures/backup-v1.holdfast');

/**
 * Exported by version 1.0.0, and never regenerated: every later version has to open it. It holds
 * Studio (paired, with a password), Build box (with a key made for this file) and the theme Dusk.
 */
export const BACKUP_FIXTURE = {
  filePath,
  text: readFileSync(filePath, 'utf8'),
  passphrase: 'fixture passphrase',
  studioHostId: '6f1c2a54-0d3b-4c7e-9a11-5b8e2f4d7c01',
};
