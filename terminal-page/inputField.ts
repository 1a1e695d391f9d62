import type { TerminalInput } from '../src/types/shortcut.types';
import { appendElement } from './appendElement';
import type { FieldEvent } from './inputTranslator';
import { FIELD_PADDING, INITIAL_FIELD_STATE, translateFieldEvent } from './inputTranslator';
import { isHardwareCharacter, translateKeyDown } from './keyTranslator';

const PASTE_COMMAND_KEY = 'v';
const FIELD_ATTRIBUTES = {
  autocapitalize: 'none',
  autocomplete: 'off',
  autocorrect: 'off',
  spellcheck: 'false',
  writingsuggestions: 'false',
};

interface InputFieldHandlers {
  onInput: (input: TerminalInput) => void;
  onPaste: (text: string) => void;
  onCommandKey: (key: string) => void;
}

/** Creates the invisible field that receives keyboard input in place of xterm.js's own. */
export function createInputField({ onInput, onPaste, onCommandKey }: InputFieldHandlers) {
  const field = appendElement('textarea', 'input-field');
  let state = INITIAL_FIELD_STATE;

  function dispatchFieldEvent(event: FieldEvent): void {
    const translation = translateFieldEvent(state, event);
    state = translation.state;
    if (!state.isComposing && field.value !== state.value) {
      field.value = state.value;
    }
    if (translation.text !== '') {
      onInput({ text: translation.text });
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // A change of the field takes a frame of its own, which delays the echo to the next one.
    const isFieldUnused = FIELD_PADDING.startsWith(state.value) && !state.isComposing;
    if (isFieldUnused && isHardwareCharacter(event)) {
      event.preventDefault();
      onInput({ text: event.key });
      return;
    }
    const action = translateKeyDown(event);
    if (action?.type === 'key') {
      event.preventDefault();
      dispatchFieldEvent({ type: 'key' });
      onInput(action.keyPress);
    } else if (action && action.key !== PASTE_COMMAND_KEY) {
      event.preventDefault();
      onCommandKey(action.key);
    }
  }

  /** Sliding on the space bar moves the field's caret, but not the remote cursor. */
  function moveCaretToEnd(): void {
    const { length } = field.value;
    if (!state.isComposing && field.selectionEnd !== length) {
      field.setSelectionRange(length, length);
    }
  }

  /** With `none`, a hardware keyboard types and the on-screen keyboard stays hidden. */
  function focusField(inputMode: 'text' | 'none'): void {
    if (field.inputMode !== inputMode) {
      field.blur();
      field.inputMode = inputMode;
    }
    field.focus({ preventScroll: true });
  }

  for (const [name, value] of Object.entries(FIELD_ATTRIBUTES)) {
    field.setAttribute(name, value);
  }
  field.value = state.value;
  field.addEventListener('keydown', handleKeyDown);
  field.addEventListener('compositionstart', () =>
    dispatchFieldEvent({ type: 'compositionStart' }),
  );
  field.addEventListener('compositionend', () =>
    dispatchFieldEvent({ type: 'compositionEnd', value: field.value }),
  );
  field.addEventListener('input', (event) => {
    const inputType = event instanceof InputEvent ? event.inputType : undefined;
    dispatchFieldEvent({ type: 'input', value: field.value, inputType });
  });
  field.addEventListener('paste', (event) => {
    event.preventDefault();
    onPaste(event.clipboardData?.getData('text/plain') ?? '');
  });
  document.addEventListener('selectionchange', moveCaretToEnd);

  return { field, focusField, resetField: () => dispatchFieldEvent({ type: 'reset' }) };
}
