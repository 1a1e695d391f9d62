import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DemoHost } from '../../dev/demo/startDemoHost';
import type { Agent } from '../../src/protocols/envelope/payloads';
import { quoteShellWord } from '../../src/services/remoteCommand/commandLine';
import { readAgentScreen } from '../../test/support/readAgentScreen';
import { waitUntil } from '../../test/support/waitUntil';
import type { TerminalDriver } from './createTerminalDriver';
import type { Translate } from './fixtures';
import { getButton } from './hostSteps';
import { startDemoAgent } from './inboxSteps';

interface ChatFixtures {
  page: Page;
  t: Translate;
  terminal: TerminalDriver;
}

export async function openChat(
  { page, t, terminal }: ChatFixtures,
  host: DemoHost,
  sessionName?: string,
) {
  await terminal.startSession(host.config.id, sessionName);
  await getButton(page, t('chat:title')).tap();
}

/** Starts the scripted agent and approves its command on the host, so that it asks its question. */
export async function startAskingAgent(host: DemoHost) {
  const agent = await startDemoAgent(host);
  const waitForText = (text: string) =>
    waitUntil(async () => (await agent.readPane()).includes(text));
  await waitForText('Do you want to proceed?');
  await agent.sendKeys('1');
  await waitForText('1. Redis');
  return { ...agent, waitForText };
}

/** Appends replies to the scripted agent's transcript. */
export async function appendReplies(host: DemoHost, texts: string[]) {
  const records = texts.map((content) =>
    quoteShellWord(JSON.stringify({ type: 'assistant', uuid: randomUUID(), message: { content } })),
  );
  await host.runCommand(`printf '%s\\n' ${records.join(' ')} >> ~/.claude/projects/*/*.jsonl`);
}

/** Opens a window in which a process with the name of `agent` shows one of its captured screens. */
export async function showAgentScreen(
  host: DemoHost,
  sessionName: string,
  agent: Agent,
  screenName: string,
) {
  const screen = quoteShellWord(readAgentScreen(agent, screenName));
  await host.runCommand(
    `tmux new-window -d -t =${sessionName}: bash -c 'printf %s "$1"; exec -a ${agent} cat' bash ${screen}`,
  );
}
