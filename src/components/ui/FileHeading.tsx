import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import { revealHiddenCharacters } from '../../utils/hiddenCharacters';
import { IconTile } from './IconTile';
import { SheetTitle } from './SheetTitle';

interface FileHeadingProps {
  name: string;
  subtitle: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** The title of a sheet about one file. */
export function FileHeading({ name, subtitle, tone = 'primary', trailing }: FileHeadingProps) {
  return (
    <View style={styles.row}>
      <IconTile icon="file" tone={tone} size={44} />
      <View style={styles.title}>
        <SheetTitle title={revealHiddenCharacters(name)} subtitle={subtitle} trailing={trailing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
