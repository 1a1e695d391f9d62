import type { TerminalColors, TerminalFont } from '../services/terminal/pageMessages';
import type { Host } from '../types/host.types';
import { DEFAULT_FONT_SIZE } from '../types/host.types';

const HARBOR_COLORS: TerminalColors = {
  background: '#0A101E',
  foreground: '#DCE4F0',
  cursor: '#6BA6FF',
  palette: [
    ...['#1A2336', '#FB8A8A', '#4ADE80', '#FBBF24', '#6BA6FF', '#B9A2FF', '#4FD8EB', '#CBD5E1'],
    ...['#7C8BA3', '#FCA5A5', '#86EFAC', '#FDE68A', '#9CC4FF', '#D4C6FF', '#99ECF7', '#F8FAFC'],
  ],
};

/** `colors` and `font` are sent to the page whenever their identity changes. */
export interface TerminalAppearance {
  colors: TerminalColors;
  fontSize: number;
  /** Absent for JetBrains Mono, which is part of the page. */
  font?: TerminalFont;
}

export function useTerminalAppearance(host: Host | undefined): TerminalAppearance {
  return { colors: HARBOR_COLORS, fontSize: host?.fontSize ?? DEFAULT_FONT_SIZE };
}
