import { takeWhile } from 'es-toolkit';
import type { Question } from '../../../protocols/envelope/payloads';
import type { DialogContent } from '../../../types/chat.types';
import type { AgentProfile } from './agentProfile.types';
import { findLastMatchIndex, removeFrame } from './screenText';

const OPTION_PATTERN = /^([ ❯›●]*)\d\. +(.*)/;
const FIRST_OPTION_PATTERN = /^[ ❯›●]*(?:1\. |Allow once )/gm;
/** These options open a text field, and follow those that answer the question. */
const TEXT_OPTION_PATTERN =
  /^(?:Type something|Type your own|Chat about this|None of the above|Enter a custom)/;
const CHECKBOX_PATTERN = /^\[.\] /;

/** A description follows its label in a second column, or on lines that are indented further. */
function parseOptions(lines: string[]): Question['options'] {
  const options = lines.flatMap((line, index) => {
    const [, prefix = '', text] = OPTION_PATTERN.exec(line) ?? [];
    if (text === undefined) {
      return [];
    }
    const [label = '', ...columns] = text.split(/ {2,}/);
    const nextLines = takeWhile(
      lines.slice(index + 1),
      (nextLine) => nextLine.search(/\S/) > prefix.length,
    );
    const description = [...columns, ...nextLines].map((part) => part.trim()).join(' ');
    return [{ label, description: description || undefined }];
  });
  return takeWhile(options, ({ label }) => !TEXT_OPTION_PATTERN.test(label));
}

/** `dialogArea` is the part of the screen from the dialog's first line onwards. */
export function parseDialog(profile: AgentProfile, dialogArea: string): DialogContent {
  const text = removeFrame(dialogArea.split('\n'))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
  const optionsIndex = findLastMatchIndex(text, FIRST_OPTION_PATTERN);
  const request = text.slice(0, optionsIndex).trim();
  if (profile.approvalPattern.test(text.trimStart())) {
    return {
      type: 'approval',
      text: request,
      isTruncated: profile.truncationPattern.test(dialogArea),
    };
  }
  const header = profile.questionHeaderPattern.exec(text.trimStart())?.[0];
  const options = parseOptions(text.slice(optionsIndex).split('\n'));
  // Checkboxes take several key presses, which one guard cannot cover.
  if (header === undefined || !options[0] || CHECKBOX_PATTERN.test(options[0].label)) {
    return { type: 'other', text };
  }
  const questionText = request
    .slice(header.length)
    .trim()
    .replace(/ *\n */g, ' ');
  return { type: 'question', question: { text: questionText, options, allowsMultiple: false } };
}
