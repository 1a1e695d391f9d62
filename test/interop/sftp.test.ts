import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { range } from 'es-toolkit';
import { downloadFile } from '../../src/protocols/sftp/downloadFile';
import { openSftpClient } from '../../src/protocols/sftp/openSftpClient';
import { uploadFile } from '../../src/protocols/sftp/uploadFile';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { spawnSftpServer } from '../support/spawnSftpServer';
import { waitUntil } from '../support/waitUntil';

const FILE_SIZES = [0, 1, 32_768, 10_000_001];

describeWithPrograms("SFTP against OpenSSH's sftp-server", ['sshd'], () => {
  let directory;
  let client;

  const getPath = (name) => path.join(directory, name);

  function restartServer(args) {
    client.close();
    client = openSftpClient(spawnSftpServer(directory, args));
  }

  async function downloadBytes(options) {
    const chunks = [];
    await downloadFile(client, { onChunk: (chunk) => chunks.push(chunk), ...options });
    return Buffer.concat(chunks);
  }

  function uploadBytes(content, options = {}) {
    const readBytes = async (offset, length) => content.subarray(offset, offset + length);
    return uploadFile(client, { path: 'file', readBytes, ...options });
  }

  beforeEach(() => {
    directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'sftp-')));
    client = openSftpClient(spawnSftpServer(directory));
  });

  afterEach(() => {
    client.close();
    fs.rmSync(directory, { recursive: true });
  });

  it('resolves "." to the home directory', async () => {
    expect(await client.resolvePath('.')).toBe(directory);
  });

  it('reports the attributes of a file', async () => {
    fs.writeFileSync(getPath('file'), 'abc', { mode: 0o600 });
    fs.utimesSync(getPath('file'), 1, 1_700_000_000);
    expect(await client.statPath('file')).toEqual({
      kind: 'file',
      sizeBytes: 3,
      mode: 0o600,
      ownerId: process.getuid(),
      modifiedAtMs: 1_700_000_000_000,
    });
  });

  it('reports a symlink to a directory as a directory', async () => {
    fs.symlinkSync(directory, getPath('link'));
    expect(await client.statPath('link')).toMatchObject({ kind: 'directory' });
  });

  it('lists a directory that needs several batches', async () => {
    const names = range(3_500).map((index) => `日本 "${index}"\n`);
    names.forEach((name) => fs.writeFileSync(getPath(name), ''));
    const entries = await client.listDirectory('.');
    expect(entries.map(({ name }) => name).sort()).toEqual(names.sort());
  });

  it('rejects a missing file with sftpNoSuchFile', async () => {
    await expect(downloadBytes({ path: 'missing' })).rejects.toMatchObject({
      code: 'sftpNoSuchFile',
    });
  });

  it('rejects a write to a read-only server with sftpPermissionDenied', async () => {
    restartServer(['-R']);
    await expect(uploadBytes(randomBytes(1))).rejects.toMatchObject({
      code: 'sftpPermissionDenied',
    });
  });

  it('rejects the download of a directory with sftpFailure', async () => {
    await expect(downloadBytes({ path: '.' })).rejects.toMatchObject({ code: 'sftpFailure' });
  });

  it('stays usable after a path with a NUL character', async () => {
    await expect(client.statPath('a\0b')).rejects.toMatchObject({ code: 'sftpNoSuchFile' });
    expect(await client.resolvePath('.')).toBe(directory);
  });

  it.each(FILE_SIZES)('downloads %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    fs.writeFileSync(getPath('file'), content);
    expect((await downloadBytes({ path: 'file' })).equals(content)).toBe(true);
  });

  it('resumes a download from an offset above 4 GiB', async () => {
    const startOffset = 2 ** 32 + 5;
    fs.writeFileSync(getPath('sparse'), '');
    fs.truncateSync(getPath('sparse'), startOffset);
    fs.appendFileSync(getPath('sparse'), 'suffix');
    expect(String(await downloadBytes({ path: 'sparse', startOffset }))).toBe('suffix');
  });

  it.each(FILE_SIZES)('uploads %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    await uploadBytes(content);
    expect(fs.readFileSync(getPath('file')).equals(content)).toBe(true);
  });

  it('makes an upload readable only by its owner', async () => {
    await uploadBytes(randomBytes(1));
    expect(fs.statSync(getPath('file')).mode).toBe(0o100600);
  });

  it('reports the acknowledged bytes of an upload', async () => {
    const onProgress = jest.fn();
    await uploadBytes(randomBytes(70_000), { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([32_768, 65_536, 70_000]);
  });

  it('removes a cancelled upload', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(uploadBytes(randomBytes(5_000_000), options)).rejects.toMatchObject({
      code: 'cancelled',
    });
    await waitUntil(() => !fs.existsSync(getPath('file')));
  });

  it('removes an upload whose writes fail', async () => {
    restartServer(['-P', 'write']);
    await expect(uploadBytes(randomBytes(100_000))).rejects.toMatchObject({
      code: 'sftpPermissionDenied',
    });
    await waitUntil(() => !fs.existsSync(getPath('file')));
  });

  it('leaves an existing file untouched', async () => {
    fs.writeFileSync(getPath('file'), 'original');
    await expect(uploadBytes(randomBytes(1))).rejects.toMatchObject({ code: 'sftpFailure' });
    expect(fs.readFileSync(getPath('file'), 'utf8')).toBe('original');
  });
});
