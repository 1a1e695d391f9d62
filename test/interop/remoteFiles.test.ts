import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { subHours } from 'date-fns';
import { MAX_TEXT_BYTES, readFilePreview } from '../../src/services/files/readFilePreview';
import { listRemoteDirectory } from '../../src/services/files/remoteFiles';
import { uploadAttachment } from '../../src/services/files/uploadAttachment';
import { buildLocalFile } from '../fakes/fakeFiles';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { createTestHost } from '../support/files/createTestHost';

const ATTACHMENT_DIRECTORY = '.cache/holdfast/attachments';

describeWithPrograms('uploadAttachment', ['sshd'], () => {
  it('copies the file', async () => {
    const content = randomBytes(200_000);

    const remotePath = await uploadAttachment(createTestHost(), buildLocalFile('a.png', content));

    expect(readFileSync(remotePath).equals(content)).toBe(true);
  });

  it('makes the file and an existing directory private', async () => {
    const host = createTestHost();
    host.runScript(`mkdir -p -m 777 ${ATTACHMENT_DIRECTORY}`);

    const remotePath = await uploadAttachment(host, buildLocalFile('a.txt', 'text'));

    const modes = [path.dirname(remotePath), remotePath].map(
      (target) => statSync(target).mode & 0o777,
    );
    expect(modes).toEqual([0o700, 0o600]);
  });

  it('keeps two files of the same name, even one that contains ../', async () => {
    const host = createTestHost();

    await uploadAttachment(host, buildLocalFile('/../../a.txt', 'first'));
    await uploadAttachment(host, buildLocalFile('/../../a.txt', 'second'));

    expect(readdirSync(path.join(host.homeDirectory, ATTACHMENT_DIRECTORY))).toHaveLength(2);
  });

  it.each([
    ['keeps', 7 * 24 - 1, true],
    ['removes', 7 * 24 + 1, false],
  ])('%s an attachment that is %i hours old', async (_title, ageHours, isExpected) => {
    const host = createTestHost();
    const oldPath = await uploadAttachment(host, buildLocalFile('old.txt', 'old'));
    const modifiedAt = subHours(new Date(), ageHours);
    utimesSync(oldPath, modifiedAt, modifiedAt);

    await uploadAttachment(host, buildLocalFile('new.txt', 'new'));

    expect(existsSync(oldPath)).toBe(isExpected);
  });

  it('leaves no partial file after a cancellation', async () => {
    const host = createTestHost();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const upload = uploadAttachment(host, buildLocalFile('a.bin', randomBytes(3_000_000)), options);

    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
    expect(readdirSync(path.join(host.homeDirectory, ATTACHMENT_DIRECTORY))).toEqual([]);
  });
});

describeWithPrograms('listRemoteDirectory', ['sshd'], () => {
  it('lists directories and links to them before files', async () => {
    const host = createTestHost();
    host.runScript('mkdir src; touch B.txt a.txt; ln -s src link; ln -s missing dangling');

    const entries = await listRemoteDirectory(host, host.homeDirectory);

    expect(entries.map(({ name }) => name)).toEqual(['link', 'src', 'a.txt', 'B.txt', 'dangling']);
  });
});

describeWithPrograms('readFilePreview', ['sshd'], () => {
  it.each([
    ['windows.txt', '\uFEFFone\r\ntwo\r\n', { kind: 'text', text: 'one\ntwo\n' }],
    ['logo.PNG', 'abc', { kind: 'image', uri: 'data:image/png;base64,YWJj' }],
    ['empty.txt', '', { kind: 'empty' }],
    ['program', 'a\0b', { kind: 'binary', sizeBytes: 3 }],
    ['large.log', 'x'.repeat(MAX_TEXT_BYTES + 1), { kind: 'tooLarge' }],
  ])('reads %s', async (name, content, expected) => {
    const host = createTestHost();

    expect(await readFilePreview(host, host.writeFile(name, content))).toMatchObject(expected);
  });
});
