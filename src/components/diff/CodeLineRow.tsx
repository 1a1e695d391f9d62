import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { CodeLine } from '../../services/diff/diff.types';
import { highlightLine } from '../../services/diff/highlightLine';
import type { Tone } from '../../theme/tokens';
import { applyOpacity, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CodeSegments } from './CodeSegments';

const NO_BREAK_SPACE = '\u00a0';
const LINE_OPACITY = 0.11;
const WORD_OPACITY = 0.28;

const CHANGE_MARKS: Partial<Record<CodeLine['kind'], { sign: string; tone: Tone }>> = {
  added: { sign: '+', tone: 'success' },
  removed: { sign: '-', tone: 'danger' },
};

interface CodeLineRowProps {
  line: CodeLine;
  /** Sets the width of the line number column, which is omitted without it. */
  maxLineNumber?: number;
  language?: string;
}

/** One line of a diff or a file. A long line wraps, so nothing is hidden off screen. */
export function CodeLineRow({ line, maxLineNumber, language }: CodeLineRowProps) {
  const colors = useColors();
  const segments = useMemo(() => highlightLine(line, language), [line, language]);
  const mark = CHANGE_MARKS[line.kind];
  const getTint = (opacity: number) => mark && applyOpacity(colors[mark.tone], opacity);

  return (
    <View accessible style={[styles.row, { backgroundColor: getTint(LINE_OPACITY) }]}>
      {maxLineNumber !== undefined && (
        <AppText isMono variant="caption" color="textSecondary">
          {String(line.lineNumber ?? '').padStart(String(maxLineNumber).length, NO_BREAK_SPACE)}
        </AppText>
      )}
      <AppText isMono variant="caption" color={mark?.tone}>
        {mark?.sign ?? NO_BREAK_SPACE}
      </AppText>
      <AppText isMono variant="caption" style={styles.code}>
        <CodeSegments segments={segments} changeColor={getTint(WORD_OPACITY)} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7, paddingHorizontal: spacing.md, paddingVertical: 2 },
  code: { flex: 1, minWidth: 0 },
});
