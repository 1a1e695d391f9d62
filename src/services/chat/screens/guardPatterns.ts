// Parts of a ComposerGuard. The host matches bytewise, so a non-ASCII character must be in a group
// to be repeated, and never in a bracket expression.

export const LINE_START = '(^|\n)';
export const REST_OF_LINE = '[^\n]*\n';
export const RULE_LINE = `───${REST_OF_LINE}`;
export const INDENTED_LINES = `( ${REST_OF_LINE})*`;

/** A dialog's key hints or bottom border, in the last three lines. */
export const DIALOG_FOOTER = `([Ee]sc to cancel|[Ee]nter (to )?(select|confirm|submit)|╯)(${REST_OF_LINE}){1,3}$`;

/** Matches the command line of `programName`, whether it is a binary or a script. */
export function buildCommandPattern(programName: string): string {
  const directory = '([^ ]*/)?';
  const interpreter = `(${directory}(node|bun)( -[^ ]+)* )?`;
  return `^${interpreter}${directory}[.]?${programName}([.](m?js|exe))?( |$)`;
}
