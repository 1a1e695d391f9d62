import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatByteSize } from '../../i18n/formatters';
import { getImageMimeType } from '../../services/files/readFilePreview';
import type { DirectoryEntry } from '../../services/files/remoteFiles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import type { TouchableProps } from '../ui/Touchable';
import { Touchable } from '../ui/Touchable';

interface DirectoryEntryRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  entry: DirectoryEntry;
  icon?: IconName;
  leading?: ReactNode;
}

function getEntryIcon({ kind, name }: DirectoryEntry): IconName {
  if (kind === 'directory') {
    return 'folder';
  }
  return getImageMimeType(name) === undefined ? 'file' : 'image';
}

export function DirectoryEntryRow({
  entry,
  icon = getEntryIcon(entry),
  leading,
  ...touchableProps
}: DirectoryEntryRowProps) {
  const { i18n } = useTranslation();
  const { kind, name, sizeBytes } = entry;

  return (
    <Touchable style={styles.row} {...touchableProps}>
      {leading}
      <Icon name={icon} color={kind === 'directory' ? 'primary' : 'textTertiary'} />
      <AppText
        isMono
        variant="footnote"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        <RevealedText text={name} />
      </AppText>
      {kind === 'file' && sizeBytes !== undefined && (
        <AppText
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatByteSize(i18n, sizeBytes)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
  },
  name: { flex: 1 },
});
