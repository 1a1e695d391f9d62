import { readFileSync } from 'node:fs';

const FONT_PATHS = {
  'Fira Code': '@expo-google-fonts/fira-code/400Regular/FiraCode_400Regular.ttf',
  'IBM Plex Mono Italic':
    '@expo-google-fonts/ibm-plex-mono/400Regular_Italic/IBMPlexMono_400Regular_Italic.ttf',
  Inter: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
};

export type FontFixtureName = keyof typeof FONT_PATHS;

/** Reads a real TTF file from the installed font packages. */
export function readFontFixture(name: FontFixtureName): Buffer {
  return readFileSync(require.resolve(FONT_PATHS[name]));
}
