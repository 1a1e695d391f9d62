import { range } from 'es-toolkit';
import { startTestRuntime } from '../../../test/support/startTestRuntime';

const SAVE_DRAFT = {
  label: ' save ',
  steps: [{ key: 'Escape' }, { text: ':w' }, { key: 'Enter' }],
};

async function startShortcuts(overrides?) {
  const { runtime, adapters } = await startTestRuntime(overrides);
  return {
    ...runtime.shortcutService,
    getShortcuts: () => runtime.shortcutStore.getState().shortcuts,
    readAfterRelaunch: async () => (await startShortcuts(adapters)).getShortcuts(),
  };
}

it('starts with Shift-Tab, Ctrl-C and a new line that does not submit', async () => {
  const shortcuts = (await startShortcuts()).getShortcuts();
  expect(shortcuts.slice(0, 3).map(({ bytes }) => bytes)).toEqual(['\x1b[Z', '\x03', '\x1b\r']);
});

it('adds a shortcut of keys and text after the defaults', async () => {
  const service = await startShortcuts();
  const defaults = service.getShortcuts();
  await service.addShortcut(SAVE_DRAFT);
  expect(service.getShortcuts()).toMatchObject([...defaults, { label: 'save', bytes: '\x1b:w\r' }]);
});

it('edits a shortcut without moving it', async () => {
  const service = await startShortcuts();
  await service.updateShortcut(service.getShortcuts()[1].id, SAVE_DRAFT);
  expect(service.getShortcuts()[1].bytes).toBe('\x1b:w\r');
});

it('keeps a new order across a relaunch', async () => {
  const service = await startShortcuts();
  const [firstId, secondId, thirdId, ...otherIds] = service.getShortcuts().map(({ id }) => id);
  await service.moveShortcut(firstId, 2);
  expect((await service.readAfterRelaunch()).map(({ id }) => id)).toEqual([
    secondId,
    thirdId,
    firstId,
    ...otherIds,
  ]);
});

it('writes only the two swapped shortcuts after a deletion', async () => {
  const service = await startShortcuts();
  const [firstId, secondId] = service.getShortcuts().map(({ id }) => id);
  await service.deleteShortcut(firstId);
  const listener = jest.fn();
  service.onChange(listener);
  await service.moveShortcut(secondId, 1);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not restore the defaults after all were deleted', async () => {
  const service = await startShortcuts();
  await Promise.all(service.getShortcuts().map(({ id }) => service.deleteShortcut(id)));
  expect(await service.readAfterRelaunch()).toEqual([]);
});

it('keeps 300 shortcuts added at once in order', async () => {
  const service = await startShortcuts();
  const labels = range(300).map(String);
  await Promise.all(labels.map((label) => service.addShortcut({ ...SAVE_DRAFT, label })));
  expect(
    service
      .getShortcuts()
      .slice(-300)
      .map(({ label }) => label),
  ).toEqual(labels);
});
