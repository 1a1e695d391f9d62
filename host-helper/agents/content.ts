import * as z from 'zod';
import type { Answer, EventContent } from '../../src/protocols/envelope/payloads';
import { questionSchema } from '../../src/protocols/envelope/payloads';

const commandInputSchema = z.object({ command: z.string(), description: z.string().nullish() });

/** The question format of all four agents; only the name of the multiple-choice flag differs. */
export const agentQuestionSchema = z.object({
  question: z.string(),
  header: z.string().optional(),
  options: questionSchema.shape.options.nullish(),
  multiSelect: z.boolean().optional(),
  multiple: z.boolean().optional(),
});
export const agentQuestionListSchema = z.array(agentQuestionSchema);

export function buildToolContent(toolName: string, toolInput: object): EventContent {
  return { type: 'tool', toolName, text: JSON.stringify(toolInput, null, 2) };
}

/** Falls back to the whole `toolInput` if it has no command. */
export function buildCommandContent(toolName: string, toolInput: object): EventContent {
  const { data } = commandInputSchema.safeParse(toolInput);
  return data
    ? { type: 'command', text: data.command, description: data.description ?? undefined }
    : buildToolContent(toolName, toolInput);
}

export function buildQuestionContent(agentQuestions: unknown): EventContent {
  const questions = agentQuestionListSchema.parse(agentQuestions).map((agentQuestion) => ({
    header: agentQuestion.header,
    text: agentQuestion.question,
    options: agentQuestion.options ?? [],
    allowsMultiple: agentQuestion.multiSelect ?? agentQuestion.multiple ?? false,
  }));
  return { type: 'question', text: questions.map(({ text }) => text).join('\n'), questions };
}

export function getReplyText(answer: Answer): string | undefined {
  return 'text' in answer ? answer.text : undefined;
}

export function getSelection(answer: Answer, questionIndex: number): string[] {
  return 'selections' in answer
    ? (answer.selections[questionIndex] ?? [])
    : [getReplyText(answer) ?? ''];
}
