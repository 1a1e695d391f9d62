import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface WaitingLabelProps {
  text: string;
}

/** The first line of a card that needs an answer. */
export function WaitingLabel({ text }: WaitingLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name="help-circle" size={16} color="warning" />
      <AppText variant="footnote" weight="semibold" color="warning" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
