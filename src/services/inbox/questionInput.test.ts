import { EMPTY_QUESTION_INPUT, getSelection, selectOption, setTypedText } from './questionInput';

const singleChoice = { text: 'Which store?', options: [{ label: 'Redis' }], allowsMultiple: false };
const multipleChoice = { ...singleChoice, allowsMultiple: true };

it.each([
  ['replaces the option of a single-choice question', singleChoice, ['SQLite']],
  ['adds to the options of a multiple-choice question', multipleChoice, ['Redis', 'SQLite']],
])('typed text %s', (_title, question, expectedSelection) => {
  const input = selectOption(question, EMPTY_QUESTION_INPUT, 'Redis');

  expect(getSelection(setTypedText(question, input, ' SQLite '))).toEqual(expectedSelection);
});

it('replaces the typed text of a single-choice question with an option', () => {
  const input = setTypedText(singleChoice, EMPTY_QUESTION_INPUT, 'SQLite');

  expect(getSelection(selectOption(singleChoice, input, 'Redis'))).toEqual(['Redis']);
});

it('deselects an option of a multiple-choice question that is selected again', () => {
  const input = selectOption(multipleChoice, EMPTY_QUESTION_INPUT, 'Redis');

  expect(getSelection(selectOption(multipleChoice, input, 'Redis'))).toEqual([]);
});

it('has no selection for blank text', () => {
  expect(getSelection(setTypedText(singleChoice, EMPTY_QUESTION_INPUT, ' \n'))).toEqual([]);
});
