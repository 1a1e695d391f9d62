import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePrefetchChanges } from '../../hooks/useRepositoryChanges';
import { pickSessionTarget } from '../../services/sessions/sessionTarget';
import type { OpenSession } from '../../types/session.types';
import type { MenuTileProps } from './MenuTile';

export interface MenuTileOptions {
  session: OpenSession;
  onDownload: () => void;
  onPasteImage: () => void;
  onPasteFile: () => void;
  onPaste: () => void;
  onCompose: () => void;
  onSelectText: () => void;
  onChooseTheme: () => void;
}

/** Returns the tiles of the terminal menu, in reading order. */
export function useMenuTiles({
  session,
  onDownload,
  onPasteImage,
  onPasteFile,
  onPaste,
  onCompose,
  onSelectText,
  onChooseTheme,
}: MenuTileOptions): MenuTileProps[] {
  const { t } = useTranslation(['terminal', 'chat', 'search', 'themes', 'files', 'preview', 'pro']);
  const { searchService } = useAppRuntime();
  const navigation = useAppNavigation();
  const target = pickSessionTarget(session);
  const prefetchChanges = usePrefetchChanges(target);
  return [
    {
      label: t('chat:title'),
      icon: 'message-square',
      onPress: () => navigation.navigate('Chat', { target }),
    },
    {
      label: t('files:changes.title'),
      icon: 'git-branch',
      onPressIn: prefetchChanges,
      onPress: () => navigation.navigate('Changes', { target }),
    },
    {
      label: t('preview:title'),
      icon: 'monitor',
      badge: t('pro:badge'),
      onPress: () => navigation.navigate('Preview', { hostId: session.hostId }),
    },
    { label: t('search:title'), icon: 'search', onPress: searchService.openSearch },
    { label: t('files:download.action'), icon: 'download', onPress: onDownload },
    { label: t('files:attachment.pasteImage'), icon: 'image', onPress: onPasteImage },
    { label: t('files:attachment.pasteFile'), icon: 'paperclip', onPress: onPasteFile },
    { label: t('menu.selectText'), icon: 'copy', onPress: onSelectText },
    { label: t('themes:theme'), icon: 'droplet', onPress: onChooseTheme },
    { label: t('menu.paste'), icon: 'clipboard', onPress: onPaste },
    { label: t('composer.title'), icon: 'edit-3', onPress: onCompose },
    { label: t('keyBar.label'), icon: 'command', onPress: () => navigation.navigate('Shortcuts') },
  ];
}
