import fc from 'fast-check';
import { createInputReceiver } from '../../../test/support/mosh/createInputReceiver';
import { encodeUtf8 } from '../../utils/encoding';
import type { InputStates } from './inputStates';
import { createInputStates, MAX_IN_FLIGHT_BYTES } from './inputStates';
import type { StateUpdate } from './messages';

const LAUNCH_NUMBER_STEP = 2 ** 32;

let server: ReturnType<typeof createInputReceiver>;

beforeEach(() => {
  server = createInputReceiver();
});

function launchClient(launchIndex: number, text: string) {
  const client = createInputStates(launchIndex * LAUNCH_NUMBER_STEP);
  client.queueKeystrokes(encodeUtf8(text));
  return client;
}

function completeRoundTrip(client: InputStates) {
  client.createStateUpdates().forEach(server.receiveUpdate);
  client.acknowledgeState(server.getLatestNumber());
  server.receiveUpdate(client.createAcknowledgementUpdate());
}

it('retransmits lost input before later input', () => {
  const client = launchClient(0, 'a');
  client.createStateUpdates();

  client.queueKeystrokes(encodeUtf8('b'));
  completeRoundTrip(client);

  expect(server.getTypedText()).toBe('ab');
});

it('sends one window of a paste per round trip', () => {
  completeRoundTrip(launchClient(0, 'p'.repeat(3 * MAX_IN_FLIGHT_BYTES)));

  expect(server.getTypedText()).toHaveLength(MAX_IN_FLIGHT_BYTES);
});

it('is unaffected when the caller reuses its buffer', () => {
  const client = createInputStates(0);
  const bytes = encodeUtf8('a');
  client.queueKeystrokes(bytes);

  bytes.fill(0);
  completeRoundTrip(client);

  expect(server.getTypedText()).toBe('a');
});

it('does not accumulate states on an idle server', () => {
  const client = launchClient(0, 'a');

  for (let heartbeatIndex = 0; heartbeatIndex < 100; heartbeatIndex++) {
    completeRoundTrip(client);
  }

  expect(server.getStateCount()).toBeLessThan(6);
});

it('resumes an idle server with its first transmission', () => {
  completeRoundTrip(launchClient(0, 'a'));

  launchClient(1, 'b').createStateUpdates().forEach(server.receiveUpdate);

  expect(server.getTypedText()).toBe('ab');
});

it('resumes after one reply if the previous client crashed with input in flight', () => {
  const previousClient = launchClient(0, 'a');
  completeRoundTrip(previousClient);
  previousClient.queueKeystrokes(encodeUtf8('b'));
  previousClient.createStateUpdates().forEach(server.receiveUpdate);

  const client = launchClient(1, 'c');
  completeRoundTrip(client);
  completeRoundTrip(client);

  expect(server.getTypedText()).toBe('abc');
});

it('never forks the input under loss, duplication, reordering and crashes', () => {
  const actions = fc.constantFrom(
    'typeKey',
    'sendUpdates',
    'deliverUpdate',
    'sendReply',
    'runRoundTrip',
    'crashClient',
  );
  const schedules = fc.array(fc.tuple(actions, fc.nat(7)), { minLength: 100, maxLength: 200 });

  fc.assert(
    fc.property(schedules, (schedule) => {
      server = createInputReceiver();
      let launchIndex = 0;
      let client = launchClient(launchIndex, '[');
      let updates: StateUpdate[] = [];
      const steps = {
        typeKey: (value: number) => client.queueKeystrokes(encodeUtf8(String(value))),
        sendUpdates: () => updates.unshift(...client.createStateUpdates()),
        deliverUpdate: (index: number) =>
          updates.slice(index, index + 1).forEach(server.receiveUpdate),
        runRoundTrip: () => completeRoundTrip(client),
        sendReply() {
          client.acknowledgeState(server.getLatestNumber());
          updates.unshift(client.createAcknowledgementUpdate());
        },
        crashClient() {
          client = launchClient(++launchIndex, `[${launchIndex}`);
          updates = [];
        },
      };

      schedule.forEach(([action, value]) => steps[action](value));
      client.queueKeystrokes(encodeUtf8(']'));
      completeRoundTrip(client);
      completeRoundTrip(client);

      expect(server.getTypedText()).toMatch(/^[^\]]*]$/);
    }),
  );
});
