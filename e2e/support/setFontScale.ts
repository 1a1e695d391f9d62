import type { Page } from '@playwright/test';

/** Each `Text` and `TextInput`, except the navigation bar's title, which a phone does not scale. */
const TEXT_SELECTOR = '[dir=auto]:not([aria-level]), input, textarea';

/** react-native-web fixes `fontScale` at 1, so this sets the state of each `useWindowDimensions`. */
function setWindowFontScale(page: Page, fontScale: number): Promise<void> {
  return page.locator(TEXT_SELECTOR).evaluateAll(async (elements, requestedScale) => {
    const ancestors = new Set();
    for (const element of elements) {
      let [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (; fiber && !ancestors.has(fiber); fiber = fiber.return) {
        ancestors.add(fiber);
        for (let hook = fiber.memoizedState; hook; hook = hook.next) {
          if (hook.memoizedState?.fontScale) {
            hook.queue?.dispatch({ ...hook.queue.lastRenderedState, fontScale: requestedScale });
          }
        }
      }
    }
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 }));
  }, fontScale);
}

/**
 * Applies the OS's text size to the text that is mounted now. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React tree.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await setWindowFontScale(page, fontScale);
  await page.locator(TEXT_SELECTOR).evaluateAll((elements, requestedScale) => {
    for (const element of elements) {
      let [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      let scale = requestedScale;
      for (fiber = fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } =
          fiber.memoizedProps ?? {};
        scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      element.style.setProperty('text-size-adjust', scale === 1 ? '' : `${scale * 100}%`);
    }
  }, fontScale);
}
