import { compact } from 'es-toolkit';
import { findProgram } from '../test/support/findProgram';
import type { DemoHostConfig } from './backendConfig';

interface DevServers {
  previewPort: number;
  metroPort: number;
  relayUrl: string;
  demoHost: DemoHostConfig;
}

const MISSING_PROGRAM_NOTICES = {
  tmux: 'tmux is not installed, so the demo hosts give a plain shell.',
  'mosh-server': 'mosh-server is not installed, so Build box uses SSH.',
};

export function describeDevServers({ previewPort, metroPort, relayUrl, demoHost }: DevServers) {
  const { username, hostname, port, password } = demoHost;
  const previewUrl = `http://localhost:${previewPort}`;
  const reverseCommands = [new URL(relayUrl).port, port].map(
    (localPort) => `adb reverse tcp:${localPort} tcp:${localPort}`,
  );
  const notices = Object.entries(MISSING_PROGRAM_NOTICES).map(
    ([programName, notice]) => !findProgram(programName) && notice,
  );

  return `
Holdfast is running. The first load takes a minute while the app is bundled.

  Browser preview  ${previewUrl}
  Dev controls     ${previewUrl}/controls.html (phone size, network off, fresh install)
  Phone            Open a development build (npm run ios or npm run android); Metro is on port ${metroPort}.
                   Android also needs: ${reverseCommands.join(' && ')}
  Demo host        ssh -p ${port} ${username}@${hostname} (password ${password})
  Relay            ${relayUrl}

${compact([...notices, 'Press Ctrl-C to stop everything.']).join('\n')}
`;
}
