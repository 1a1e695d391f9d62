import type { AppRuntime } from '../../../src/createAppRuntime';
import { createAppRuntime } from '../../../src/createAppRuntime';
import type { FakeAdapters } from '../../fakes/createFakeAdapters';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import type { Relay } from '../startRelay';
import { startRelay } from '../startRelay';
import { waitUntil } from '../waitUntil';
import { pairRuntime } from './pairRuntime';

/** Gives the enclosing suite the real relay, and functions that start phones on it. */
export function setUpInbox() {
  const runtimes: AppRuntime[] = [];
  let relay: Relay;

  beforeAll(async () => {
    relay = await startRelay();
  });
  afterEach(() => runtimes.splice(0).forEach(({ lifecycle }) => lifecycle.disposeRuntime()));
  afterAll(() => relay.kill());

  /** Loads the app without starting it, as a background task does. Replace `http.send` to intercept. */
  async function loadPhone(overrides: Partial<FakeAdapters> = {}) {
    const http = {
      requests: [] as { route: string; body: string }[],
      send: (request: Request) => fetch(request),
      listRequests: (pattern: RegExp) => http.requests.filter(({ route }) => pattern.test(route)),
    };
    const adapters: FakeAdapters = {
      ...createFakeAdapters(),
      defaultRelayUrl: relay.url,
      ...overrides,
      async fetch(input, init) {
        const request = new Request(input, init);
        const route = `${request.method} ${request.url.replace(relay.url, '')}`;
        http.requests.push({ route, body: await request.clone().text() });
        return http.send(request);
      },
    };
    const runtime = createAppRuntime(adapters);
    runtimes.push(runtime);
    await runtime.lifecycle.loadRuntime();
    await runtime.settingsService.updateSettings({ usageSharing: false });
    return { ...runtime, ...runtime.inboxService, adapters, http };
  }

  async function startPhone(overrides?: Partial<FakeAdapters>) {
    const phone = await loadPhone(overrides);
    await phone.lifecycle.startRuntime();
    return phone;
  }

  async function startPairedPhone(overrides?: Partial<FakeAdapters>) {
    const phone = await startPhone(overrides);
    return { phone, computer: await pairRuntime(phone) };
  }

  /** Starts a paired phone that has received one request. */
  async function receiveRequest(
    ...args: Parameters<Awaited<ReturnType<typeof pairRuntime>>['postEvent']>
  ) {
    const { phone, computer } = await startPairedPhone();
    const request = await computer.postEvent(...args);
    await waitUntil(() => phone.readItem(request.itemId));
    return { phone, computer, request, itemId: request.itemId };
  }

  return { getRelay: () => relay, loadPhone, startPhone, startPairedPhone, receiveRequest };
}
