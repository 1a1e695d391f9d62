// Imitates etterminal's command line. The stand-in server owns the PTY, for as long as the detached
// process keeps its connection to `--serverfifo` open.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

const { values } = parseArgs({ strict: false });
const [, terminalType] = (await text(process.stdin)).trim().split('_');
const clientId = randomBytes(8).toString('hex');
const passkey = randomBytes(16).toString('hex');
const environment = { ...process.env, TERM: terminalType };

const socket = net.connect(values.serverfifo);
socket.write(`${JSON.stringify({ clientId, passkey, environment })}\n`);
socket.on('error', () => {
  console.log('Error:  The Eternal Terminal daemon is not running.');
  process.exitCode = 1;
});
socket.once('data', () => {
  const args = ['-c', 'read -r line', 'etterminal', ...process.argv.slice(2)];
  spawn('sh', args, { detached: true, stdio: [socket, 'ignore', 'ignore'] }).unref();
  console.log(`IDPASSKEY:${clientId}/${passkey}`);
  socket.destroy();
});
