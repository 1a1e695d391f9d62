import type { ConnectionPrompt } from '../../services/connections/connection.types';

export interface PromptProps<Kind extends ConnectionPrompt['kind'] = ConnectionPrompt['kind']> {
  prompt: Extract<ConnectionPrompt, { kind: Kind }>;
}
