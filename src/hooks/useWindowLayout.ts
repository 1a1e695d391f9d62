import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../theme/tokens';
import { useBreakpoint } from './useBreakpoint';
import { useSettingsStore } from './useSettingsStore';

/** A phone in landscape is shorter than this. */
const MIN_REGULAR_HEIGHT = 500;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Whether the OS's text size needs a layout with fewer columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}

/** A phone in landscape is as wide as a tablet, so the height is checked too. */
export function useIsTabletWindow(): boolean {
  const isShort = useIsShortWindow();
  return useBreakpoint() === 'expanded' && !isShort;
}

export function useIsSidebarVisible(): boolean {
  const isCollapsed = useSettingsStore((settings) => settings.sidebarCollapsed);
  return useIsTabletWindow() && !isCollapsed;
}
