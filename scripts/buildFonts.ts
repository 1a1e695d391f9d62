// A ligature makes `!=` or `--` in a command read as another character. React Native ignores the
// font variant `no-contextual` in Text on both platforms, so the font itself must have none.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { removeFontFeature } from './removeFontFeature';
import { writeIfChanged } from './writeIfChanged';

const LIGATURE_FEATURE_TAG = 'calt';

for (const weight of ['400Regular', '700Bold']) {
  const fileName = `JetBrainsMono_${weight}.ttf`;
  const sourcePath = require.resolve(`@expo-google-fonts/jetbrains-mono/${weight}/${fileName}`);
  writeIfChanged(
    path.join(__dirname, '../src/generated', fileName),
    removeFontFeature(readFileSync(sourcePath), LIGATURE_FEATURE_TAG),
  );
}
