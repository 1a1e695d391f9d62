import type { Page } from '@playwright/test';

/** Delays everything that the app sends to a host until `callback` ends, which holds a loading state. */
export async function withStalledSockets(page: Page, callback: () => Promise<void>): Promise<void> {
  const resumeHandle = await page.evaluateHandle(() => {
    const { prototype } = WebSocket;
    const sendMessage = Reflect.get(prototype, 'send');
    const pendingSends: (() => void)[] = [];
    prototype.send = function (message) {
      pendingSends.push(sendMessage.bind(this, structuredClone(message)));
    };
    return () => {
      prototype.send = sendMessage;
      pendingSends.forEach((sendPendingMessage) => sendPendingMessage());
    };
  });
  await callback();
  await resumeHandle.evaluate((resumeSockets) => resumeSockets());
}
