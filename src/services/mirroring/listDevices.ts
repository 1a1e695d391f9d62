import * as z from 'zod';
import type { RunCommand, RunCommandOptions } from '../../protocols/remoteCommand.types';
import type { MirrorDevice } from '../../types/preview.types';
import { decodeUtf8 } from '../../utils/encoding';
import { jsonTextSchema } from '../../utils/jsonSchema';

/** The SDK's adb comes first, because a client of another version restarts the running server. */
export const ADB_PATH_SCRIPT = [
  'for directory in ~/Android/Sdk ~/Library/Android/sdk "$ANDROID_HOME"',
  'do test -x "$directory/platform-tools/adb" && PATH=$directory/platform-tools:$PATH',
  'done',
].join('; ');

const LIST_SIMULATORS_SCRIPT = 'xcrun simctl list devices booted --json';
const LIST_ANDROID_SCRIPT = `${ADB_PATH_SCRIPT}; adb devices -l`;
const ADB_DEVICE_LINE = /^(\S+)\s+(device|offline|unauthorized|no permissions)\b/;
const ADB_STATES: Record<string, MirrorDevice['state']> = { device: 'ready', offline: 'offline' };

const simulatorSchema = z.object({ udid: z.string(), name: z.string(), state: z.string() });
const simulatorListSchema = jsonTextSchema.pipe(
  z.object({ devices: z.record(z.string(), z.array(simulatorSchema)) }),
);

/** Turns `com.apple.CoreSimulator.SimRuntime.iOS-26-2` into `iOS 26.2`. */
function formatRuntime(runtimeId: string): string {
  return runtimeId.replace(/^.*\./, '').replace('-', ' ').replace(/-/g, '.');
}

function parseSimulators(output: string): MirrorDevice[] {
  const simulatorsByRuntime = simulatorListSchema.safeParse(output).data?.devices ?? {};
  return Object.entries(simulatorsByRuntime).flatMap(([runtimeId, simulators]) => {
    const system = formatRuntime(runtimeId);
    return simulators
      .filter(({ state }) => state === 'Booted')
      .map(({ udid, name }): MirrorDevice => ({
        kind: 'simulator',
        id: udid,
        name,
        system,
        state: 'ready',
      }));
  });
}

function parseAndroidDevices(output: string): MirrorDevice[] {
  return output.split('\n').flatMap((line): MirrorDevice[] => {
    const [, id, adbState = ''] = ADB_DEVICE_LINE.exec(line) ?? [];
    if (id === undefined) {
      return [];
    }
    const name = / model:(\S+)/.exec(line)?.[1]?.replace(/_/g, ' ') ?? id;
    const state = ADB_STATES[adbState] ?? 'unauthorized';
    return [{ kind: 'android', id, name, system: 'Android', state }];
  });
}

/** Lists the booted simulators and attached Android devices. A missing tool contributes none. */
export async function listDevices(
  runCommand: RunCommand,
  options?: RunCommandOptions,
): Promise<MirrorDevice[]> {
  const readOutput = async (script: string) =>
    decodeUtf8((await runCommand({ script }, options)).stdout);
  const deviceLists = await Promise.all([
    readOutput(LIST_SIMULATORS_SCRIPT).then(parseSimulators),
    readOutput(LIST_ANDROID_SCRIPT).then(parseAndroidDevices),
  ]);
  return deviceLists.flat();
}
