import { compact } from 'es-toolkit';
import type { KeyPress, Shortcut } from '../../types/shortcut.types';

const CARET_NOTATION_OFFSET = 0x40;

/** Shows control characters in caret notation, such as `^B`. */
export function formatSequence(sequence: string): string {
  return sequence.replace(
    /[\0-\x1f]/g,
    (control) => `^${String.fromCharCode(control.charCodeAt(0) + CARET_NOTATION_OFFSET)}`,
  );
}

export function formatKeyPress({ key, ctrl, alt, shift }: KeyPress): string {
  const keyName = key.length === 1 ? key.toUpperCase() : key;
  return compact([ctrl && 'Ctrl', alt && 'Alt', shift && 'Shift', keyName]).join('+');
}

/** Spells out a single key combination, because a screen reader cannot pronounce its legend. */
export function getSpokenLabel({ label, steps: [step, ...otherSteps] }: Shortcut): string {
  return step && 'key' in step && otherSteps.length === 0 ? formatKeyPress(step) : label;
}
