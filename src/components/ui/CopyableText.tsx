import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { CodeBox } from './CodeBox';
import { IconButton } from './IconButton';

interface CopyableTextProps {
  text: string;
  numberOfLines?: number;
}

export function CopyableText({ text, numberOfLines }: CopyableTextProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <CodeBox style={styles.box}>
      <AppText
        isMono
        selectable
        variant="footnote"
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
      <IconButton
        icon="copy"
        size={17}
        color="primary"
        label={t('copy')}
        onPress={() => copyText(text)}
      />
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-start', padding: 0 },
  text: { flex: 1, minWidth: 0, marginVertical: 13, marginLeft: spacing.md },
});
