import { spawn } from 'node-pty';
import type { MultiplexerKind } from '../../src/types/host.types';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { findProgram } from '../support/findProgram';
import { setUpSessionHost } from '../support/sessions/setUpSessionHost';
import { describeWithPrivateAccounts } from '../support/ssh/describeSshServers';
import { startDropbearServer } from '../support/ssh/startDropbearServer';
import { waitUntil } from '../support/waitUntil';

const RC_FILE_PATHS = { bash: '.bashrc', zsh: '.zshenv', fish: '.config/fish/config.fish' };
const EDGE_CASE_NAMES = [`it's "my" work!`, '$(touch ran) 日本語'];
const UTILITY_NAMES = 'grep head locale printenv sed sh tail';

for (const shell of ['bash', 'zsh', 'fish'] as const) {
  describeWithPrograms(
    `a ${shell} login that prints text and lacks tmux on its PATH`,
    ['sshd', 'tmux', shell],
    () => {
      const { getHost, startPhone } = setUpSessionHost({ shell });

      beforeAll(async () => {
        await getHost().runScript(
          `mkdir -p utilities .local/bin; ln -s "$1" .local/bin/tmux
for name in ${UTILITY_NAMES}; do ln -s "$(command -v $name)" utilities; done`,
          findProgram('tmux')!,
        );
        await getHost().writeHomeFile(
          RC_FILE_PATHS[shell],
          'printf Welcome; export PATH="$HOME/utilities"',
        );
        await getHost().writeHomeFile(
          '.tmux.conf',
          'set -g default-shell /bin/sh; set -g status-left-length 60',
        );
      });

      it.each(EDGE_CASE_NAMES)('creates, lists and attaches %s', async (name) => {
        const phone = await startPhone();
        const { sessionListingService } = phone.getRuntime();

        await sessionListingService.createRemoteSession(phone.host.id, 'tmux', name);
        const { sessions } = await sessionListingService.refreshListing(phone.host.id);
        await phone.openShell('tmux', name);

        await waitUntil(() => phone.readScreen().includes(`[${name}]`));
        expect(sessions).toContainEqual(expect.objectContaining({ name, directory: '~' }));
        expect(await getHost().runScript('ls')).not.toContain('ran');
      });
    },
  );
}

describeWithPrograms('a Dropbear host', ['dropbear', 'tmux', 'zsh'], () => {
  describeWithPrivateAccounts('on a private account', () => {
    const { getHost, startPhone } = setUpSessionHost({
      startServer: startDropbearServer,
      shell: 'zsh',
    });

    // Dropbear cannot set a login's environment, and the multiplexers need private sockets.
    beforeAll(() =>
      getHost().writeHomeFile('.zshenv', 'export TMUX_TMPDIR=$HOME ZELLIJ_SOCKET_DIR=$HOME/zellij'),
    );

    it('gets a default session that can be attached', async () => {
      const phone = await startPhone();

      const target = await phone
        .getRuntime()
        .sessionListingService.resolveDefaultTarget(phone.host.id);
      await phone.openShell(target.multiplexerKind, target.multiplexerName);

      await phone.waitForText(/\[main\]/);
      expect(target).toMatchObject({ multiplexerKind: 'tmux', multiplexerName: 'main' });
    });

    it('runs a command that is longer than its command line limit', async () => {
      const phone = await startPhone();
      const { runCommand } = phone.getRuntime().connectionService.getRemoteHost(phone.host.id);

      const { stdout } = await runCommand({ script: 'printf %s "$1"', args: ['x'.repeat(20_000)] });

      expect(stdout).toHaveLength(20_000);
    });
  });
});

