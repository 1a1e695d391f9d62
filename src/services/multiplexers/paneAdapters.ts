import type { MultiplexerKind } from '../../types/host.types';
import { herdrPanes } from './herdrPanes';
import type { PaneAdapter } from './pane.types';
import { tmuxPanes } from './tmuxPanes';
import { zellijPanes } from './zellijPanes';

export const paneAdapters: Record<MultiplexerKind, PaneAdapter> = {
  tmux: tmuxPanes,
  zellij: zellijPanes,
  herdr: herdrPanes,
};
