import { Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { CodeSegment, TokenKind } from '../../services/diff/diff.types';
import type { ColorName } from '../../theme/tokens';
import { RevealedText } from '../ui/RevealedText';

const COLORS_BY_TOKEN_KIND: Record<TokenKind, ColorName> = {
  keyword: 'violet',
  string: 'success',
  number: 'warning',
  comment: 'textSecondary',
  function: 'primary',
  type: 'cyan',
};

interface CodeSegmentsProps {
  segments: readonly CodeSegment[];
  /** The background of changed words, which keep the plain text colour for contrast. */
  changeColor?: string;
}

/** Highlighted code. Place it inside an AppText. */
export function CodeSegments({ segments, changeColor }: CodeSegmentsProps) {
  const colors = useColors();

  return segments.map(({ text, tokenKind, isChanged }, index) => {
    const style = isChanged
      ? { backgroundColor: changeColor }
      : tokenKind && { color: colors[COLORS_BY_TOKEN_KIND[tokenKind]] };
    const content = <RevealedText key={index} text={text} />;
    return style ? (
      <Text key={index} style={style}>
        {content}
      </Text>
    ) : (
      content
    );
  });
}
