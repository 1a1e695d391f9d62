import { sendMessage } from '../../src/services/chat/chatInput';
import { listChatPanes } from '../../src/services/chat/listChatPanes';
import { readConversation } from '../../src/services/chat/readConversation';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { setUpSessionHost } from '../support/sessions/setUpSessionHost';

describeWithPrograms('Chat View with zellij 0.43', ['sshd', 'zellij'], () => {
  const { startAttachedPhone } = setUpSessionHost();

  async function openPane() {
    const { phone, name } = await startAttachedPhone('ssh', 'zellij');
    phone.typeText('echo sum-$((40 + 2))\r');
    await phone.waitForText(/sum-42/);
    const { runCommand } = phone.getRuntime().connectionService.getRemoteHost(phone.host.id);
    const panes = await listChatPanes(runCommand, phone.host.id);
    return { runCommand, pane: panes.find((pane) => pane.multiplexerName === name) };
  }

  it('shows the focused pane', async () => {
    const { runCommand, pane } = await openPane();

    expect(await readConversation(runCommand, pane)).toEqual({
      type: 'plainText',
      text: expect.stringContaining('sum-42'),
    });
  });

  it('reports that it cannot type into a chosen pane', async () => {
    const { runCommand, pane } = await openPane();

    await expect(
      sendMessage(runCommand, { ...pane, agent: 'codex' }, 'Hello'),
    ).rejects.toMatchObject({ code: 'paneNotAddressable' });
  });
});
