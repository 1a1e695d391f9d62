export const COMMAND_NOT_FOUND_STATUS = 127;
/** A shell reports a command that a signal ended as this plus the signal number. */
export const SIGNAL_EXIT_STATUS_BASE = 128;

/** The signals of RFC 4254, section 6.10, whose numbers are the same on every Unix. */
const SIGNAL_NUMBERS = new Map(
  Object.entries({
    HUP: 1,
    INT: 2,
    QUIT: 3,
    ILL: 4,
    ABRT: 6,
    FPE: 8,
    KILL: 9,
    SEGV: 11,
    PIPE: 13,
    ALRM: 14,
    TERM: 15,
  }),
);

/** `signalName` has no SIG prefix. An unknown one gives SIGNAL_EXIT_STATUS_BASE. */
export function getSignalExitStatus(signalName: string): number {
  return SIGNAL_EXIT_STATUS_BASE + (SIGNAL_NUMBERS.get(signalName) ?? 0);
}
