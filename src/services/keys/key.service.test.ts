import { buildLocalFile } from '../../../test/fakes/fakeFiles';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { generateKeyPair } from '../../protocols/ssh/keys/generateKeyPair';

it('generates an Ed25519 key', async () => {
  const { runtime } = await startTestRuntime();

  await runtime.keyService.generateKey('Phone');

  expect(runtime.keyService.listKeys()).toMatchObject([{ name: 'Phone', keyType: 'ssh-ed25519' }]);
});

it('names an imported key after its comment', async () => {
  const { runtime } = await startTestRuntime();
  const keyText = generateKeyPair('dev@laptop').privateKeyText;

  await runtime.keyService.importKey({ keyText, fallbackName: 'id_ed25519' });

  expect(runtime.keyService.listKeys()).toMatchObject([{ name: 'dev@laptop' }]);
});

it('keeps the id of a key that is imported again', async () => {
  const { runtime } = await startTestRuntime();
  const keyImport = { keyText: generateKeyPair('').privateKeyText, fallbackName: 'id_ed25519' };
  const firstId = await runtime.keyService.importKey(keyImport);

  expect(await runtime.keyService.importKey(keyImport)).toBe(firstId);
});

it('refuses a file that is too large for a key', async () => {
  const { runtime, adapters } = await startTestRuntime();
  adapters.filePicker.queuedFiles.push({ ...buildLocalFile('movie.mp4', ''), sizeBytes: 2e9 });

  await expect(runtime.keyService.pickKeyFile()).rejects.toMatchObject({ code: 'keyTooLarge' });
});
