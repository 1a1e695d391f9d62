import type { TerminalColors, TerminalFont } from '../services/terminal/pageMessages';
import type { Host } from '../types/host.types';
import { DEFAULT_FONT_SIZE } from '../types/host.types';
import { useFont } from './useFontStore';
import { useTerminalFont } from './useTerminalFont';
import { useTheme } from './useThemeStore';

/** `colors` and `font` are sent to the page whenever their identity changes. */
interface TerminalAppearance {
  colors: TerminalColors;
  fontSize: number;
  /** Absent for JetBrains Mono, which is part of the page. */
  font?: TerminalFont;
}

export function useTerminalAppearance(host: Host | undefined): TerminalAppearance {
  const colors = useTheme(host?.themeId);
  const font = useTerminalFont(useFont(host?.fontName));
  return { colors, font, fontSize: host?.fontSize ?? DEFAULT_FONT_SIZE };
}
