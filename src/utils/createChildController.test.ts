import { getEventListeners } from 'node:events';
import { createChildController } from './createChildController';

it('aborts with its parent', () => {
  const parentController = new AbortController();
  const { signal } = createChildController(parentController.signal);

  parentController.abort();

  expect(signal.aborted).toBe(true);
});

it('starts aborted if its parent has already aborted', () => {
  expect(createChildController(AbortSignal.abort()).signal.aborted).toBe(true);
});

it('removes its listener from the parent when it aborts', () => {
  const { signal } = new AbortController();

  createChildController(signal).abort();

  expect(getEventListeners(signal, 'abort')).toEqual([]);
});
