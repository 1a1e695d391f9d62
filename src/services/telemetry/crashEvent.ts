import type { CrashEvent } from '../../types/telemetry.types';

const MAX_FRAME_COUNT = 30;
const ERROR_CLASS_PATTERN = /^[A-Za-z_$][\w$]{0,63}$/;
const FRAME_POSITION_PATTERN = /^\s+at .*:(\d{1,9}):(\d{1,9})\)?$/;
const FRAME_FUNCTION_PATTERN = /^\s+at (?:async |new )?([\w$.<>?]{1,100}) /;

/** The message is removed first, because it can quote text that looks like a frame. */
function getFrameLines({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  return messageIndex === -1 ? [] : stack.slice(messageIndex + message.length).split('\n');
}

function parseFrame(frameLine: string): CrashEvent['stackFrames'] {
  const position = FRAME_POSITION_PATTERN.exec(frameLine);
  const functionName = FRAME_FUNCTION_PATTERN.exec(frameLine)?.[1] ?? '?';
  return position ? [{ functionName, line: Number(position[1]), column: Number(position[2]) }] : [];
}

/** Keeps the class and the code positions of `error`, and neither its message nor any path. */
export function toCrashEvent(error: unknown): CrashEvent {
  if (!(error instanceof Error)) {
    return { name: 'crash', errorClass: typeof error, stackFrames: [] };
  }
  return {
    name: 'crash',
    errorClass: ERROR_CLASS_PATTERN.test(error.name) ? error.name : 'Error',
    stackFrames: getFrameLines(error).flatMap(parseFrame).slice(0, MAX_FRAME_COUNT),
  };
}
