import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithRuntime } from '../../../test/support/renderWithRuntime';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { RequireRelayAddress } from './RequireRelayAddress';

const fetchHealth = async () => Response.json({ service: 'holdfast-relay', hasPushGateway: false });

async function submitAddress(address: string, fetch = fetchHealth) {
  const { runtime } = await startTestRuntime({ fetch });
  renderWithRuntime(
    runtime,
    <RequireRelayAddress>
      <Text>Pairing flow</Text>
    </RequireRelayAddress>,
  );
  fireEvent.changeText(screen.getByLabelText('Relay address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues to pairing with an address that passes the health check', async () => {
  const { relayService } = await submitAddress(' Relay.test/ ');

  await screen.findByText('Pairing flow');

  expect(relayService.requireRelayUrl()).toBe('https://relay.test');
});

it.each([
  ['http://relay.test', 'That address won’t work'],
  ['relay.test', 'Couldn’t reach the relay'],
])('keeps the typed address %s beside the error "%s"', async (address, expectedTitle) => {
  await submitAddress(address, () => Promise.reject(new TypeError('unreachable')));

  await screen.findByText(expectedTitle);

  expect(screen.getByLabelText('Relay address')).toHaveDisplayValue(address);
});
