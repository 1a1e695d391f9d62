import { setUpScriptedHost } from '../../../test/support/preview/setUpScriptedHost';
import { listPorts } from './listPorts';

const { runCommand, getPath, setOutput, writeProgram } = setUpScriptedHost();

function setSockets(...sockets: [address: string, processName?: string][]) {
  writeProgram('uname', 'echo Linux');
  writeProgram('readlink', 'echo /');
  setOutput('ss', [
    'State Recv-Q Send-Q Local Address:Port Peer Address:Port Process',
    ...sockets.map(
      ([address, name]) =>
        `LISTEN 0 511 ${address} *:* ${name ? `users:(("${name}",pid=41,fd=3))` : ''}`,
    ),
  ]);
}

it.each(['0.0.0.0', '127.0.0.1', '*', '[::]', '[::1]', '[::ffff:127.0.0.1]'])(
  'lists a server that is bound to %s',
  async (address) => {
    setSockets([`${address}:3000`, 'next-server (v1']);

    expect(await listPorts(runCommand)).toEqual([{ port: 3000, processName: 'next-server (v1' }]);
  },
);

it('omits addresses that a loopback forward cannot reach', async () => {
  setSockets(['127.0.0.53%lo:53'], ['192.0.2.7:8080']);

  expect(await listPorts(runCommand)).toEqual([]);
});

it('lists a dual-stack server once', async () => {
  setSockets(['0.0.0.0:22'], ['[::]:22']);

  expect(await listPorts(runCommand)).toEqual([{ port: 22 }]);
});

it("puts the user's own processes first", async () => {
  setSockets(['*:22'], ['*:5173', 'node']);

  expect(await listPorts(runCommand)).toMatchObject([{ port: 5173 }, { port: 22 }]);
});

it('reads the process and its directory from lsof on macOS', async () => {
  writeProgram('uname', 'echo Darwin');
  writeProgram('ss', 'exit 127');
  writeProgram(
    'lsof',
    `case "$*" in *cwd*) printf 'p41\\nfcwd\\nn${getPath('my app')}\\n' ;; *) printf 'p41\\ncnode\\nf23\\nn[::1]:5173\\n' ;; esac`,
  );

  expect(await listPorts(runCommand)).toEqual([
    { port: 5173, processName: 'node', directory: '~/my app' },
  ]);
});

it('reports a computer that has neither ss nor lsof', async () => {
  ['ss', 'lsof'].forEach((name) => writeProgram(name, 'exit 127'));

  await expect(listPorts(runCommand)).rejects.toMatchObject({ code: 'portToolMissing' });
});
