import type { AgentStatus, HelperStatus } from '../../src/protocols/envelope/helperApi';
import { SHORT_ID_LENGTH } from '../../src/protocols/envelope/helperApi';
import { AGENT_NAMES, agentSchema } from '../../src/protocols/envelope/payloads';
import { listDevices } from '../devices/deviceStore';
import { getAgentStatus } from '../install/agentHooks';

export function getStatus(): HelperStatus {
  return {
    version: HELPER_VERSION,
    agents: agentSchema.options.map(getAgentStatus),
    devices: listDevices().map(({ pairingId, deviceName, pairedAt, smartNotices }) => ({
      pairingId,
      deviceName,
      pairedAt,
      smartNoticesExpireAt: smartNotices?.expiresAt,
    })),
  };
}

function describeHookState({ isFound, hookState, settingsPath }: AgentStatus): string {
  switch (hookState) {
    case 'installed':
      return `hooks added to ${settingsPath}`;
    case 'unreadable':
      return `${settingsPath} does not parse and was left as it is`;
    case 'absent':
      return isFound ? 'no hooks' : 'not found';
  }
}

export function printAgents(): void {
  for (const status of agentSchema.options.map(getAgentStatus)) {
    console.log(`${AGENT_NAMES[status.agent]}: ${describeHookState(status)}`);
  }
}

export function printDevices(): void {
  const rows = listDevices().map(({ pairingId, pairedAt, deviceName }) => {
    const shortId = pairingId.slice(0, SHORT_ID_LENGTH);
    return `${shortId}  ${deviceName}  (paired ${new Date(pairedAt).toDateString()})`;
  });
  console.log(rows.length > 0 ? rows.join('\n') : 'No phone is paired.');
}

export function printStatus(): void {
  console.log(`Holdfast helper ${HELPER_VERSION}\n`);
  printDevices();
  console.log();
  printAgents();
}
