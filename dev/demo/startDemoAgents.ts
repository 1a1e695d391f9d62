import { requireSuccess } from '../../src/services/remoteCommand/requireSuccess';
import type { DemoContext } from './demo.types';
import { BUILD_BOX, STUDIO } from './demoHostDefinitions';

/** Each scenario of fixtures/home/.demo-agent runs in the tmux session of the same name. */
export type DemoScenarioName = 'api' | 'release';

/** The last one's request is the newest, so the inbox shows it first. */
const DEMO_AGENTS: { hostId: string; scenarioName: DemoScenarioName }[] = [
  { hostId: BUILD_BOX.id, scenarioName: 'release' },
  { hostId: STUDIO.id, scenarioName: 'api' },
];

/** Returns the script that starts the scripted agent in a second window, or restarts it there. */
export function getDemoAgentScript(scenarioName: DemoScenarioName): string {
  return `tmux new-window -k -t =${scenarioName}:1 -c ~/code/api node ~/.demo-agent/main.mjs ${scenarioName}`;
}

/** Pairs two demo hosts over SSH as a user would, and starts a scripted agent on each. */
export async function startDemoAgents({ runtime }: DemoContext): Promise<void> {
  // The pairings of an earlier run belong to home directories that no longer exist.
  await runtime.relayService.deleteMyData();
  for (const { hostId, scenarioName } of DEMO_AGENTS) {
    const { pairingId } = await runtime.pairingService.pairOverSsh(hostId);
    await runtime.pairingService.setHookedAgents(pairingId, ['claude']);
    const { runCommand } = runtime.connectionService.getRemoteHost(hostId);
    requireSuccess(await runCommand({ script: getDemoAgentScript(scenarioName) }));
  }
}
