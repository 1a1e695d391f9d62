import { Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { getTintedFill } from '../../theme/tokens';
import { MARKER_PATTERN, revealHiddenCharacters } from '../../utils/hiddenCharacters';

interface RevealedTextProps {
  text: string;
}

/** Text from a computer, with its invisible characters marked. Place it inside an AppText. */
export function RevealedText({ text }: RevealedTextProps) {
  const { warning } = useColors();

  return revealHiddenCharacters(text)
    .split(MARKER_PATTERN)
    .map((part, index) =>
      MARKER_PATTERN.test(part) ? (
        <Text key={index} style={{ color: warning, backgroundColor: getTintedFill(warning) }}>
          {part}
        </Text>
      ) : (
        part
      ),
    );
}
