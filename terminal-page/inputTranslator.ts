import { getCodePointWidth } from '../src/protocols/characterWidth';
import { revertSmartPunctuation } from '../src/services/terminal/smartPunctuation';

/** Keyboards stop repeating Backspace in an empty field, so the field always has this to delete. */
export const FIELD_PADDING = ' '.repeat(64);
const MIN_FIELD_LENGTH = 8;
const DELETE = '\x7f';

export type FieldEvent =
  | { type: 'compositionStart' }
  | { type: 'compositionEnd'; value: string }
  | { type: 'input'; value: string; inputType?: string }
  /** The keyboard sent a key that bypasses the field, such as Enter or an arrow. */
  | { type: 'key' }
  /** The remote line changed by other means, such as the key bar or a paste. */
  | { type: 'reset' };

interface FieldState {
  /** What the field must contain after the event. */
  value: string;
  isComposing: boolean;
  /** A keyboard commits its word a second time if the field is cleared during a composition. */
  isResetDeferred: boolean;
  wasSpaceDeleted: boolean;
}

interface Translation {
  state: FieldState;
  /** The input for the host. */
  text: string;
}

interface Edit {
  removed: string;
  inserted: string;
}

export const INITIAL_FIELD_STATE: FieldState = {
  value: FIELD_PADDING,
  isComposing: false,
  isResetDeferred: false,
  wasSpaceDeleted: false,
};

/** Ignores case, because a keyboard that capitalizes a word rewrites letters already sent. */
function findEdit(oldText: string, newText: string): Edit {
  const oldCharacters = Array.from(oldText);
  const newCharacters = Array.from(newText);
  const mismatchIndex = oldCharacters.findIndex(
    (character, index) => character.toLowerCase() !== newCharacters[index]?.toLowerCase(),
  );
  const prefixLength = mismatchIndex === -1 ? oldCharacters.length : mismatchIndex;
  return {
    removed: oldCharacters.slice(prefixLength).join(''),
    inserted: newCharacters.slice(prefixLength).join(''),
  };
}

/** A line editor deletes a character together with its combining marks. */
function encodeDeletion(removed: string): string {
  const spacingCharacters = Array.from(removed).filter(
    (character) => getCodePointWidth(character.codePointAt(0) ?? 0) > 0,
  );
  return removed === '' ? '' : DELETE.repeat(Math.max(1, spacingCharacters.length));
}

function encodeEdit({ removed, inserted }: Edit, wasSpaceDeleted: boolean): string {
  if (inserted === '') {
    // A held Backspace speeds up to whole words, which takes all of the padding in one event.
    return encodeDeletion(removed.replace(/^ +/, ' '));
  }
  // The double-space shortcut replaces the first space with a full stop, in one event or in two.
  if (removed === ' ' && /^\. ?$/.test(inserted)) {
    return inserted.slice(1);
  }
  if (wasSpaceDeleted && inserted === '. ') {
    return '  ';
  }
  const edit = findEdit(revertSmartPunctuation(removed), revertSmartPunctuation(inserted));
  return encodeDeletion(edit.removed) + edit.inserted.replaceAll('\n', '\r');
}

function applyDueReset(state: FieldState): FieldState {
  const isResetDue = state.isResetDeferred || state.value.length < MIN_FIELD_LENGTH;
  return isResetDue && !state.isComposing ? INITIAL_FIELD_STATE : state;
}

function translateValue(state: FieldState, value: string): Translation {
  const edit = findEdit(state.value, value);
  return {
    text: encodeEdit(edit, state.wasSpaceDeleted),
    state: applyDueReset({
      value,
      isComposing: state.isComposing,
      isResetDeferred: state.isResetDeferred || edit.inserted.includes('\n'),
      wasSpaceDeleted: edit.removed === ' ' && edit.inserted === '',
    }),
  };
}

/**
 * Translates each change of the field's value into the deletions and text that make the same change
 * on the remote line. Keyboards disagree about events, but not about the value.
 */
export function translateFieldEvent(state: FieldState, event: FieldEvent): Translation {
  switch (event.type) {
    case 'compositionStart':
      return { text: '', state: { ...state, isComposing: true } };
    case 'compositionEnd':
      return translateValue({ ...state, isComposing: false }, event.value);
    case 'input':
      // WebKit commits a composition by deleting it and inserting it again.
      return event.inputType === 'deleteCompositionText'
        ? { text: '', state }
        : translateValue(state, event.value);
    case 'key':
      return { text: '', state: applyDueReset({ ...state, isResetDeferred: true }) };
    case 'reset':
      return { text: '', state: INITIAL_FIELD_STATE };
  }
}
