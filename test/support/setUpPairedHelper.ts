import { createHostHelper, type HostHelper } from './createHostHelper';
import { pairTestPhone, type TestPhone } from './pairTestPhone';
import { type Relay, startRelay } from './startRelay';

/** Gives the enclosing suite a relay, and a host helper with one paired phone per `scope`. */
export function setUpPairedHelper(scope: 'test' | 'suite' = 'test') {
  const fixture = {} as { relay: Relay; helper: HostHelper; phone: TestPhone };
  const [setUp, tearDown] = scope === 'test' ? [beforeEach, afterEach] : [beforeAll, afterAll];

  beforeAll(async () => {
    fixture.relay = await startRelay();
  });
  setUp(async () => {
    fixture.helper = await createHostHelper();
    fixture.phone = await pairTestPhone(fixture.helper, fixture.relay.url);
  });
  tearDown(() => fixture.helper.dispose());
  afterAll(() => fixture.relay.kill());

  return fixture;
}
