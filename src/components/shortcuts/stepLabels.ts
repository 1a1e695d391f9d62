import { compact } from 'es-toolkit';
import type { KeyPress, TerminalInput } from '../../types/shortcut.types';
import { formatKeyPress } from '../terminal/keyLabels';

export const MAX_LABEL_LENGTH = 18;

const KEY_LEGENDS: Partial<Record<string, string>> = {
  ' ': 'space',
  Escape: 'esc',
  Backspace: 'bksp',
  Delete: 'del',
  Insert: 'ins',
  ArrowLeft: '←',
  ArrowDown: '↓',
  ArrowUp: '↑',
  ArrowRight: '→',
  PageUp: 'pgup',
  PageDown: 'pgdn',
};

/** Returns what a key cap shows, such as `^C` or `⇧tab`. It is the same in every language. */
export function formatLegend({ key, ctrl, alt, shift }: KeyPress): string {
  const keyLegend = KEY_LEGENDS[key] ?? (key.length > 1 ? key.toLowerCase() : key);
  const modifiers = compact([ctrl && '^', alt && '⌥', shift && '⇧']).join('');
  return modifiers + (modifiers && keyLegend.length === 1 ? keyLegend.toUpperCase() : keyLegend);
}

/** Returns the label of a shortcut that the user has not named: its first text, or its keys. */
export function suggestLabel(steps: readonly TerminalInput[]): string {
  const firstText = steps.map((step) => ('text' in step ? step.text.trim() : '')).find(Boolean);
  const legends = steps.map((step) => formatLegend('text' in step ? { key: ' ' } : step));
  return Array.from(firstText ?? legends.join(' '))
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
}

export function describeStep(step: TerminalInput): string {
  if ('text' in step) {
    return `“${step.text}”`;
  }
  return formatKeyPress(step.key === ' ' ? { ...step, key: 'Space' } : step);
}
