import { createHash, randomBytes } from 'node:crypto';
import { noop, once } from 'es-toolkit';
import { createCoreRuntime } from '../../src/runtime/createCoreRuntime';
import { createDownloadRuntime } from '../../src/runtime/createDownloadRuntime';
import { AppError } from '../../src/utils/appError';
import { createId } from '../../src/utils/createId';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { createTestHost } from '../support/files/createTestHost';
import { spawnSftpServer } from '../support/spawnSftpServer';
import { waitUntil } from '../support/waitUntil';

/** Larger than the SFTP window, so its end is unread when the first chunk arrives. */
const CONTENT = randomBytes(5_000_000);
const OVERWRITE_START_SCRIPT = 'printf CORRUPTED | dd of=data.bin conv=notrunc';
const OVERWRITE_END_SCRIPT = `${OVERWRITE_START_SCRIPT} bs=1 seek=${CONTENT.length - 9}`;

function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function startService(host, adapters = createFakeAdapters()) {
  const core = createCoreRuntime(adapters);
  const { downloadService } = createDownloadRuntime(
    core,
    { getRemoteHost: () => host },
    { acquireHold: () => noop },
  );
  await core.lifecycle.startRuntime();
  return downloadService;
}

/** `onFirstChunk` runs, and may throw, in the write of the first bytes to the phone. */
async function setUpDownload({ name = 'data.bin', content = CONTENT, onFirstChunk = noop } = {}) {
  const host = createTestHost();
  const adapters = createFakeAdapters();
  const service = await startService(host, adapters);
  const filePath = host.writeFile(name, content);
  const handleChunk = once(() => onFirstChunk({ host, service }));
  const { createWriter, findFile } = adapters.fileStore;
  adapters.fileStore.createWriter = async (path) => {
    const { writeBytes, close } = await createWriter(path);
    return {
      close,
      writeBytes(bytes) {
        handleChunk();
        writeBytes(bytes);
      },
    };
  };

  return {
    host,
    adapters,
    service,
    findStoredFile: ({ id }) => findFile(['downloads', id, name]),
    async runDownload(remotePath = filePath) {
      const id = await service.startDownload({
        hostId: createId(),
        hostName: 'Studio',
        remotePath,
      });
      return { id, ...(await service.waitForDownload(id)) };
    },
  };
}

/** Delays SFTP until the host has hashed the file, so that the hash precedes any change to it. */
function finishHashFirst(host) {
  const { runCommand, openSubsystem } = host;
  const finishedScripts = [];
  host.runCommand = (command, options) =>
    runCommand(command, options).finally(() => finishedScripts.push(command.script));
  host.openSubsystem = () =>
    waitUntil(() => finishedScripts.some((script) => script.includes('sha256sum'))).then(
      openSubsystem,
    );
}

