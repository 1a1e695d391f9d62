import type { Agent } from '../../src/protocols/envelope/payloads';
import { agentSchema } from '../../src/protocols/envelope/payloads';
import { getAgentStatus, installHooks, removeHooks } from '../install/agentHooks';
import { printAgents } from './status';

export function listFoundAgents(): Agent[] {
  return agentSchema.options.filter((agent) => getAgentStatus(agent).isFound);
}

function reportHookStates(agents: Agent[]): void {
  printAgents();
  if (agents.some((agent) => getAgentStatus(agent).hookState === 'unreadable')) {
    process.exitCode = 1;
  }
}

export function runInstallHooks(namedAgents: Agent[]): void {
  const agents = namedAgents.length > 0 ? namedAgents : listFoundAgents();
  installHooks(agents);
  reportHookStates(agents);
  if (agents.includes('codex')) {
    console.log('\nRestart Codex, and trust the new hooks when it shows "Hooks need review".');
  }
}

export function runRemoveHooks(namedAgents: Agent[]): void {
  const agents = namedAgents.length > 0 ? namedAgents : agentSchema.options;
  removeHooks(agents);
  reportHookStates(agents);
}
