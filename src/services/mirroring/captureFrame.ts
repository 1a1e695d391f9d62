import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { MirrorDevice } from '../../types/preview.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeBase64, LINE_FEED } from '../../utils/encoding';
import { ADB_PATH_SCRIPT } from './listDevices';

const MAX_FRAME_EDGE_PIXELS = 1_400;
/** On a device with several displays, a warning of about 350 bytes precedes the image. */
const MAX_PREAMBLE_BYTES = 4_096;

const CAPTURE_METHODS = {
  // simctl writes by rename, so it needs a real file.
  simulator: {
    script: 'xcrun simctl io "$1" screenshot --type=jpeg "$frame" >&2',
    format: 'jpeg',
    signature: [0xff, 0xd8, 0xff],
  },
  android: {
    script: `${ADB_PATH_SCRIPT}; adb -s "$1" exec-out screencap -p >"$frame"`,
    format: 'png',
    signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  },
};

export interface Frame {
  dataUri: string;
  checksum: string;
}

interface CaptureOptions {
  /** Returned as it is, with no image transferred, if the screen has not changed. */
  previousFrame?: Frame;
  signal?: AbortSignal;
}

/** The script prints a checksum line, and then the image unless that checksum equals `$2`. */
function buildCaptureScript(kind: MirrorDevice['kind']): string {
  const { script, format } = CAPTURE_METHODS[kind];
  return [
    'frame_directory=$(mktemp -d) || exit',
    `trap 'rm -rf "$frame_directory"' EXIT`,
    'trap "exit 1" HUP PIPE TERM',
    `frame=$frame_directory/frame.${format}`,
    `${script} || exit`,
    'checksum=$(cksum <"$frame") || exit',
    'echo "$checksum"',
    'test "$checksum" = "$2" && exit',
    // Only macOS has sips. Elsewhere the image keeps its size.
    `sips -Z ${MAX_FRAME_EDGE_PIXELS} "$frame" >/dev/null 2>&1`,
    'cat "$frame"',
  ].join('\n');
}

export async function captureFrame(
  runCommand: RunCommand,
  { kind, id }: MirrorDevice,
  { previousFrame, signal }: CaptureOptions = {},
): Promise<Frame> {
  const command = { script: buildCaptureScript(kind), args: [id, previousFrame?.checksum ?? ''] };
  const { stdout, stderr, exitStatus } = await runCommand(command, { signal });
  if (exitStatus !== 0) {
    throw new AppError('captureFailed', `exitStatus ${exitStatus}: ${stderr.trim()}`);
  }
  const checksum = decodeUtf8(stdout.subarray(0, stdout.indexOf(LINE_FEED)));
  if (checksum === previousFrame?.checksum) {
    return previousFrame;
  }
  const { format, signature } = CAPTURE_METHODS[kind];
  const imageOffset = stdout
    .subarray(0, MAX_PREAMBLE_BYTES)
    .findIndex((_, offset) => signature.every((byte, index) => stdout[offset + index] === byte));
  if (imageOffset === -1) {
    throw new AppError('captureFailed', `the capture of device ${id} has no ${format} signature`);
  }
  const dataUri = `data:image/${format};base64,${encodeBase64(stdout.subarray(imageOffset))}`;
  return { dataUri, checksum };
}
