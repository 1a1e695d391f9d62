import { act, renderHook } from '@testing-library/react-native';
import { QuestionDraftsContext, useQuestionInputs } from './useQuestionInputs';

const TYPED_INPUT = { selectedLabels: [], typedText: 'MariaDB' };

function renderInputs(draftsByItemId, itemId) {
  const wrapper = ({ children }) => (
    <QuestionDraftsContext value={draftsByItemId}>{children}</QuestionDraftsContext>
  );
  return renderHook(() => useQuestionInputs(itemId), { wrapper });
}

it.each([
  ['restores the input in a new form of the same item', 'first', { 0: TYPED_INPUT }],
  ['starts the form of another item empty', 'second', {}],
])('%s', async (_title, itemId, expectedInputs) => {
  const draftsByItemId = new Map();
  const firstForm = await renderInputs(draftsByItemId, 'first');
  await act(() => firstForm.result.current.setInput(0, TYPED_INPUT));

  const { result } = await renderInputs(draftsByItemId, itemId);

  expect(result.current.inputsByIndex).toEqual(expectedInputs);
});
