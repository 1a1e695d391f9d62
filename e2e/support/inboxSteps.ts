import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { DemoScenarioName } from '../../dev/demo/startDemoAgents';
import { getDemoAgentScript } from '../../dev/demo/startDemoAgents';
import type { DemoHost } from '../../dev/demo/startDemoHost';
import { quoteShellWord } from '../../src/services/remoteCommand/commandLine';
import { buildHookInput, DATABASE_QUESTION } from '../../test/builders/buildHookInput';
import { waitUntil } from '../../test/support/waitUntil';
import type { AppDriver } from './createAppDriver';
import type { Translate } from './fixtures';

export const LONG_HOST_NAME = 'Continuous integration runner in the Frankfurt data centre 2';

export const MULTIPLE_QUESTIONS_HOOK_FIELDS = {
  tool_name: 'AskUserQuestion',
  tool_input: {
    questions: [
      DATABASE_QUESTION,
      {
        question: 'Which systems should CI test?',
        options: [{ label: 'Linux' }, { label: 'macOS' }],
        multiSelect: true,
      },
    ],
  },
};

/** Pairs `host` through the real services, without the screens. Resolves with the `pairingId`. */
export function pairDemoHost(app: AppDriver, host: DemoHost): Promise<string> {
  return app.runInPage(
    async ({ runtime }, hostId) => (await runtime.pairingService.pairOverSsh(hostId)).pairingId,
    host.config.id,
  );
}

export function renameHost(app: AppDriver, host: DemoHost, name: string) {
  return app.runInPage(
    ({ runtime }, { id, ...changes }) => runtime.hostRepository.updateRecord(id, changes),
    { id: host.config.id, name },
  );
}

/** `api` runs on Studio and first asks to run a command; `release`, on Build box, asks a question. */
export async function startDemoAgent(host: DemoHost, scenarioName: DemoScenarioName = 'api') {
  await host.runCommand(getDemoAgentScript(scenarioName));
  return {
    readPane: () => host.runCommand(`tmux capture-pane -p -t =${scenarioName}:1`),
    sendKeys: (keys: string) => host.runCommand(`tmux send-keys -t =${scenarioName}:1 ${keys}`),
  };
}

/**
 * Runs one Claude Code hook on the paired `host`, by default for `npm run db:migrate`.
 * `decision` resolves with what the agent would receive; `withdraw` acts as a local answer.
 */
export function raiseRequest(host: DemoHost, hookFields: Record<string, unknown> = {}) {
  const controller = new AbortController();
  const cwd = path.join(host.homeDirectory, 'code/api');
  const decision = new Promise<unknown>((resolve) => {
    const hook = execFile(
      path.join(host.homeDirectory, '.holdfast/helper'),
      ['handle-hook', 'claude'],
      { env: host.environment, signal: controller.signal },
      (_error, stdout) =>
        resolve(stdout ? JSON.parse(stdout).hookSpecificOutput.decision : undefined),
    );
    hook.stdin?.end(buildHookInput({ session_id: randomUUID(), cwd, ...hookFields }));
  });
  return { decision, withdraw: () => controller.abort() };
}

/** Resolves with the id of the newest item once the inbox has `itemCount`, whatever their status. */
export function waitForItems(app: AppDriver, itemCount: number): Promise<string> {
  return waitUntil(() =>
    app.runInPage(({ runtime }, expectedCount) => {
      const items = runtime.inboxService.listItems();
      return items.length >= expectedCount ? items[0].id : undefined;
    }, itemCount),
  );
}

export async function openInbox(page: Page, t: Translate) {
  await page.getByRole('button', { name: t('inbox:title') }).tap();
}

/** Runs `request-approval`, and resolves with its output followed by `exit` and its status. */
export function requestScriptApproval(host: DemoHost, command: string): Promise<string> {
  return host.runCommand(
    `~/.holdfast/helper request-approval ${quoteShellWord(command)} 2>&1; echo "exit $?"`,
  );
}
