import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { highlightSyntax } from '../../services/diff/highlightSyntax';
import { spacing } from '../../theme/tokens';
import { CodeSegments } from '../diff/CodeSegments';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { IconButton } from '../ui/IconButton';

interface CodeBlockProps {
  text: string;
  language?: string;
}

export function CodeBlock({ text, language }: CodeBlockProps) {
  const { t } = useTranslation('chat');
  const copyText = useCopyText();
  const segments = useMemo(() => highlightSyntax(text, language), [text, language]);

  return (
    <CodeBox style={styles.box}>
      <View style={styles.header}>
        <AppText
          isMono
          variant="caption"
          color="textTertiary"
          numberOfLines={1}
          style={styles.language}
        >
          {language}
        </AppText>
        <IconButton
          icon="copy"
          size={16}
          color="textTertiary"
          label={t('copyCode')}
          onPress={() => copyText(text)}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.code}>
        <AppText isMono selectable variant="footnote">
          <CodeSegments segments={segments} />
        </AppText>
      </ScrollView>
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    paddingLeft: spacing.md,
  },
  language: { flex: 1 },
  code: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
