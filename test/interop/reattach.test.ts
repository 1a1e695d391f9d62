import { describeWithPrograms } from '../support/describeWithPrograms';
import { setUpSessionHost } from '../support/sessions/setUpSessionHost';
import type { TestPhone } from '../support/sessions/startTestPhone';
import { waitUntil } from '../support/waitUntil';

const SERVER_PROGRAMS = { ssh: ['sshd'], mosh: ['sshd', 'mosh-server'], et: ['sshd'] };

const FAULTS = {
  async 'a packet blackhole'(phone: TestPhone) {
    phone.network.setBlackhole(true);
    // The event only shortens detection. The link returns without one.
    phone.emitNetworkChange();
    await phone.waitForState('reconnecting');
    phone.network.setBlackhole(false);
  },
  async 'an address change'(phone: TestPhone) {
    const transportCount = phone.getTransportCount();
    await phone.network.changeAddress();
    phone.emitNetworkChange();
    // mosh and ET keep their transport, and the input that is typed meanwhile.
    if (phone.host.protocol === 'ssh') {
      await waitUntil(() => phone.getTransportCount() > transportCount);
    }
  },
  'a process kill': (phone: TestPhone) => phone.killAndRelaunch(),
};

for (const protocol of ['ssh', 'mosh', 'et'] as const) {
  for (const kind of ['tmux', 'zellij'] as const) {
    describeWithPrograms(`${kind} over ${protocol}`, [...SERVER_PROGRAMS[protocol], kind], () => {
      const { getHost, startAttachedPhone } = setUpSessionHost();

      it.each(Object.entries(FAULTS))(
        'returns to the same shell after %s',
        async (_title, injectFault) => {
          const { phone } = await startAttachedPhone(protocol, kind);
          phone.typeText('answer=42; echo before-$answer\r');
          await phone.waitForText(/before-42/);

          await injectFault(phone);
          await phone.waitForState('live');
          await phone.waitForText(/before-42/);
          phone.typeText('echo after-$answer\r');

          await phone.waitForText(/before-42[^]*after-42/);
          expect(phone.getSession()).toMatchObject({ state: 'live', activeProtocol: protocol });
        },
      );

      it('reports a detach as detached', async () => {
        const { phone, sessionId } = await startAttachedPhone(protocol, kind);

        phone.typeText(phone.getRuntime().sessionService.getPrefixSequence(sessionId)!);
        // zellij discards a key that arrives while it is still switching modes.
        const detachReason = await waitUntil(() => {
          phone.typeText('d');
          return phone.getSession().detachReason;
        });

        expect(detachReason).toBe('detached');
      });

      it('reports a session that was ended on the computer as ended', async () => {
        const { phone, name } = await startAttachedPhone(protocol, kind);

        await getHost().endSession(kind, name);

        expect(await phone.waitForState('detached')).toMatchObject({ detachReason: 'ended' });
      });
    });
  }
}
