import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Question } from '../../protocols/envelope/payloads';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import { Touchable } from '../ui/Touchable';

interface QuestionOptionProps {
  option: Question['options'][number];
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function QuestionOption({ option, role, isSelected, onPress }: QuestionOptionProps) {
  const colors = useColors();
  const shape = role === 'radio' ? 'circle' : 'square';

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress}>
      <CodeBox style={[styles.option, isSelected && { borderColor: colors.primary }]}>
        <Icon
          name={isSelected ? `check-${shape}` : shape}
          size={20}
          color={isSelected ? 'primary' : 'textTertiary'}
        />
        <View style={styles.texts}>
          <AppText weight="semibold">
            <RevealedText text={option.label} />
          </AppText>
          {option.description ? (
            <AppText variant="footnote" color="textSecondary">
              <RevealedText text={option.description} />
            </AppText>
          ) : null}
        </View>
      </CodeBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
