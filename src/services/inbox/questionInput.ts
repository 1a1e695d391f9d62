import { compact, xor } from 'es-toolkit';
import type { Question } from '../../protocols/envelope/payloads';

/** What the user has entered for one question. */
export interface QuestionInput {
  selectedLabels: string[];
  typedText: string;
}

export const EMPTY_QUESTION_INPUT: QuestionInput = { selectedLabels: [], typedText: '' };

export function selectOption(
  question: Question,
  input: QuestionInput,
  label: string,
): QuestionInput {
  return question.allowsMultiple
    ? { ...input, selectedLabels: xor(input.selectedLabels, [label]) }
    : { selectedLabels: [label], typedText: '' };
}

/** Text replaces the option of a single-choice question, and adds to those of any other. */
export function setTypedText(
  question: Question,
  input: QuestionInput,
  typedText: string,
): QuestionInput {
  return { selectedLabels: question.allowsMultiple ? input.selectedLabels : [], typedText };
}

export function getSelection({ selectedLabels, typedText }: QuestionInput): string[] {
  return compact([...selectedLabels, typedText.trim()]);
}
