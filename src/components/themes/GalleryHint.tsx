import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface GalleryHintProps {
  text: string;
}

export function GalleryHint({ text }: GalleryHintProps) {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.sm },
});
