import type { MultiplexerKind } from '../../types/host.types';
import { herdrAdapter } from './herdrAdapter';
import type { MultiplexerAdapter } from './multiplexer.types';
import { tmuxAdapter } from './tmuxAdapter';
import { zellijAdapter } from './zellijAdapter';

export const multiplexerAdapters: Record<MultiplexerKind, MultiplexerAdapter> = {
  tmux: tmuxAdapter,
  zellij: zellijAdapter,
  herdr: herdrAdapter,
};
