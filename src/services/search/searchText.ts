import { compact, uniq } from 'es-toolkit';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Removes the differences of case, accents and character width. */
export function foldText(text: string): string {
  // On Hermes, `normalize` is a call into the operating system.
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns the folded words of `query`. */
export function parseQuery(query: string): string[] {
  return uniq(compact(foldText(query).split(/\s+/)));
}

/** Splits `text` where an occurrence of one of the folded `terms` starts or ends. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const searchableText = foldText(text);
  if (!terms.some((term) => searchableText.includes(term))) {
    return [{ text, isMatch: false }];
  }
  const characters = Array.from(text, (original) => ({ original, folded: foldText(original) }));
  const foldedText = characters.map(({ folded }) => folded).join('');
  const isMatchAt = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      isMatchAt.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { original, folded } of characters) {
    const isMatch = isMatchAt.slice(offset, offset + folded.length).includes(true);
    const lastSegment = segments.at(-1);
    // A combining accent folds to nothing, and stays with its letter.
    if (lastSegment && (lastSegment.isMatch === isMatch || folded === '')) {
      lastSegment.text += original;
    } else {
      segments.push({ text: original, isMatch });
    }
    offset += folded.length;
  }
  return segments;
}