describeWithPrograms('attaching', ['sshd', 'tmux', 'zellij'], () => {
  const { getHost, startPhone, createSession, startAttachedPhone } = setUpSessionHost();
  const listClientWidths = async (name: string) =>
    (
      await getHost().runScript(`tmux list-clients -t "=$1" -F '#{client_width}' | sort -n`, name)
    ).split('\n');
  const readScrollPosition = (name: string) =>
    getHost().runScript(`tmux display -p -t "=$1:" '#{scroll_position}'`, name);

  it.each<MultiplexerKind>(['tmux', 'zellij'])(
    'neither recreates an ended %s session nor takes a similar name',
    async (kind) => {
      await createSession(kind, 'work-old');
      const phone = await startPhone();

      phone.openSession(kind, 'work');

      expect(await phone.waitForState('detached')).toMatchObject({ detachReason: 'ended' });
      expect(phone.getRuntime().sessionListingService.getListings()).toMatchObject([
        { sessions: [{ name: 'work-old' }] },
      ]);
    },
  );

  it.each(EDGE_CASE_NAMES)('attaches the zellij session %s', async (name) => {
    const phone = await startPhone();
    await phone.openShell('zellij', await createSession('zellij', name));

    phone.typeText('echo "[$ZELLIJ_SESSION_NAME]"\r');

    await phone.waitForText(/^\[.*\]$/m);
    expect(phone.readScreen()).toContain(`[${name}]`);
  });

  it("removes this phone's stale tmux client and keeps the desktop's", async () => {
    const { phone, name, sessionId } = await startAttachedPhone('ssh', 'tmux');
    spawn('tmux', ['attach', '-t', `=${name}`], { cols: 200, env: getHost().desktopEnvironment });
    await waitUntil(async () => (await listClientWidths(name)).includes('200'));

    await phone.network.changeAddress();
    phone.getRuntime().sessionService.resizeSession(sessionId, { columns: 50, rows: 24 });
    phone.emitNetworkChange();

    await waitUntil(async () => (await listClientWidths(name)).join() === '50,200');
    expect(phone.getSession().state).toBe('live');
  });

  it("keeps another phone's tmux client", async () => {
    const { phone, name } = await startAttachedPhone('ssh', 'tmux');
    const secondPhone = await startPhone({ id: phone.host.id });

    await secondPhone.openShell('tmux', name);

    expect(await listClientWidths(name)).toEqual(['80', '80']);
  });

  it("removes this phone's stale zellij client, which would limit the size", async () => {
    const { phone, sessionId } = await startAttachedPhone('ssh', 'zellij');
    phone.typeText('while sleep 0.1; do stty size > ~/size; done & echo started-$?\r');
    await phone.waitForText(/started-0/);

    await phone.network.changeAddress();
    phone.getRuntime().sessionService.resizeSession(sessionId, { columns: 120, rows: 24 });
    phone.emitNetworkChange();

    await waitUntil(async () => (await getHost().runScript('cat size || true')) === '24 120');
    expect(phone.getSession().state).toBe('live');
  });

  it('keeps a working connection through a network change', async () => {
    const { phone } = await startAttachedPhone('ssh');
    phone.typeText('answer=42\r');

    phone.network.setBlackhole(true);
    phone.emitNetworkChange();
    phone.typeText('echo kept-$answer\r');
    phone.network.setBlackhole(false);

    await phone.waitForText(/kept-42/);
    expect(phone.getSession().state).toBe('live');
  });

  describe('with tmux history', () => {
    async function startScrolledPhone() {
      const attachedPhone = await startAttachedPhone('ssh', 'tmux');
      const { phone, sessionId } = attachedPhone;
      phone.typeText('seq 100\r');
      await phone.waitForText(/^100\n.+/m);
      phone.getRuntime().sessionService.scrollSession(sessionId, -30);
      await waitUntil(() => phone.getSession().isScrolledBack);
      return attachedPhone;
    }

    it('scrolls up by lines', async () => {
      const { name } = await startScrolledPhone();

      expect(await readScrollPosition(name)).toBe('30');
    });

    it('leaves copy mode when a scroll reaches the bottom', async () => {
      const { phone, name, sessionId } = await startScrolledPhone();

      phone.getRuntime().sessionService.scrollSession(sessionId, 40);
      await waitUntil(() => !phone.getSession().isScrolledBack);

      expect(await readScrollPosition(name)).toBe('');
    });

    it('delivers typed keys to the shell and not to copy mode', async () => {
      const { phone } = await startScrolledPhone();

      phone.typeText('echo typed-$((6 * 7))\r');

      await phone.waitForText(/typed-42/);
      expect(phone.getSession().isScrolledBack).toBe(false);
    });
  });
});
