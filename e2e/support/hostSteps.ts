import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { Translate } from './fixtures';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHostCard(page: Page, hostName: string) {
  return page.getByRole('button', { name: new RegExp(`^${hostName} (SSH|MOSH|ET)`) });
}

export async function openLongPressMenu(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

export async function chooseHostMenuItem(page: Page, hostName: string, itemLabel: string) {
  await openLongPressMenu(getHostCard(page, hostName));
  await getButton(page, itemLabel).tap();
}

export async function openKeyPicker(page: Page, t: Translate) {
  await page.getByRole('radio', { name: t('hosts:editor.key'), exact: true }).tap();
  await page.getByRole('button', { name: t('hosts:editor.chooseKey') }).tap();
}

export function generateKeyText(passphrase: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'holdfast-key-'));
  const keyPath = path.join(directory, 'key');
  execFileSync('ssh-keygen', [
    '-q',
    '-t',
    'ed25519',
    '-a',
    '2',
    '-C',
    'dev@laptop',
    '-N',
    passphrase,
    '-f',
    keyPath,
  ]);
  const keyText = readFileSync(keyPath, 'utf8');
  rmSync(directory, { recursive: true });
  return keyText;
}
