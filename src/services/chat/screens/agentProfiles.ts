import type { Agent } from '../../../protocols/envelope/payloads';
import { agentSchema } from '../../../protocols/envelope/payloads';
import type { AgentProfile } from './agentProfile.types';
import { claudeProfile } from './claudeProfile';
import { codexProfile } from './codexProfile';
import { geminiProfile } from './geminiProfile';
import { opencodeProfile } from './opencodeProfile';

export const agentProfiles: Record<Agent, AgentProfile> = {
  claude: claudeProfile,
  codex: codexProfile,
  gemini: geminiProfile,
  opencode: opencodeProfile,
};

export function detectAgent(commandLines: readonly string[]): Agent | undefined {
  return agentSchema.options.find((agent) => {
    const pattern = new RegExp(agentProfiles[agent].guard.commandPattern);
    return commandLines.some((commandLine) => pattern.test(commandLine));
  });
}