describeWithPrograms('downloads', ['sshd', 'sha256sum', 'shasum'], () => {
  it.each([
    ['a file', 'data.bin', CONTENT],
    ['an empty file', 'empty', Buffer.alloc(0)],
    ['a file with shell syntax in its name', '-a "$(b)" \'c\'\\\n', Buffer.from('text')],
  ])('verifies %s', async (_name, name, content) => {
    const { runDownload } = await setUpDownload({ name, content });
    const sha256 = computeSha256(content);

    expect(await runDownload()).toMatchObject({
      status: 'verified',
      bytes: content.length,
      localSha256: sha256,
      remoteSha256: sha256,
    });
  });

  it('stores the bytes of the remote file', async () => {
    const { runDownload, findStoredFile } = await setUpDownload();

    const file = await findStoredFile(await runDownload());

    expect(CONTENT.equals(await file.readBytes(0, file.sizeBytes))).toBe(true);
  });

  it.each([
    ['shasum but no sha256sum', ['shasum', 'stat']],
    ['no stat', ['sha256sum']],
  ])('verifies on a host with %s', async (_name, programNames) => {
    const { host, runDownload } = await setUpDownload();
    host.restrictPrograms(programNames);

    expect((await runDownload()).status).toBe('verified');
  });

  it('keeps the file, unverified, on a host with no hash tool', async () => {
    const { host, runDownload, findStoredFile } = await setUpDownload();
    host.restrictPrograms(['stat']);

    const download = await runDownload();

    expect(download).toMatchObject({ status: 'failed', error: { code: 'hashToolMissing' } });
    expect(await findStoredFile(download)).toBeDefined();
  });

  it.each([
    ['a write to a part already received', OVERWRITE_START_SCRIPT],
    ['a write to a part not yet received', OVERWRITE_END_SCRIPT],
    [
      'a write that restores mtime',
      `touch -r data.bin old; ${OVERWRITE_START_SCRIPT}; touch -r old data.bin`,
    ],
    ['an append', 'echo more >>data.bin'],
    ['a truncation', ': >data.bin'],
    ['a replacement by rename', 'echo new >new.bin; mv new.bin data.bin'],
  ])('reports a mismatch after %s', async (_name, script) => {
    const { host, runDownload } = await setUpDownload({
      onFirstChunk: () => host.runScript(script),
    });
    finishHashFirst(host);

    const { status, localSha256, remoteSha256 } = await runDownload();

    expect(status).toBe('mismatch');
    expect(remoteSha256).not.toBe(localSha256);
  });

  it('reports a mismatch on a host with no stat', async () => {
    const { host, runDownload } = await setUpDownload({
      onFirstChunk: () => host.runScript(OVERWRITE_START_SCRIPT),
    });
    host.restrictPrograms(['sha256sum']);
    finishHashFirst(host);

    expect((await runDownload()).status).toBe('mismatch');
  });

  describe('after a mismatch', () => {
    const onFirstChunk = ({ host }) => host.runScript(OVERWRITE_START_SCRIPT);

    it('replaces the download with its retry', async () => {
      const { service, runDownload } = await setUpDownload({ onFirstChunk });

      await service.waitForDownload(await service.retryDownload(await runDownload()));

      expect(service.listDownloads()).toMatchObject([{ status: 'verified' }]);
    });

    it('keeps the file if the retry fails', async () => {
      const { host, service, runDownload, findStoredFile } = await setUpDownload({ onFirstChunk });
      const download = await runDownload();
      host.runScript('rm data.bin');

      await service.waitForDownload(await service.retryDownload(download));

      expect(await findStoredFile(download)).toBeDefined();
    });
  });

  it.each([
    ['sftpNoSuchFile', 'true'],
    ['pathIsDirectory', 'mkdir target'],
    ['pathIsSpecialFile', 'mkfifo target'],
  ])('fails with %s', async (code, script) => {
    const { host, runDownload } = await setUpDownload();
    host.runScript(script);

    expect(await runDownload(`${host.homeDirectory}/target`)).toMatchObject({
      status: 'failed',
      error: { code },
    });
  });

  it('fails with sftpPermissionDenied', async () => {
    const { host, runDownload } = await setUpDownload();
    // File modes do not stop root, so the server denies the request itself.
    host.openSubsystem = async () => spawnSftpServer(host.homeDirectory, ['-P', 'open']);

    expect((await runDownload()).error.code).toBe('sftpPermissionDenied');
  });

  it('removes the partial file when the phone is full', async () => {
    const { runDownload, findStoredFile } = await setUpDownload({
      onFirstChunk() {
        throw new AppError('deviceStorageFull', 'ENOSPC');
      },
    });

    const download = await runDownload();

    expect(download.error.code).toBe('deviceStorageFull');
    expect(await findStoredFile(download)).toBeUndefined();
  });

  it('leaves nothing of a cancelled download', async () => {
    const { service, runDownload, findStoredFile } = await setUpDownload({
      onFirstChunk: () => service.removeDownload(service.listDownloads()[0].id),
    });

    const download = await runDownload();
    await waitUntil(() => service.listDownloads().length === 0);

    expect(await findStoredFile(download)).toBeUndefined();
  });

  it('removes the partial file of a download that a relaunch interrupted', async () => {
    const { host, adapters, service, runDownload, findStoredFile } = await setUpDownload({
      onFirstChunk: () => service.dispose(),
    });
    const download = await runDownload();

    const relaunchedService = await startService(host, adapters);
    await waitUntil(() => relaunchedService.listDownloads()[0].status === 'failed');

    expect(await findStoredFile(download)).toBeUndefined();
  });
});
