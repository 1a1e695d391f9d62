import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab], [role=checkbox]';

/** A preview shows the user's own colours. builtInThemes.test.ts checks the built-in ones. */
const AXE_CONTEXT = { exclude: '[data-testid=theme-preview]' };

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa'],
  resultTypes: ['violations'],
  iframes: false,
  // These rules concern the preview's HTML document, which a phone does not have.
  rules: {
    'document-title': { enabled: false },
    'meta-viewport': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};

async function findRuleViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(
    async ({ context, options }) => {
      const { violations } = await window.axe.run(context, options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ failureSummary, html }) =>
          `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`.replace(
            /\s+/g,
            ' ',
          ),
        ),
      );
    },
    { context: AXE_CONTEXT, options: AXE_OPTIONS },
  );
}

/** The app pads its controls instead of setting `hitSlop`, so an element's box is its touch target. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const size = Math.round(Math.min(width, height));
        const isAppControl = size > 0 && !control.closest('[aria-hidden=true], .os-overlay');
        // WCAG exempts a link inside a sentence.
        const isInline = getComputedStyle(control).display === 'inline';
        const name = control.ariaLabel ?? control.textContent;
        return isAppControl && !isInline && size < minSize
          ? [`target-size: "${name}" is ${Math.round(width)}x${Math.round(height)}`]
          : [];
      }),
    MIN_TOUCH_SIZE,
  );
}

/** Returns one line for each wrong role, missing label, low contrast or small touch target. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return [...(await findRuleViolations(page)), ...(await findSmallTargets(page))];
}
