import type { Change } from 'diff';
import { diffWordsWithSpace } from 'diff';
import { sumBy } from 'es-toolkit';
import type { CodeLine, CodeSegment } from './diff.types';
import { highlightSyntax } from './highlightSyntax';

/** Both the grammars and the word diff take superlinear time on some inputs. */
const MAX_HIGHLIGHTED_LENGTH = 500;
const MAX_WORD_EDIT_COUNT = 40;
/** Below this fraction of unchanged text the line counts as rewritten, and no word is marked. */
const MIN_UNCHANGED_FRACTION = 0.4;

/** Returns consecutive parts of `text`, or none if no words should be marked. */
function compareWords({ text, counterpartText }: CodeLine): Change[] {
  if (counterpartText === undefined || counterpartText.length > MAX_HIGHLIGHTED_LENGTH) {
    return [];
  }
  const changes = diffWordsWithSpace(counterpartText, text, { maxEditLength: MAX_WORD_EDIT_COUNT });
  const parts = changes?.filter((change) => !change.removed) ?? [];
  const unchangedLength = sumBy(parts, (part) => (part.added ? 0 : part.value.trim().length));
  const lineLength = Math.max(text.trim().length, counterpartText.trim().length);
  return unchangedLength >= lineLength * MIN_UNCHANGED_FRACTION ? parts : [];
}

function sliceSegments(
  segments: CodeSegment[],
  startOffset: number,
  endOffset: number,
): CodeSegment[] {
  let offset = 0;
  return segments.flatMap((segment) => {
    const text = segment.text.slice(
      Math.max(startOffset - offset, 0),
      Math.max(endOffset - offset, 0),
    );
    offset += segment.text.length;
    return text === '' ? [] : [{ ...segment, text }];
  });
}

/**
 * Highlights the syntax and the changed words of one line, without reading any other, so a list
 * calls it only for visible rows. A comment or string that began on an earlier line is not seen.
 */
export function highlightLine(line: CodeLine, language?: string): CodeSegment[] {
  if (line.kind === 'note') {
    return [{ text: line.text, tokenKind: 'comment' }];
  }
  if (line.text.length > MAX_HIGHLIGHTED_LENGTH) {
    return [{ text: line.text }];
  }
  const segments = highlightSyntax(line.text, language);
  const parts = compareWords(line);
  if (parts.length === 0) {
    return segments;
  }
  let offset = 0;
  return parts.flatMap(({ value, added: isChanged }) => {
    const partSegments = sliceSegments(segments, offset, offset + value.length);
    offset += value.length;
    return partSegments.map((segment) => ({ ...segment, isChanged }));
  });
}
