import { findProgram } from './findProgram';

/** In order of preference: the headless shell needs half the CPU time of the full browser. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if none is on PATH, which makes Playwright use its own download. */
export function findChromium(): string | undefined {
  return CHROMIUM_NAMES.map(findProgram).find(Boolean);
}
