import { bytesToHex } from '@noble/ciphers/utils.js';
import type { StateUpdate } from '../../../src/protocols/mosh/messages';
import { decodeDiffEntries, DIFF_FIELD } from '../../../src/protocols/mosh/messages';
import { decodeUtf8 } from '../../../src/utils/encoding';

/** mosh-server's rules for receiving input states. It throws where mosh-server would abort. */
export function createInputReceiver() {
  const states = new Map([[0, { diffHex: '', typedText: '' }]]);
  let latestNumber = 0;

  /** Returns whether `update` became the latest state. */
  function receiveUpdate({ oldNumber, newNumber, throwawayNumber, diff }: StateUpdate): boolean {
    const baseState = states.get(oldNumber);
    if (!baseState || states.has(newNumber)) {
      return false;
    }
    const diffHex = baseState.diffHex + bytesToHex(diff);
    const isLatest = newNumber > latestNumber;
    if (isLatest && !diffHex.startsWith(states.get(latestNumber)!.diffHex)) {
      throw new Error(`newNumber ${newNumber} does not extend latestNumber ${latestNumber}`);
    }
    if (throwawayNumber > oldNumber) {
      throw new Error(`throwawayNumber ${throwawayNumber} exceeds oldNumber ${oldNumber}`);
    }
    for (const stateNumber of states.keys()) {
      if (stateNumber < throwawayNumber) {
        states.delete(stateNumber);
      }
    }
    const keystrokes = decodeDiffEntries(diff, DIFF_FIELD.data).map(({ getBytes }) =>
      decodeUtf8(getBytes(DIFF_FIELD.dataBytes)),
    );
    states.set(newNumber, { diffHex, typedText: baseState.typedText + keystrokes.join('') });
    latestNumber = Math.max(latestNumber, newNumber);
    return isLatest;
  }

  return {
    receiveUpdate,
    getLatestNumber: () => latestNumber,
    getTypedText: () => states.get(latestNumber)!.typedText,
    getStateCount: () => states.size,
  };
}
