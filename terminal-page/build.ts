import { createHash } from 'node:crypto';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { writeIfChanged } from '../scripts/writeIfChanged';

function bundleEntryPoint(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome100'],
    loader: { '.ttf': 'dataurl', '.woff2': 'dataurl' },
  });
  return outputFiles.map((outputFile) => outputFile.text).join('');
}

const script = bundleEntryPoint('main.ts');
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  // xterm.js generates style elements for the theme and the cell size.
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${bundleEntryPoint('page.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;

writeIfChanged(
  path.join(__dirname, '../src/generated/terminalPage.ts'),
  `export const terminalPageHtml: string = ${JSON.stringify(html)};\n`,
);
