import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { AgentStatus } from '../../src/protocols/envelope/helperApi';
import type { Agent } from '../../src/protocols/envelope/payloads';
import { readTextFile, writeUserFile } from '../files';
import { HOME_DIRECTORY, abbreviateHomePath } from '../paths';
import { buildHookGroups } from './hookDeclarations';
import { mergeHookGroups } from './hookSettings';
import { installLauncher } from './launcher';

const SETTINGS_FILE_NAMES: Record<Agent, string> = {
  claude: 'settings.json',
  codex: 'hooks.json',
  gemini: 'settings.json',
  opencode: 'plugins/holdfast.js',
};

export function getAgentDirectory(agent: Agent, environment = process.env): string {
  const configDirectory = environment.XDG_CONFIG_HOME || path.join(HOME_DIRECTORY, '.config');
  const directories: Record<Agent, string> = {
    claude: environment.CLAUDE_CONFIG_DIR || path.join(HOME_DIRECTORY, '.claude'),
    codex: environment.CODEX_HOME || path.join(HOME_DIRECTORY, '.codex'),
    gemini: path.join(HOME_DIRECTORY, '.gemini'),
    opencode: path.join(configDirectory, 'opencode'),
  };
  return directories[agent];
}

function getSettingsPath(agent: Agent): string {
  return path.join(getAgentDirectory(agent), SETTINGS_FILE_NAMES[agent]);
}

function isOnPath(programName: string): boolean {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some((directory) => existsSync(path.join(directory, programName)));
}

function getHookState(agent: Agent): AgentStatus['hookState'] {
  const text = readTextFile(getSettingsPath(agent));
  if (text === undefined) {
    return 'absent';
  }
  if (agent === 'opencode') {
    return 'installed';
  }
  const textWithoutHooks = mergeHookGroups(text, {});
  if (textWithoutHooks === undefined) {
    return 'unreadable';
  }
  return textWithoutHooks === text ? 'absent' : 'installed';
}

export function getAgentStatus(agent: Agent): AgentStatus {
  return {
    agent,
    isFound: existsSync(getAgentDirectory(agent)) || isOnPath(agent),
    settingsPath: abbreviateHomePath(getSettingsPath(agent)),
    hookState: getHookState(agent),
  };
}

/** Leaves a file that does not parse unchanged; `getAgentStatus` reports it. */
function updateSettingsFile(agent: Agent, ownGroups: Record<string, object>): void {
  const text = readTextFile(getSettingsPath(agent)) ?? '';
  const mergedText = mergeHookGroups(text, ownGroups);
  if (mergedText !== undefined && mergedText !== text) {
    writeUserFile(getSettingsPath(agent), mergedText);
  }
}

export function installHooks(agents: readonly Agent[]): void {
  installLauncher();
  for (const agent of agents) {
    if (agent === 'opencode') {
      writeUserFile(getSettingsPath(agent), OPENCODE_PLUGIN_SOURCE);
    } else {
      updateSettingsFile(agent, buildHookGroups(agent));
    }
  }
}

export function removeHooks(agents: readonly Agent[]): void {
  for (const agent of agents) {
    if (agent === 'opencode') {
      rmSync(getSettingsPath(agent), { force: true });
    } else {
      updateSettingsFile(agent, {});
    }
  }
}
