import { listDevices } from '../devices/deviceStore';
import { sendTestEvent } from '../devices/pairing';
import { getErrorMessage } from '../errors';

export async function sendTestToAllDevices(): Promise<void> {
  const devices = listDevices();
  if (devices.length === 0) {
    throw new Error('no phone is paired');
  }
  for (const device of devices) {
    try {
      await sendTestEvent(device);
      console.log(`Sent a test to ${device.deviceName}.`);
    } catch (error) {
      console.error(`Could not send a test to ${device.deviceName}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}
