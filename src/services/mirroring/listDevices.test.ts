import { setUpScriptedHost } from '../../../test/support/preview/setUpScriptedHost';
import { listDevices } from './listDevices';

const { runCommand, setOutput } = setUpScriptedHost();

it('lists nothing on a computer without either tool', async () => {
  expect(await listDevices(runCommand)).toEqual([]);
});

it('lists only the simulators that have finished booting', async () => {
  const devices = {
    'com.apple.CoreSimulator.SimRuntime.watchOS-26-0': [],
    'com.apple.CoreSimulator.SimRuntime.iOS-26-2': [
      { udid: 'A1', name: 'iPhone 17', state: 'Booted', isAvailable: true },
      { udid: 'B2', name: 'iPad Air', state: 'Booting', isAvailable: true },
    ],
  };
  setOutput('xcrun', [JSON.stringify({ devices })]);

  expect(await listDevices(runCommand)).toEqual([
    { kind: 'simulator', id: 'A1', name: 'iPhone 17', system: 'iOS 26.2', state: 'ready' },
  ]);
});

it.each([
  ['emulator-5554   device product:p model:Pixel_9 device:d transport_id:1', 'Pixel 9', 'ready'],
  ['adb-R5-x._adb-tls-connect._tcp device product:p model:SM_S931B\r', 'SM S931B', 'ready'],
  ['R5CT10   unauthorized usb:1-1 transport_id:2', 'R5CT10', 'unauthorized'],
  ['R5CT10   no permissions (missing udev rules?)', 'R5CT10', 'unauthorized'],
  ['R5CT10\toffline', 'R5CT10', 'offline'],
])('parses the adb line %j', async (line, name, state) => {
  setOutput('adb', ['* daemon started successfully', 'List of devices attached', line, '']);

  expect(await listDevices(runCommand)).toMatchObject([{ kind: 'android', name, state }]);
});
