import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { formatByteSize } from '../../i18n/formatters';
import { toCodeLines } from '../../services/diff/codeLines';
import { getLanguage } from '../../services/diff/highlightSyntax';
import type { FilePreview } from '../../services/files/readFilePreview';
import { getBaseName } from '../../services/files/remotePath';
import { CodeLineRow } from '../diff/CodeLineRow';
import { CodePanelRow } from '../diff/CodePanelRow';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface FilePreviewViewProps {
  path: string;
  preview: FilePreview;
  onDownload: () => void;
}

interface TextPreviewProps {
  path: string;
  text: string;
}

export function FilePreviewView({ path, preview, onDownload }: FilePreviewViewProps) {
  const { t, i18n } = useTranslation('files');
  const [isImageInvalid, setIsImageInvalid] = useState(false);
  const size = formatByteSize(i18n, preview.sizeBytes);

  if (preview.kind === 'text') {
    return <TextPreview path={path} text={preview.text} />;
  }
  if (preview.kind === 'image' && !isImageInvalid) {
    return (
      <Screen>
        <CodeBox style={styles.fill}>
          <Image
            source={preview.uri}
            accessibilityLabel={getBaseName(path)}
            contentFit="scale-down"
            cachePolicy="none"
            onError={() => setIsImageInvalid(true)}
            style={styles.fill}
          />
        </CodeBox>
        <AppText variant="caption" color="textTertiary" align="center">
          {size}
        </AppText>
      </Screen>
    );
  }
  return (
    <Screen>
      {preview.kind === 'empty' ? (
        <EmptyState icon="file" title={t('viewer.empty')} />
      ) : (
        <EmptyState
          icon="file"
          title={t(preview.kind === 'tooLarge' ? 'viewer.tooLarge' : 'viewer.binary')}
          message={t('viewer.downloadHint', { size })}
          action={{ icon: 'download', label: t('download.action'), onPress: onDownload }}
        />
      )}
    </Screen>
  );
}

function TextPreview({ path, text }: TextPreviewProps) {
  const lines = useMemo(() => toCodeLines(text), [text]);

  return (
    <FlashList
      data={lines}
      contentContainerStyle={useContentStyle()}
      renderItem={({ item: line, index }) => (
        <CodePanelRow isFirst={index === 0} isLast={index === lines.length - 1}>
          <CodeLineRow line={line} maxLineNumber={lines.length} language={getLanguage(path)} />
        </CodePanelRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
