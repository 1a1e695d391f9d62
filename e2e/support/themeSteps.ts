import type { Page } from '@playwright/test';
import { buildGhosttyTheme } from '../../test/builders/buildThemeFile';
import type { FontFixtureName } from '../../test/support/readFontFixture';
import { readFontFixture } from '../../test/support/readFontFixture';
import type { Translate } from './fixtures';
import { getButton } from './hostSteps';

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export async function pickFile(page: Page, buttonLabel: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).tap();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export function importTheme(page: Page, t: Translate, name = 'Dusk', text = buildGhosttyTheme()) {
  return pickFile(page, t('themes:importTheme'), name, Buffer.from(text));
}

export async function importFont(page: Page, t: Translate, name: FontFixtureName) {
  await getRadio(page, t('themes:fonts')).tap();
  await pickFile(page, t('themes:importFont'), 'font.ttf', readFontFixture(name));
  await getRadio(page, name).waitFor();
}

export async function chooseThemeAction(page: Page, t: Translate, name: string, label: string) {
  await getButton(page, t('moreActionsFor', { name })).tap();
  const menu = page.getByRole('dialog', { name, exact: true });
  await menu.getByRole('button', { name: label }).tap();
  await menu.waitFor({ state: 'hidden' });
}
