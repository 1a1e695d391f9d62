import { buildHost } from '../../../test/builders/buildHost';
import type { MultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { createMultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { startFakeSessionRuntime } from '../../../test/support/sessions/startFakeSessionRuntime';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { Host } from '../../types/host.types';
import { encodeUtf8 } from '../../utils/encoding';

let computer: MultiplexerHost;

beforeEach(() => {
  computer = createMultiplexerHost(['tmux', 'herdr']);
});
afterEach(() => computer.dispose());

const listNoMultiplexer: RunCommand = async () => ({
  stdout: encodeUtf8('/home/dev\0\0\0'),
  stderr: '',
  exitStatus: 0,
});

async function startListing(
  multiplexer: Host['multiplexer'] = 'auto',
  runCommand = computer.runCommand,
) {
  const host = buildHost({ multiplexer });
  const app = await startFakeSessionRuntime({ host, behavior: { runCommand } });
  const getCachedNames = () =>
    app.sessionListingStore
      .getState()
      .listingsByHostId.get(host.id)
      ?.sessions.map(({ name }) => name);
  return { app, service: app.sessionListingService, hostId: host.id, getCachedNames };
}

describe('the cached listing', () => {
  it('holds the sessions of every multiplexer after one command', async () => {
    await computer.runCommand({ script: 'tmux new -d -s api; herdr --session agents server' });
    const runCommand = jest.fn(computer.runCommand);
    const { service, hostId, getCachedNames } = await startListing('auto', runCommand);

    await service.refreshListing(hostId);

    expect(getCachedNames()).toEqual(['api', 'agents']);
    expect(runCommand).toHaveBeenCalledTimes(1);
  });

  it('gains a created session without a refresh', async () => {
    const { service, hostId, getCachedNames } = await startListing();
    await service.refreshListing(hostId);

    await service.createRemoteSession(hostId, 'tmux', 'web');

    expect(getCachedNames()).toEqual(['web']);
  });

  it('loses an ended session without a refresh', async () => {
    const { service, hostId, getCachedNames } = await startListing();
    await service.refreshListing(hostId);
    const target = await service.createRemoteSession(hostId, 'tmux', 'api');
    await service.createRemoteSession(hostId, 'tmux', 'web');

    await service.endRemoteSession(target);

    expect(getCachedNames()).toEqual(['web']);
  });

  it('is removed with its host, even during a refresh', async () => {
    const { app, service, hostId, getCachedNames } = await startListing();
    await service.refreshListing(hostId);

    await Promise.all([service.refreshListing(hostId), app.hostRepository.removeRecord(hostId)]);

    expect(getCachedNames()).toBeUndefined();
  });
});

describe('resolveDefaultTarget', () => {
  it.each([
    ['auto', 'tmux new -d -s api; herdr --session agents server', 'tmux', 'api'],
    ['auto', 'herdr --session agents server', 'herdr', 'agents'],
    ['auto', 'true', 'tmux', 'main'],
    ['herdr', 'tmux new -d -s api', 'herdr', 'main'],
  ] as const)(
    'for %s after `%s` picks the %s session %s',
    async (preference, script, multiplexerKind, name) => {
      await computer.runCommand({ script });
      const { service, hostId } = await startListing(preference);

      const target = await service.resolveDefaultTarget(hostId);

      expect(target).toEqual({ hostId, multiplexerKind, multiplexerName: name });
      expect((await service.refreshListing(hostId)).sessions).toContainEqual(
        expect.objectContaining({ multiplexerKind, name }),
      );
    },
  );

  it.each(['auto', 'none'] as const)(
    'for %s gives a plain shell if no multiplexer is installed',
    async (preference) => {
      const { service, hostId } = await startListing(preference, listNoMultiplexer);

      expect(await service.resolveDefaultTarget(hostId)).toEqual({ hostId, multiplexerName: '' });
    },
  );

  it('names a chosen multiplexer that is not installed', async () => {
    const { service, hostId } = await startListing('zellij', listNoMultiplexer);

    await expect(service.resolveDefaultTarget(hostId)).rejects.toMatchObject({
      code: 'multiplexerMissing',
      parameters: { multiplexer: 'zellij' },
    });
  });
});
