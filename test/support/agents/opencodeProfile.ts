import type { AgentProfile, ModelReply } from './agentProfile.types';

const DISABLED_FEATURES = [
  'AUTOUPDATE',
  'MODELS_FETCH',
  'DEFAULT_PLUGINS',
  'LSP_DOWNLOAD',
  'CLAUDE_CODE',
];

function buildConfig(modelUrl: string): object {
  return {
    autoupdate: false,
    share: 'disabled',
    snapshot: false,
    model: 'scripted/scripted',
    enabled_providers: ['scripted'],
    permission: { bash: 'ask', edit: 'ask' },
    provider: {
      scripted: {
        npm: '@ai-sdk/openai-compatible',
        options: { baseURL: `${modelUrl}/v1`, apiKey: 'unused' },
        models: { scripted: {} },
      },
    },
  };
}

function buildDelta(reply: ModelReply, id: string): object {
  const buildCall = (name: string, args: object) => ({
    tool_calls: [
      { index: 0, id, type: 'function', function: { name, arguments: JSON.stringify(args) } },
    ],
  });
  switch (reply.type) {
    case 'message':
      return { content: reply.text };
    case 'command':
      return buildCall('bash', { command: reply.command, description: 'The test asks for it' });
    case 'edit':
      return buildCall('edit', {
        filePath: reply.filePath,
        oldString: reply.oldLine,
        newString: reply.newLine,
      });
    case 'question':
      return buildCall('question', { questions: [reply.question] });
  }
}

export const opencodeProfile: AgentProfile = {
  buildConfigFiles: (modelUrl) => ({
    '.config/opencode/opencode.json': JSON.stringify(buildConfig(modelUrl)),
    // With these two, OpenCode skips installing its plugin package at startup.
    '.config/opencode/node_modules/.keep': '',
    '.config/opencode/package-lock.json': JSON.stringify({
      packages: { '': { dependencies: { '@opencode-ai/plugin': '*' } } },
    }),
  }),
  environment: Object.fromEntries(
    DISABLED_FEATURES.map((name) => [`OPENCODE_DISABLE_${name}`, '1']),
  ),
  formatReply(reply, id) {
    const choices = [
      { index: 0, delta: { role: 'assistant', ...buildDelta(reply, id) } },
      { index: 0, delta: {}, finish_reason: reply.type === 'message' ? 'stop' : 'tool_calls' },
    ];
    return [...choices.map((choice) => JSON.stringify({ id, choices: [choice] })), '[DONE]'];
  },
  composerText: 'Ask anything',
  approvalDialog: { text: 'Permission required', approveKey: 'Enter' },
};
