import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { setUpScriptedHost } from '../../../test/support/preview/setUpScriptedHost';
import { captureFrame } from './captureFrame';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a000d0aff', 'hex');
const JPEG_BYTES = Buffer.from('ffd8ffe0000a', 'hex');
const PNG_URI = `data:image/png;base64,${PNG_BYTES.toString('base64')}`;
const ANDROID = { kind: 'android', id: 'emulator-5554' };

const { runCommand, getPath, writeProgram } = setUpScriptedHost();

beforeEach(() => {
  writeFileSync(getPath('screen.png'), PNG_BYTES);
  writeFileSync(getPath('screen.jpeg'), JPEG_BYTES);
  writeProgram('adb', 'cat ~/screen.png');
});

it("reads a simulator's frame from the file that simctl writes", async () => {
  writeProgram('xcrun', 'echo "Note: No display specified."; mv ~/screen.jpeg "$6"');

  const { dataUri } = await captureFrame(runCommand, { kind: 'simulator', id: 'A1' });

  expect(dataUri).toBe(`data:image/jpeg;base64,${JPEG_BYTES.toString('base64')}`);
});

it('skips a warning that precedes the PNG', async () => {
  writeProgram('adb', 'echo "[Warning] Multiple displays were found"; cat ~/screen.png');

  expect((await captureFrame(runCommand, ANDROID)).dataUri).toBe(PNG_URI);
});

it('transfers no image while the screen is unchanged', async () => {
  const previousFrame = await captureFrame(runCommand, ANDROID);
  const runWithLimit = (command) =>
    runCommand(command, { maxOutputBytes: previousFrame.checksum.length + 1 });

  expect(await captureFrame(runWithLimit, ANDROID, { previousFrame })).toBe(previousFrame);
});

it('passes the serial as one literal argument', async () => {
  writeProgram('adb', 'printf %s "$2" > ~/serial; cat ~/screen.png');

  await captureFrame(runCommand, { ...ANDROID, id: "it's $HOME" });

  expect(readFileSync(getPath('serial'), 'utf8')).toBe("it's $HOME");
});

it('leaves no file on the computer', async () => {
  await captureFrame(runCommand, ANDROID);

  expect(readdirSync(getPath('tmp'))).toEqual([]);
});

it.each(['echo "device not found" >&2; exit 1', 'echo "not an image"'])(
  'fails if adb runs %j',
  async (script) => {
    writeProgram('adb', script);

    await expect(captureFrame(runCommand, ANDROID)).rejects.toMatchObject({
      code: 'captureFailed',
    });
  },
);
