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

function openClient() {
  const server = createServer();
  const client = openSftpClient(server.stream);
  server.emitData(encodePacket(RESPONSE_TYPE.version, [3]));
  return { server, client };
}

it('sends a request before the version response arrives', () => {
  const server = createServer();
  const client = openSftpClient(server.stream);
  client.statPath('a').catch(noop);
  client.close();
  expect(server.requestIds).toHaveLength(2);
});

it('matches responses that arrive in reverse order', async () => {
  const { server, client } = openClient();
  const paths = Promise.all([client.resolvePath('a'), client.resolvePath('b')]);
  for (const name of ['/b', '/a']) {
    server.emitData(encodePacket(RESPONSE_TYPE.name, [server.requestIds.pop(), 1, name, '', 0]));
  }
  expect(await paths).toEqual(['/a', '/b']);
});

it('rejects with sftpProtocolError when a startup file prints text', async () => {
  const server = createServer();
  server.emitData(encodeUtf8('Welcome back\n'));
  const request = openSftpClient(server.stream).statPath('a');
  await expect(request).rejects.toMatchObject({ code: 'sftpProtocolError' });
});

it('rejects a request when the handshake times out', async () => {
  jest.useFakeTimers();
  const request = openSftpClient(createServer().stream).statPath('a');
  jest.runAllTimers();
  jest.useRealTimers();
  await expect(request).rejects.toMatchObject({ code: 'connectTimeout' });
});

it('rejects a pending request when the stream ends', async () => {
  const { server, client } = openClient();
  const request = client.statPath('a');
  server.emitClose();
  await expect(request).rejects.toMatchObject({ code: 'connectionLost' });
});

it('rejects a request after close()', async () => {
  const { client } = openClient();
  client.close();
  await expect(client.statPath('a')).rejects.toMatchObject({ code: 'cancelled' });
});
