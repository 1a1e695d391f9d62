import type { Agent } from '../../src/protocols/envelope/payloads';

/** Identifies the host helper's entries in a settings file. */
export const HOOK_COMMAND_PREFIX = '"$HOME/.holdfast/helper" handle-hook';

type HookAgent = Exclude<Agent, 'opencode'>;

interface HookDeclaration {
  matcher?: string;
  /** In seconds, except for Gemini CLI, which reads milliseconds. */
  timeout: number;
}

const DECLARATIONS: Record<HookAgent, Record<string, HookDeclaration>> = {
  claude: {
    SessionStart: { timeout: 15 },
    // Claude Code shows its own dialog while this hook waits for the phone.
    PermissionRequest: { timeout: 86_400 },
    PostToolUse: { timeout: 15 },
    PostToolUseFailure: { timeout: 15 },
    Stop: { timeout: 15 },
    StopFailure: { timeout: 15 },
    SubagentStop: { timeout: 15 },
    Interrupt: { timeout: 3 },
    SessionEnd: { timeout: 3 },
  },
  codex: {
    SessionStart: { timeout: 15 },
    PermissionRequest: { timeout: 15 },
    PreToolUse: { matcher: '^request_user_input$', timeout: 15 },
    Stop: { timeout: 15 },
    Interrupt: { timeout: 3 },
    SessionEnd: { timeout: 3 },
  },
  gemini: {
    BeforeAgent: { timeout: 15_000 },
    BeforeTool: { matcher: '^ask_user$', timeout: 15_000 },
    Notification: { timeout: 15_000 },
    AfterTool: { timeout: 15_000 },
    AfterAgent: { timeout: 15_000 },
    SessionEnd: { timeout: 3_000 },
  },
};

/** Returns the host helper's matcher group for each hook event of `agent`. */
export function buildHookGroups(agent: HookAgent): Record<string, object> {
  // Some exit statuses deny the tool call, so a missing or failing host helper must exit with 0.
  const command = `${HOOK_COMMAND_PREFIX} ${agent} 2>/dev/null || true`;
  return Object.fromEntries(
    Object.entries(DECLARATIONS[agent]).map(([eventName, { timeout, ...groupFields }]) => [
      eventName,
      { ...groupFields, hooks: [{ type: 'command', command, timeout }] },
    ]),
  );
}
