import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Agent } from '../../src/protocols/envelope/payloads';

/**
 * The screens of Codex 0.183, Gemini CLI 0.72 and OpenCode 1.19 are tmux captures. Those of Claude
 * Code are written from public descriptions of its layout.
 */
export function readAgentScreen(agent: Agent, screenName: string): string {
  return readFileSync(
    path.join(__dirname, `../fixtures/agentScreens/${agent}-${screenName}.txt`),
    'utf8',
  );
}
