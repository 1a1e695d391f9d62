import type { ShortcutDraft } from '../../types/shortcut.types';

/** The labels are key legends, which are the same in every language. */
export const DEFAULT_SHORTCUT_DRAFTS: readonly ShortcutDraft[] = [
  { label: '⇧tab', steps: [{ key: 'Tab', shift: true }] },
  { label: '^C', steps: [{ key: 'c', ctrl: true }] },
  { label: '⇧enter', steps: [{ key: 'Enter', shift: true }] },
  ...['|', '/', '~', '-'].map((text) => ({ label: text, steps: [{ text }] })),
  { label: 'pgup', steps: [{ key: 'PageUp' }] },
  { label: 'pgdn', steps: [{ key: 'PageDown' }] },
  { label: 'home', steps: [{ key: 'Home' }] },
  { label: 'end', steps: [{ key: 'End' }] },
  { label: '^R', steps: [{ key: 'r', ctrl: true }] },
  { label: '^D', steps: [{ key: 'd', ctrl: true }] },
];
