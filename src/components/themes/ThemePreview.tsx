import { StyleSheet, Text, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import type { ThemeColors } from '../../types/theme.types';

const LINE_HEIGHT_RATIO = 1.55;
const PALETTE_INDEXES = { red: 1, green: 2, yellow: 3, blue: 4, magenta: 5, cyan: 6, gray: 8 };

type SampleSpan = readonly [text: string, color?: keyof typeof PALETTE_INDEXES];

/** Terminal output, which is the same in every language. */
const SAMPLE_LINES: readonly (readonly SampleSpan[])[] = [
  [['~/api', 'blue'], [' '], ['main', 'magenta']],
  [['$ npm test']],
  [['✓ 14 passed', 'green']],
  [['1 failed', 'red'], [', '], ['2 skipped', 'yellow'], [' (1.8s)', 'gray']],
  [['$ vim '], ['src/limit.ts', 'cyan']],
];

interface ThemePreviewProps {
  colors: ThemeColors;
  fontFamily: string;
  fontSize?: number;
  /** Shows only the first lines, above a bar of the palette's hues. */
  thumbnailLineCount?: number;
}

/** Sample output in a theme's colours. */
export function ThemePreview({
  colors: { background, foreground, cursor, palette },
  fontFamily,
  fontSize = 11,
  thumbnailLineCount,
}: ThemePreviewProps) {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const textStyle = { color: foreground, fontFamily, fontSize, lineHeight };

  return (
    <View
      aria-hidden
      testID="theme-preview"
      style={[styles.preview, { backgroundColor: background }]}
    >
      {SAMPLE_LINES.slice(0, thumbnailLineCount).map((spans, lineIndex) => (
        <Text key={lineIndex} allowFontScaling={false} numberOfLines={1} style={textStyle}>
          {spans.map(([text, color]) => (
            <Text key={text} style={color && { color: palette[PALETTE_INDEXES[color]] }}>
              {text}
            </Text>
          ))}
          {spans === SAMPLE_LINES.at(-1) && <Text style={{ backgroundColor: cursor }}>&nbsp;</Text>}
        </Text>
      ))}
      {thumbnailLineCount !== undefined && (
        <View style={styles.hues}>
          {palette.slice(PALETTE_INDEXES.red, PALETTE_INDEXES.cyan + 1).map((color, index) => (
            <View key={index} style={[styles.hue, { backgroundColor: color }]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, padding: spacing.md },
  hues: { flexDirection: 'row', gap: spacing.xs, marginTop: 10 },
  hue: { flex: 1, height: 8, borderRadius: radius.pill },
});
