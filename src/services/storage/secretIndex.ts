import type { SecureStore } from '../../platform/storage.types';

/** A page of UUIDs fits one chunk, so a change costs the same for any number of secrets. */
const IDS_PER_PAGE = 32;

function getPageKey(pageIndex: number): string {
  return `secret-index-${pageIndex}`;
}

/**
 * The keychain cannot be enumerated and outlives an uninstall, so it holds its own list of ids.
 * Calls must not overlap.
 */
export function createSecretIndex(store: SecureStore) {
  let cachedPages: string[][] | undefined;

  async function readPages(): Promise<string[][]> {
    const pages: string[][] = [];
    for (;;) {
      const text = await store.getItem(getPageKey(pages.length));
      if (text === null) {
        return pages;
      }
      pages.push(text === '' ? [] : text.split(' '));
    }
  }

  async function getPages(): Promise<string[][]> {
    cachedPages ??= await readPages();
    return cachedPages;
  }

  async function writePage(pages: string[][], pageIndex: number, secretIds: string[]) {
    await store.setItem(getPageKey(pageIndex), secretIds.join(' '));
    pages[pageIndex] = secretIds;
  }

  return {
    listIds: async () => (await getPages()).flat(),

    async addId(secretId: string): Promise<void> {
      const pages = await getPages();
      if (pages.some((page) => page.includes(secretId))) {
        return;
      }
      const freePageIndex = pages.findIndex((page) => page.length < IDS_PER_PAGE);
      const pageIndex = freePageIndex === -1 ? pages.length : freePageIndex;
      await writePage(pages, pageIndex, [...(pages[pageIndex] ?? []), secretId]);
    },

    async removeId(secretId: string): Promise<void> {
      const pages = await getPages();
      for (const [pageIndex, page] of pages.entries()) {
        if (page.includes(secretId)) {
          await writePage(
            pages,
            pageIndex,
            page.filter((id) => id !== secretId),
          );
        }
      }
    },
  };
}
