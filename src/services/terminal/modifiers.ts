import type { TerminalInput } from '../../types/shortcut.types';

export type ModifierName = 'ctrl' | 'alt';
export type ModifierState = 'off' | 'once' | 'locked';
export type Modifiers = Readonly<Record<ModifierName, ModifierState>>;

export const NO_MODIFIERS: Modifiers = { ctrl: 'off', alt: 'off' };

export function getTappedState(state: ModifierState, isDoubleTap: boolean): ModifierState {
  if (state === 'off') {
    return 'once';
  }
  return state === 'once' && isDoubleTap ? 'locked' : 'off';
}

export function hasActiveModifier({ ctrl, alt }: Modifiers): boolean {
  return ctrl !== 'off' || alt !== 'off';
}

/** A modifier in the `once` state applies to the first key only. */
export function applyModifiers(
  inputs: readonly TerminalInput[],
  modifiers: Modifiers,
): TerminalInput[] {
  const keyPresses = inputs.flatMap((input) =>
    'text' in input ? Array.from(input.text, (key) => ({ key })) : [input],
  );
  return keyPresses.map((keyPress, index) => {
    const isActive = (state: ModifierState) =>
      state === 'locked' || (state === 'once' && index === 0);
    return {
      ...keyPress,
      ...(isActive(modifiers.ctrl) && { ctrl: true }),
      ...(isActive(modifiers.alt) && { alt: true }),
    };
  });
}
