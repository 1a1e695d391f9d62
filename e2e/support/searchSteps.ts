import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { Translate } from './fixtures';
import { getButton } from './hostSteps';

export function getSearchResult(page: Page, title: string) {
  const name = new RegExp(`^${escapeRegExp(title)} `);
  return page.getByRole('dialog').getByRole('button', { name });
}

export async function searchFromHosts(page: Page, t: Translate, query: string) {
  await getButton(page, t('search:title')).tap();
  await page.getByRole('searchbox').fill(query);
}
