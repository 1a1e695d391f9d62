import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { OpenSession } from '../../types/session.types';
import type { IconName } from '../ui/Icon';

export interface MenuTile {
  label: string;
  icon: IconName;
  badge?: string;
  onPress: () => void;
}

export interface MenuTileOptions {
  session: OpenSession;
  onPaste: () => void;
  onCompose: () => void;
  onSelectText: () => void;
  onChooseTheme: () => void;
}

/** Returns the tiles of the terminal menu, in reading order. */
export function useMenuTiles({
  onPaste,
  onCompose,
  onSelectText,
  onChooseTheme,
}: MenuTileOptions): MenuTile[] {
  const { t } = useTranslation(['terminal', 'search', 'themes']);
  const { searchService } = useAppRuntime();
  return [
    { label: t('search:title'), icon: 'search', onPress: searchService.openSearch },
    { label: t('menu.paste'), icon: 'clipboard', onPress: onPaste },
    { label: t('composer.title'), icon: 'edit-3', onPress: onCompose },
    { label: t('menu.selectText'), icon: 'copy', onPress: onSelectText },
    { label: t('themes:theme'), icon: 'droplet', onPress: onChooseTheme },
  ];
}
