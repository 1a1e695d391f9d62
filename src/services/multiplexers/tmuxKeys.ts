const CONTROL_CODE_MASK = 0x1f;
const KEY_NAME_PATTERN = /^((?:[CM]-)*)(Space|.)$/u;

/** Returns the input for a tmux key name such as `C-a` or `M-Space`, but not for a function key. */
export function encodeTmuxKey(keyName: string): string | undefined {
  const [, modifiers = '', baseName] = KEY_NAME_PATTERN.exec(keyName) ?? [];
  if (!baseName) {
    return undefined;
  }
  const character = baseName === 'Space' ? ' ' : baseName;
  const sequence = modifiers.includes('C-')
    ? String.fromCharCode(character.charCodeAt(0) & CONTROL_CODE_MASK)
    : character;
  return modifiers.includes('M-') ? `\x1b${sequence}` : sequence;
}
