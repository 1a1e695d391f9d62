declare module 'react-native-key-command' {
  export interface KeyCombination {
    /** A special key is a string on iOS, and a key code on Android. */
    input: string | number;
    modifierFlags?: number;
  }

  export const constants: {
    keyInputUpArrow: KeyCombination['input'];
    keyInputDownArrow: KeyCombination['input'];
    keyInputEscape: KeyCombination['input'];
    /** Ctrl on Android. */
    keyModifierCommand: number;
    /** Android only. */
    keyModifierShiftControl?: number;
  };

  export function addListener(combination: KeyCombination, listener: () => void): () => void;
}
