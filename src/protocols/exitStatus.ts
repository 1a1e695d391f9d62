export const COMMAND_NOT_FOUND_STATUS = 127;
/** A shell reports a command that a signal ended as this plus the signal number. */
export const SIGNAL_EXIT_STATUS_BASE = 128;
