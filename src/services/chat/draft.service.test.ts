import { buildHost } from '../../../test/builders/buildHost';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { waitUntil } from '../../../test/support/waitUntil';

const host = buildHost();
const target = { hostId: host.id, multiplexerKind: 'tmux', multiplexerName: 'my é work' } as const;

async function startWithSavedDraft(text: string) {
  const { runtime, adapters } = await startTestRuntime();
  const countDrafts = async () =>
    (await runtime.secretStorage.listSecretIds()).filter((id) => id.includes('draft')).length;
  await runtime.hostRepository.saveRecord(host);
  runtime.draftService.setDraft(target, text);
  runtime.draftService.flushDrafts();
  await waitUntil(countDrafts);
  return { runtime, adapters, countDrafts };
}

it('restores a draft after a relaunch', async () => {
  const { adapters } = await startWithSavedDraft('Use Redis\nplease');

  const { runtime } = await startTestRuntime(adapters);
  await runtime.draftService.loadDraft(target);

  expect(runtime.draftService.getDraft(target)).toBe('Use Redis\nplease');
});

it('keeps what is typed while the saved draft loads', async () => {
  const { runtime } = await startTestRuntime((await startWithSavedDraft('Old')).adapters);

  const loadPromise = runtime.draftService.loadDraft(target);
  runtime.draftService.setDraft(target, 'New');
  await loadPromise;

  expect(runtime.draftService.getDraft(target)).toBe('New');
});

it('has a separate draft for each session', async () => {
  const { runtime } = await startWithSavedDraft('Use Redis');

  expect(runtime.draftService.getDraft({ ...target, multiplexerName: 'web' })).toBe('');
});

it('keeps drafts out of unencrypted storage', async () => {
  const { adapters } = await startWithSavedDraft('Use Redis');

  expect(JSON.stringify(await adapters.storage.readAllEntries())).not.toContain('Redis');
});

it('erases the drafts of a deleted host', async () => {
  const { runtime, countDrafts } = await startWithSavedDraft('Use Redis');

  await runtime.hostRepository.removeRecord(host.id);

  await expect(waitUntil(async () => (await countDrafts()) === 0)).resolves.toBe(true);
});
