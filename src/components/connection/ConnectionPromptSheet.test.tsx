import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../../test/support/renderWithRuntime';
import { requireChallenges, requireLinkVisit } from '../../../test/support/ssh/authScripts';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { ConnectionPromptSheet } from './ConnectionPromptSheet';

const LOGIN_URL = 'https://login.test/a/1f2e';
const BANNER_WAIT_MS = 2_000;

async function showLoginPrompt(script) {
  const { runtime, adapters, getConnection } = await startConnectionHarness({ script });
  const connectPromise = getConnection();
  await jest.advanceTimersByTimeAsync(BANNER_WAIT_MS);
  renderWithRuntime(runtime, <ConnectionPromptSheet />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { adapters, connectPromise };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a one-time code', () => {
  const round = {
    instructions: 'Open your authenticator',
    prompt: 'Code: ',
    expectedAnswer: '123456',
  };

  it("shows the server's instructions", async () => {
    await showLoginPrompt(requireChallenges([round]));

    expect(screen.getByText(round.instructions)).toBeOnTheScreen();
  });

  it('logs in with the typed answer', async () => {
    const { connectPromise } = await showLoginPrompt(requireChallenges([round]));

    fireEvent.changeText(screen.getByLabelText('Code:'), round.expectedAnswer);
    await pressButton('Continue');

    await expect(connectPromise).resolves.toMatchObject({ route: 'direct' });
  });

  it('starts the next round with an empty field', async () => {
    await showLoginPrompt(requireChallenges([round, { ...round, prompt: 'PIN: ' }]));

    fireEvent.changeText(screen.getByLabelText('Code:'), round.expectedAnswer);
    await pressButton('Continue');

    expect(screen.getByLabelText('PIN:')).toHaveDisplayValue('');
  });
});

describe('a banner link', () => {
  it('opens in the browser', async () => {
    const { adapters } = await showLoginPrompt(requireLinkVisit(LOGIN_URL));

    await pressButton('Open the link');

    expect(adapters.externalApps.openedUrls).toEqual([LOGIN_URL]);
  });

  it('ends the login on Cancel', async () => {
    const { connectPromise } = await showLoginPrompt(requireLinkVisit(LOGIN_URL));

    await pressButton('Cancel');

    await expect(connectPromise).rejects.toMatchObject({ code: 'cancelled' });
  });
});
