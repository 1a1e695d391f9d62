/** Runs inside Hermes, whose only I/O is `print` and the source lines that its REPL reads. */
declare function print(text: string): void;

type Callback = (value: string) => void;

const callbacksById = new Map<number, Callback>();
const immediateTasks: (() => void)[] = [];
let lastCallbackId = 0;

export function registerCallback(callback: Callback): number {
  lastCallbackId += 1;
  callbacksById.set(lastCallbackId, callback);
  return lastCallbackId;
}

export function removeCallback(callbackId: number): void {
  callbacksById.delete(callbackId);
}

/** Calls one of the host functions in runOnHermes.ts. */
export function callHost(functionName: string, ...args: unknown[]): void {
  print(`callHost ${JSON.stringify([functionName, ...args])}`);
}

Object.assign(globalThis, {
  // Hermes schedules promise reactions through this global.
  setImmediate: (task: () => void) => immediateTasks.push(task),
  invokeCallback(callbackId: number, value: string): void {
    try {
      callbacksById.get(callbackId)?.(value);
      while (immediateTasks.length > 0) {
        immediateTasks.shift()?.();
      }
    } catch (error) {
      callHost('rejectRun', (error as Error).stack);
    }
  },
});
