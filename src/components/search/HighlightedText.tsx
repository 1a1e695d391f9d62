import { Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { splitAtMatches } from '../../services/search/searchText';
import { applyOpacity } from '../../theme/tokens';

/** More text than this before the first match would push the match out of its line. */
const MAX_LEADING_CHARACTER_COUNT = 22;
/** A higher opacity takes a match on the selected row below a contrast of 4.5:1. */
const MATCH_FILL_OPACITY = 0.09;

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
}

function truncateStart(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_LEADING_CHARACTER_COUNT
    ? `…${characters.slice(-MAX_LEADING_CHARACTER_COUNT / 2).join('')}`
    : text;
}

/** The content of a single-line Text element, with the matches of `terms` marked. */
export function HighlightedText({ text, terms }: HighlightedTextProps) {
  const { primary } = useColors();
  const backgroundColor = applyOpacity(primary, MATCH_FILL_OPACITY);
  const segments = splitAtMatches(text, terms);

  return segments.map((segment, index) => {
    if (!segment.isMatch) {
      return index === 0 && segments.length > 1 ? truncateStart(segment.text) : segment.text;
    }
    return (
      <Text key={index} style={{ color: primary, backgroundColor }}>
        {segment.text}
      </Text>
    );
  });
}
