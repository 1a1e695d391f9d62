export type ModelReply =
  | { type: 'message'; text: string }
  | { type: 'command'; command: string }
  | { type: 'edit'; filePath: string; oldLine: string; newLine: string }
  | { type: 'question'; question: object };

/** What differs between the agent CLIs that the interop tests run. */
export interface AgentProfile {
  /** Returns the files to write, by path relative to the home directory. */
  buildConfigFiles(modelUrl: string, projectDirectory: string): Record<string, string>;
  environment: Record<string, string>;
  /** Returns the `data` of the server-sent events that carry `reply`. */
  formatReply(reply: ModelReply, replyId: string): string[];
  /** The dialog that asks to trust new hooks, and the keys that accept it. */
  trustDialog?: { text: string; keys: string[] };
  composerText: string;
  approvalDialog: { text: string; approveKey: string };
  /** Arguments that stop a background process that outlives the pane. */
  stopArgs?: string[];
}
