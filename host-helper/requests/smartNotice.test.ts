import { buildAgentEvent } from '../../test/builders/buildAgentEvent';
import { startRecordingServer } from '../../test/support/startRecordingServer';
import { createSmartNotice } from './smartNotice';

const COMPLETION = JSON.stringify({
  choices: [{ message: { content: ' Migrates\nthe database ' } }],
});
let endpoint;

async function requestNotice(sendResponse, overrides = {}) {
  endpoint = await startRecordingServer((_request, response) => sendResponse(response));
  const settings = {
    baseUrl: `${endpoint.url}/v1/`,
    model: 'small',
    apiKey: 'key-1',
    language: 'de',
    expiresAt: '2999-01-01T00:00:00.000Z',
  };
  return createSmartNotice({ ...settings, ...overrides }, buildAgentEvent());
}

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => endpoint.stop());

it('returns the completion as one line', async () => {
  expect(await requestNotice((response) => response.end(COMPLETION))).toBe('Migrates the database');
});

it('sends only the agent, project, type and text', async () => {
  await requestNotice((response) => response.end(COMPLETION));

  const [{ url, headers, body }] = endpoint.requests;
  expect([url, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key-1']);
  expect(JSON.parse(JSON.parse(body).messages[1].content)).toEqual({
    agent: 'claude',
    project: 'api',
    type: 'command',
    text: 'npm run db:migrate',
  });
});

it('does not call the endpoint after Pro expires', async () => {
  await requestNotice((response) => response.end(COMPLETION), {
    expiresAt: new Date().toISOString(),
  });

  expect(endpoint.requests).toEqual([]);
});

it.each([
  ['refuses the key', (response) => response.writeHead(401).end(COMPLETION)],
  ['returns another format', (response) => response.end('<html>')],
  ['does not respond within 3 seconds', () => undefined],
])('returns no notice if the endpoint %s', async (_description, sendResponse) => {
  expect(await requestNotice(sendResponse)).toBeUndefined();
});
