import type { TerminalDriver } from './createTerminalDriver';
import { createTerminalDriver } from './createTerminalDriver';
import { test as baseTest } from './fixtures';

export { expect } from './fixtures';

export const test = baseTest.extend<{ terminal: TerminalDriver }>({
  async terminal({ page, app, t }, provide) {
    await provide(await createTerminalDriver(page, app, t));
  },
});
