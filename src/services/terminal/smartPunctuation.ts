/** Restores the ASCII that a keyboard's smart punctuation replaced. */
export function revertSmartPunctuation(text: string): string {
  return text
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '--')
    .replace(/…/g, '...')
    .replace(/\u00a0/g, ' ');
}
