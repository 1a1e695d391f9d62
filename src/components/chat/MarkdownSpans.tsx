import { noop } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { TextSpan } from '../../services/chat/parseMarkdown';
import { fontFamilies, radius, spacing, textVariants } from '../../theme/tokens';

export const OpenLinkContext = createContext<(url: string) => void>(noop);

interface MarkdownSpansProps {
  spans: TextSpan[];
}

/** Formatted text. Place it inside an AppText. */
export function MarkdownSpans({ spans }: MarkdownSpansProps) {
  const colors = useColors();
  const openLink = use(OpenLinkContext);

  return spans.map(({ text, isBold, isItalic, isStrikethrough, isCode, url }, index) => (
    <Text
      key={index}
      {...(url !== undefined && { role: 'link', onPress: () => openLink(url) })}
      style={[
        isItalic && styles.italic,
        isBold && styles.bold,
        isStrikethrough && styles.struck,
        isCode && [styles.code, { backgroundColor: colors.surfaceRaised }],
        url !== undefined && [styles.link, { color: colors.primary }],
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.sans.semibold },
  italic: { fontFamily: fontFamilies.sansItalic },
  struck: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: {
    fontFamily: fontFamilies.mono.regular,
    fontSize: textVariants.footnote.fontSize,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
  },
});
