import type { AgentProfile, ModelReply } from './agentProfile.types';

function buildConfig(modelUrl: string, projectDirectory: string): string {
  return `
model = "scripted"
model_provider = "scripted"
approval_policy = "on-request"
sandbox_mode = "read-only"
check_for_update_on_startup = false
web_search = "disabled"
analytics.enabled = false
feedback.enabled = false
otel.metrics_exporter = "none"
tui.screen_reader_detection_done = true

[features]
plugins = false
apps = false
default_mode_request_user_input = true

[model_providers.scripted]
name = "scripted"
base_url = "${modelUrl}/v1"
wire_api = "responses"

[projects."${projectDirectory}"]
trust_level = "trusted"
`;
}

function buildOutputItem(reply: ModelReply, id: string): object {
  const buildCall = (name: string, args: object) => ({
    type: 'function_call',
    call_id: id,
    name,
    arguments: JSON.stringify(args),
  });
  switch (reply.type) {
    case 'message':
      return {
        type: 'message',
        role: 'assistant',
        id,
        content: [{ type: 'output_text', text: reply.text }],
      };
    case 'command':
      return buildCall('exec_command', {
        cmd: reply.command,
        sandbox_permissions: 'require_escalated',
        justification: 'The test asks for it',
      });
    case 'edit': {
      const change = `*** Update File: ${reply.filePath}\n@@\n-${reply.oldLine}\n+${reply.newLine}`;
      const patch = `*** Begin Patch\n${change}\n*** End Patch`;
      return buildCall('exec_command', { cmd: `apply_patch <<'PATCH'\n${patch}\nPATCH` });
    }
    case 'question':
      return buildCall('request_user_input', { questions: [{ id: 'choice', ...reply.question }] });
  }
}

export const codexProfile: AgentProfile = {
  buildConfigFiles: (modelUrl, projectDirectory) => ({
    '.codex/config.toml': buildConfig(modelUrl, projectDirectory),
    '.codex/app-server-daemon/settings.json': JSON.stringify({
      remoteControlEnabled: false,
      updater: { autoUpdateEnabled: false },
    }),
  }),
  environment: {},
  formatReply: (reply, id) =>
    [
      { type: 'response.created', response: { id } },
      { type: 'response.output_item.done', item: buildOutputItem(reply, id) },
      { type: 'response.completed', response: { id } },
    ].map((event) => JSON.stringify(event)),
  trustDialog: { text: 'Hooks need review', keys: ['2', 'Enter'] },
  composerText: 'Ask Codex',
  approvalDialog: { text: 'Would you like to', approveKey: 'y' },
  stopArgs: ['app-server', 'daemon', 'stop'],
};
