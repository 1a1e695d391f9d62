import { listPorts } from '../../src/services/preview/listPorts';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { setUpScriptedHost } from '../support/preview/setUpScriptedHost';
import { startDevServer } from '../support/preview/startDevServer';

describeWithPrograms('listing ports with the real programs', ['ss', 'lsof'], () => {
  const { runCommand, writeProgram } = setUpScriptedHost();

  it.each(['ss', 'lsof'])('finds a server and its process without %s', async (missingName) => {
    writeProgram(missingName, 'exit 127');
    const server = await startDevServer();

    const ports = await listPorts(runCommand).finally(server.stop);

    expect(ports).toContainEqual({
      port: server.port,
      processName: expect.any(String),
      directory: process.cwd(),
    });
  });
});
