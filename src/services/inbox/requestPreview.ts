import type { EventContent } from '../../protocols/envelope/payloads';
import { revealHiddenCharacters } from '../../utils/hiddenCharacters';

const MAX_PREVIEW_LENGTH = 160;
const MAX_PREVIEW_LINE_COUNT = 4;

/** Returns as much of `text` as a card shows. It is cut here, so that no layout can hide a part. */
export function getPreview(text: string): { text: string; isComplete: boolean } {
  const prefix = text
    .slice(0, MAX_PREVIEW_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .split('\n', MAX_PREVIEW_LINE_COUNT)
    .join('\n');
  const isComplete = prefix === text;
  return {
    text: revealHiddenCharacters(isComplete ? prefix : `${prefix.trimEnd()} …`),
    isComplete,
  };
}

/** Whether the request must be opened before it can be approved. */
export function requiresReview(content: EventContent): boolean {
  return content.type === 'edit' || !getPreview(content.text).isComplete;
}
