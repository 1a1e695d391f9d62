import { formatHex } from 'culori';
import { range } from 'es-toolkit';
import { PALETTE_SIZE } from '../../types/theme.types';
import type { XmlElement } from './parsePropertyList';
import { parsePropertyList, readDictionary } from './parsePropertyList';
import { createMissingKeyError, createValueError } from './themeErrors';
import type { ParsedTheme } from './themeFile.types';

/** Conversions between colour spaces leave a component slightly outside 0 to 1. */
const COMPONENT_TOLERANCE = 0.01;

function parseComponent({ text, startIndex }: XmlElement, documentText: string): number {
  const component = text === '' ? NaN : Number(text);
  if (component >= -COMPONENT_TOLERANCE && component <= 1 + COMPONENT_TOLERANCE) {
    return component;
  }
  const lineNumber = documentText.slice(0, startIndex).split('\n').length;
  throw createValueError('themeComponentInvalid', lineNumber, text);
}

/** Lines of `text` end with LF. Display P3 is converted; other colour spaces are read as sRGB. */
export function parseItermColors(text: string): ParsedTheme {
  const colorsByKey = parsePropertyList(text);

  function findColor(key: string): string | undefined {
    const lowerCaseKey = key.toLowerCase();
    const element = colorsByKey.get(lowerCaseKey) ?? colorsByKey.get(`${lowerCaseKey} (dark)`);
    if (!element) {
      return undefined;
    }
    const fields = readDictionary(element);

    function getComponent(componentKey: string): number {
      const component = fields.get(componentKey.toLowerCase());
      if (!component) {
        throw createMissingKeyError(`${key} › ${componentKey}`);
      }
      return parseComponent(component, text);
    }

    return formatHex({
      mode: fields.get('color space')?.text.toLowerCase() === 'p3' ? 'p3' : 'rgb',
      r: getComponent('Red Component'),
      g: getComponent('Green Component'),
      b: getComponent('Blue Component'),
    });
  }

  function requireColor(key: string): string {
    const color = findColor(key);
    if (!color) {
      throw createMissingKeyError(key);
    }
    return color;
  }

  return {
    background: requireColor('Background Color'),
    foreground: requireColor('Foreground Color'),
    cursor: findColor('Cursor Color'),
    palette: range(PALETTE_SIZE).map((index) => findColor(`Ansi ${index} Color`)),
  };
}
