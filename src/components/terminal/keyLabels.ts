import { compact } from 'es-toolkit';
import type { Shortcut } from '../../types/shortcut.types';

const CARET_NOTATION_OFFSET = 0x40;

/** Shows control characters in caret notation, such as `^B`. */
export function formatSequence(sequence: string): string {
  return sequence.replace(
    /[\0-\x1f]/g,
    (control) => `^${String.fromCharCode(control.charCodeAt(0) + CARET_NOTATION_OFFSET)}`,
  );
}

/** Spells out a single key combination, because a screen reader cannot pronounce its legend. */
export function getSpokenLabel({ label, steps: [step, ...otherSteps] }: Shortcut): string {
  if (!step || 'text' in step || otherSteps.length > 0) {
    return label;
  }
  const keyName = step.key.length === 1 ? step.key.toUpperCase() : step.key;
  return compact([step.ctrl && 'Ctrl', step.alt && 'Alt', step.shift && 'Shift', keyName]).join(
    '+',
  );
}
