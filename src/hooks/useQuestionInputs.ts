import { createContext, use, useState } from 'react';
import type { QuestionInput } from '../services/inbox/questionInput';

export type InputsByIndex = Record<number, QuestionInput>;

/** Keeps each item's inputs while its form is unmounted, as in another agent's tab. */
export const QuestionDraftsContext = createContext<Map<string, InputsByIndex> | undefined>(
  undefined,
);

/** Holds the inputs of a question form. With `itemId`, they are also kept in the context. */
export function useQuestionInputs(itemId?: string) {
  const draftsByItemId = use(QuestionDraftsContext);
  const draft = itemId === undefined ? undefined : draftsByItemId?.get(itemId);
  const [inputsByIndex, setInputsByIndex] = useState(draft ?? {});

  function setInput(index: number, input: QuestionInput): void {
    const newInputs = { ...inputsByIndex, [index]: input };
    setInputsByIndex(newInputs);
    if (itemId !== undefined) {
      draftsByItemId?.set(itemId, newInputs);
    }
  }

  return { inputsByIndex, setInput };
}
