import { delay, mapValues } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { TerminalInput } from '../../types/shortcut.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';
import type { SessionService } from '../sessions/sessionService.types';
import { encodeInput } from './keyEncoding';
import type { ModifierName, Modifiers } from './modifiers';
import { applyModifiers, getTappedState, hasActiveModifier, NO_MODIFIERS } from './modifiers';
import { encodePaste } from './pasteEncoding';
import type { TerminalService } from './terminal.service';

export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Gemini CLI takes an Enter that follows a paste at once for part of the paste. */
export const SUBMIT_DELAY_MS = 500;

export interface TerminalInputService {
  getModifiers: () => Modifiers;
  /** One tap applies the modifier to the next key, and a double tap locks it. */
  tapModifier: (name: ModifierName) => void;
  clearModifiers: () => void;
  /** Sends what a keyboard typed into the page. */
  sendTypedInput: (sessionId: string, input: TerminalInput) => void;
  /** Sends keys from the app's own controls. */
  sendKeys: (sessionId: string, inputs: readonly TerminalInput[]) => void;
  /** Whether the remote program would run the lines of `text` as soon as they are pasted. */
  needsPasteConfirmation: (sessionId: string, text: string) => boolean;
  /** Throws an AppError with the code `sessionNotLive` or `pasteTooLarge`. */
  pasteText: (sessionId: string, text: string) => void;
  /** Pastes `text`, then presses Enter. Rejects as `pasteText` throws. */
  submitText: (sessionId: string, text: string) => Promise<void>;
  /** The composer's unsent text, kept in memory only. */
  getDraft: (sessionId: string) => string;
  setDraft: (sessionId: string, text: string) => void;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createTerminalInputService(
  sessionService: SessionService,
  terminalService: TerminalService,
): TerminalInputService {
  const events = createNanoEvents<{ change: () => void }>();
  const lastTapTimesMs = { ctrl: 0, alt: 0 };
  const draftsBySessionId = new Map<string, string>();
  let modifiers = NO_MODIFIERS;

  function setModifiers(newModifiers: Modifiers): void {
    modifiers = newModifiers;
    events.emit('change');
  }

  function isBracketedPasteMode(sessionId: string): boolean {
    return terminalService.findModes(sessionId)?.isBracketedPasteMode() ?? false;
  }

  function encodeInputs(sessionId: string, inputs: readonly TerminalInput[]): string {
    const isApplicationCursorMode = terminalService.findModes(sessionId)?.isApplicationCursorMode();
    return inputs.map((input) => encodeInput(input, isApplicationCursorMode)).join('');
  }

  /** The page's input field does not contain `text`, so the page has to reset it. */
  function writeExternalInput(sessionId: string, text: string): void {
    sessionService.writeInput(sessionId, encodeUtf8(text));
    terminalService.postToPage({ type: 'command', command: 'returnToCursor' });
  }

  function sendKeys(sessionId: string, inputs: readonly TerminalInput[]): void {
    const isModified = hasActiveModifier(modifiers);
    const modifiedInputs = isModified ? applyModifiers(inputs, modifiers) : inputs;
    writeExternalInput(sessionId, encodeInputs(sessionId, modifiedInputs));
    if (isModified) {
      setModifiers(mapValues(modifiers, (state) => (state === 'once' ? 'off' : state)));
    }
  }

  function requireLiveSession(sessionId: string): void {
    const { state = 'closed' } =
      sessionService.getState().sessions.find(({ id }) => id === sessionId) ?? {};
    if (state !== 'live') {
      throw new AppError('sessionNotLive', `session state is ${state}, expected live`);
    }
  }

  function pasteText(sessionId: string, text: string): void {
    requireLiveSession(sessionId);
    writeExternalInput(sessionId, encodePaste(text, isBracketedPasteMode(sessionId)));
  }

  return {
    getModifiers: () => modifiers,
    tapModifier(name) {
      const isDoubleTap = Date.now() - lastTapTimesMs[name] < DOUBLE_TAP_INTERVAL_MS;
      lastTapTimesMs[name] = Date.now();
      setModifiers({ ...modifiers, [name]: getTappedState(modifiers[name], isDoubleTap) });
    },
    clearModifiers: () => setModifiers(NO_MODIFIERS),
    sendTypedInput(sessionId, input) {
      if (hasActiveModifier(modifiers)) {
        sendKeys(sessionId, [input]);
      } else {
        sessionService.writeInput(sessionId, encodeUtf8(encodeInputs(sessionId, [input])));
      }
    },
    sendKeys,
    needsPasteConfirmation: (sessionId, text) =>
      /[\r\n]/.test(text) && !isBracketedPasteMode(sessionId),
    pasteText,
    async submitText(sessionId, text) {
      pasteText(sessionId, text);
      await delay(SUBMIT_DELAY_MS);
      requireLiveSession(sessionId);
      writeExternalInput(sessionId, '\r');
    },
    getDraft: (sessionId) => draftsBySessionId.get(sessionId) ?? '',
    setDraft: (sessionId, text) => draftsBySessionId.set(sessionId, text),
    onChange: (listener) => events.on('change', listener),
  };
}
