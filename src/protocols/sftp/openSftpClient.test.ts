import { noop } from 'es-toolkit';
import { encodeUtf8 } from '../../utils/encoding';
import { createByteStream } from '../byteStream';
import { openSftpClient } from './openSftpClient';
import { encodePacket } from './sftpRequests';
import { RESPONSE_TYPE } from './sftpResponses';

const REQUEST_ID_OFFSET = 5;

function createServer() {
  const requestIds = [];
  const write = (bytes) => requestIds.push(Buffer.from(bytes).readUint32BE(REQUEST_ID_OFFSET));
  return { ...createByteStream({ write, pause: noop, resume: noop, close: noop }), requestIds };
}

async function openClient() {
  const server = createServer();
  const openPromise = openSftpClient(server.stream);
  server.emitData(encodePacket(RESPONSE_TYPE.version, [3]));
  return { server, client: await openPromise };
}

it('matches responses that arrive in reverse order', async () => {
  const { server, client } = await openClient();
  const paths = Promise.all([client.resolvePath('a'), client.resolvePath('b')]);
  for (const name of ['/b', '/a']) {
    server.emitData(encodePacket(RESPONSE_TYPE.name, [server.requestIds.pop(), 1, name, '', 0]));
  }
  expect(await paths).toEqual(['/a', '/b']);
});

it('rejects with sftpProtocolError when a startup file prints text', async () => {
  const server = createServer();
  server.emitData(encodeUtf8('Welcome back\n'));
  await expect(openSftpClient(server.stream)).rejects.toMatchObject({ code: 'sftpProtocolError' });
});

it('rejects a pending request when the stream ends', async () => {
  const { server, client } = await openClient();
  const request = client.statPath('a');
  server.emitClose();
  await expect(request).rejects.toMatchObject({ code: 'connectionLost' });
});

it('rejects a request after close()', async () => {
  const { client } = await openClient();
  client.close();
  await expect(client.statPath('a')).rejects.toMatchObject({ code: 'cancelled' });
});
