import { encodeScreenDiff } from '../../../test/support/mosh/createFakeMoshServer';
import type { StateUpdate } from './messages';
import { createScreenStates } from './screenStates';

function buildUpdate(oldNumber: number, newNumber: number, output: string): StateUpdate {
  return { oldNumber, newNumber, throwawayNumber: 0, diff: encodeScreenDiff(output) };
}

function getFirstLine(updates: StateUpdate[], isResuming = false) {
  const states = createScreenStates({ isResuming });
  updates.forEach(states.applyUpdate);
  const firstRow = states.getLatestScreen()?.rows[0];
  return firstRow?.map(({ text }) => text).join('');
}

it('applies a diff to the state that it names, not to the latest', () => {
  const updates = [buildUpdate(0, 1, 'a'), buildUpdate(1, 2, 'b'), buildUpdate(1, 3, 'bc')];

  expect(getFirstLine(updates)).toBe('abc');
});

it('keeps showing the highest state when an earlier one arrives late', () => {
  expect(getFirstLine([buildUpdate(0, 2, 'ab'), buildUpdate(0, 1, 'a')])).toBe('ab');
});

it('ignores a diff whose base was lost', () => {
  expect(getFirstLine([buildUpdate(0, 1, 'a'), buildUpdate(2, 3, 'c')])).toBe('a');
});

it('discards the states below the throwaway number', () => {
  const discardingUpdate = { ...buildUpdate(1, 2, 'b'), throwawayNumber: 1 };

  expect(getFirstLine([buildUpdate(0, 1, 'a'), discardingUpdate, buildUpdate(0, 3, 'x')])).toBe(
    'ab',
  );
});

it('does not assume a blank state 0 when resuming', () => {
  expect(getFirstLine([buildUpdate(0, 1, 'a')], true)).toBeUndefined();
});

it('adopts a diff that resizes when resuming', () => {
  const diff = encodeScreenDiff('whole', { columns: 10, rows: 2 });

  expect(getFirstLine([{ ...buildUpdate(40, 41, ''), diff }], true)).toBe('whole');
});
