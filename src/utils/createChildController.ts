/** Returns a controller that also aborts when `parentSignal` does. Abort it to remove its listener. */
export function createChildController(parentSignal: AbortSignal | undefined): AbortController {
  const controller = new AbortController();
  const abortChild = () => controller.abort();
  parentSignal?.addEventListener('abort', abortChild);
  controller.signal.addEventListener('abort', () =>
    parentSignal?.removeEventListener('abort', abortChild),
  );
  if (parentSignal?.aborted) {
    abortChild();
  }
  return controller;
}
