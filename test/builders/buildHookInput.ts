/** Returns the stdin of a hook; by default, Claude Code's or Codex's request to run a command. */
export function buildHookInput(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    hook_event_name: 'PermissionRequest',
    session_id: 'session-1',
    cwd: '/srv/api',
    transcript_path: '/srv/transcripts/session-1.jsonl',
    tool_name: 'Bash',
    tool_input: { command: 'npm run db:migrate', description: 'Create the table' },
    ...overrides,
  });
}

export const DATABASE_QUESTION = {
  header: 'Database',
  question: 'Which database should the API use?',
  options: [
    { label: 'SQLite', description: 'One file' },
    { label: 'PostgreSQL', description: 'A server' },
  ],
};
