import type { EntryContent } from '../../../types/chat.types';
import type { ComposerGuard, PaneKey } from '../../multiplexers/pane.types';

/** How one agent draws its pane. */
export interface AgentProfile {
  guard: ComposerGuard;
  /** Matches the line that shows that a turn is in progress. */
  busyPattern: RegExp;
  /** Its last match is where the composer starts. */
  composerStartPattern: RegExp;
  /** Matches from the line feed before a dialog to the end of the screen. */
  dialogAreaPattern: RegExp;
  /** Matches the text of an approval dialog, without its frame. */
  approvalPattern: RegExp;
  /** Matches what precedes the question in a question dialog, without its frame. */
  questionHeaderPattern: RegExp;
  /** Matches the area of a dialog that hides part of its request. */
  truncationPattern: RegExp;
  /** Matches text that starts in the first column of a sidebar beside the conversation. */
  sidebarPattern?: RegExp;
  /** Allows the request once. */
  approveKey: PaneKey;
  isBlockStart: (line: string, previousLine: string) => boolean;
  /** Returns `undefined` for a block that is not part of the conversation. */
  parseBlock: (lines: string[], columnCount: number) => EntryContent | undefined;
}
