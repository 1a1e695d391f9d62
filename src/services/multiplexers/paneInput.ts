import { compact, trimEnd } from 'es-toolkit';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { encodePaste } from '../terminal/pasteEncoding';
import { buildFindScript } from './multiplexerCommands';
import type { ComposerGuard, DialogGuard, PaneKey, RemotePane } from './pane.types';
import { paneAdapters } from './paneAdapters';

/** Gemini CLI treats an Enter that follows a paste at once as part of the paste. */
const SUBMIT_DELAY_SECONDS = 0.5;
/** The start of a tall dialog is in the pane's history. */
const MAX_DIALOG_LINE_COUNT = 500;

const COMMAND_MISMATCH_EXIT_STATUS = 71;
const NO_COMPOSER_EXIT_STATUS = 72;
const COMPOSER_LOST_EXIT_STATUS = 73;
const DIALOG_MISMATCH_EXIT_STATUS = 74;

const ERROR_CODES_BY_EXIT_STATUS: Record<number, ErrorCode> = {
  [COMMAND_MISMATCH_EXIT_STATUS]: 'agentNotRunning',
  [NO_COMPOSER_EXIT_STATUS]: 'composerNotFocused',
  [COMPOSER_LOST_EXIT_STATUS]: 'messageNotSubmitted',
  [DIALOG_MISMATCH_EXIT_STATUS]: 'dialogChanged',
};

/** `$5` is the `composerPattern`, and `$6` the `dialogPattern`. */
const SUBMIT_SCRIPT = `has_composer() {
  screen=$(print_screen "$1" "$2" 0 | LC_ALL=C tr '\\n' '\\r')
  printf '%s\\n' "$screen" | match_pattern "$5" && ! printf '%s\\n' "$screen" | match_pattern "$6"
}
has_composer "$@" || exit ${NO_COMPOSER_EXIT_STATUS}
paste_text "$1" "$2" "$text" || exit
sleep ${SUBMIT_DELAY_SECONDS}
has_command "$@" && has_composer "$@" || exit ${COMPOSER_LOST_EXIT_STATUS}
send_key "$1" "$2" "$4"`;

const DIALOG_KEY_SCRIPT = `case $(print_screen "$1" "$2" ${MAX_DIALOG_LINE_COUNT}) in
  *"$text") send_key "$1" "$2" "$4" ;;
  *) exit ${DIALOG_MISMATCH_EXIT_STATUS} ;;
esac`;

interface GuardedInput {
  /** Reads `text` from `$text`, `key` from `$4` and `patterns` from `$5` onwards. */
  script: string;
  text: string;
  key: PaneKey;
  commandPattern: string;
  patterns?: string[];
}

/** Drops blank lines and trailing spaces, and terminates each line, as `print_screen` does. */
export function normalizeScreen(lines: readonly string[]): string {
  return `${compact(lines.map((line) => trimEnd(line, ' '))).join('\n')}\n`;
}

/** All of stdin is read before any check, because a slow link delays it and a drop truncates it. */
function buildGuardScript({ multiplexerKind }: RemotePane, stdinByteCount: number): string {
  const adapter = paneAdapters[multiplexerKind];
  return `text=$(cat); [ $(printf %s "$text" | wc -c) -eq ${stdinByteCount} ] || exit
${buildFindScript(multiplexerKind)} || exit ${COMMAND_MISMATCH_EXIT_STATUS}
capture_pane() (\n${adapter.captureScript}\n)
print_commands() (\n${adapter.printCommandsScript}\n)
paste_text() (\n${adapter.pasteScript}\n)
send_key() (\n${adapter.sendKeyScript}\n)
match_pattern() { LC_ALL=C grep -Eq -- "$1"; }
print_screen() { capture_pane "$@" | LC_ALL=C sed 's/ *$//;/^$/d'; }
has_command() { print_commands "$1" "$2" | match_pattern "$3"; }
has_command "$@" || exit ${COMMAND_MISMATCH_EXIT_STATUS}`;
}

async function sendGuardedInput(
  runCommand: RunCommand,
  pane: RemotePane,
  { script, text, key, commandPattern, patterns = [] }: GuardedInput,
): Promise<void> {
  const { multiplexerKind, multiplexerName, paneId } = pane;
  if (!pane.isAddressable) {
    throw new AppError('paneNotAddressable', `${multiplexerKind} cannot address paneId ${paneId}`);
  }
  const keyName =
    typeof key === 'string' ? paneAdapters[multiplexerKind].keyNames[key] : key.character;
  const stdin = encodeUtf8(text);
  const result = await runCommand(
    {
      script: `${buildGuardScript(pane, stdin.length)}\n${script}`,
      args: [multiplexerName, paneId, commandPattern, keyName, ...patterns],
    },
    { stdin },
  );
  const errorCode = ERROR_CODES_BY_EXIT_STATUS[result.exitStatus];
  if (errorCode) {
    throw new AppError(errorCode, `guard exitStatus ${result.exitStatus} for paneId ${paneId}`);
  }
  requireSuccess(result);
}

/** Pastes `text` and presses Enter. The host checks `guard` before each of the two. */
export async function submitPaneText(
  runCommand: RunCommand,
  pane: RemotePane,
  text: string,
  { commandPattern, composerPattern, dialogPattern }: ComposerGuard,
): Promise<void> {
  await sendGuardedInput(runCommand, pane, {
    script: SUBMIT_SCRIPT,
    text: encodePaste(text, false),
    key: 'enter',
    commandPattern,
    // grep matches within one line, so the screen and the patterns both use CR between rows.
    patterns: [composerPattern, dialogPattern].map((pattern) => pattern.replaceAll('\n', '\r')),
  });
}

/** Presses `key` if the host finds that the pane still shows the dialog in `guard`. */
export function sendDialogKey(
  runCommand: RunCommand,
  pane: RemotePane,
  key: PaneKey,
  { commandPattern, screenSuffix }: DialogGuard,
): Promise<void> {
  const text = trimEnd(screenSuffix, '\n');
  return sendGuardedInput(runCommand, pane, {
    script: DIALOG_KEY_SCRIPT,
    text,
    key,
    commandPattern,
  });
}
