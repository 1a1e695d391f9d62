import { setImmediate as flushPromises } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { buildHost } from '../../../test/builders/buildHost';
import { buildSessionListing } from '../../../test/builders/buildSessionListing';
import { AppError } from '../../utils/appError';
import { createSearchService, MAX_CONCURRENT_REFRESH_COUNT } from './search.service';

function setUpService({ hosts = [buildHost()], listings = [], isOnline = true } = {}) {
  const refreshes = [];
  const service = createSearchService({
    hostRepository: { getAll: () => hosts },
    listingService: {
      getListings: () => listings,
      refreshListing: (hostId, options) =>
        new Promise((resolve, reject) => refreshes.push({ hostId, options, resolve, reject })),
    },
    network: { isOnline: () => isOnline },
    reportError: jest.fn(),
  });
  service.openSearch();

  async function failFirstRefresh(code) {
    refreshes[0].reject(new AppError(code, 'scripted failure'));
    await flushPromises();
  }

  return { service, hosts, refreshes, failFirstRefresh };
}

const buildManyHosts = () => range(20).map(() => buildHost());

it('refreshes a host without allowing a prompt', () => {
  expect(setUpService().refreshes).toMatchObject([{ options: { canPrompt: false } }]);
});

it('refreshes the most recently used host first', () => {
  const hosts = [buildHost(), buildHost({ lastConnectedAt: new Date().toISOString() })];

  expect(setUpService({ hosts }).refreshes[0].hostId).toBe(hosts[1].id);
});

it('starts one more refresh for each that ends', async () => {
  const { refreshes, failFirstRefresh } = setUpService({ hosts: buildManyHosts() });

  await failFirstRefresh('connectTimeout');

  expect(refreshes).toHaveLength(MAX_CONCURRENT_REFRESH_COUNT + 1);
});

it('respects the concurrency limit when Search is opened again', () => {
  const { service, refreshes } = setUpService({ hosts: buildManyHosts() });

  service.closeSearch();
  service.openSearch();

  expect(refreshes).toHaveLength(MAX_CONCURRENT_REFRESH_COUNT);
});

it('starts no refresh after Search has closed', async () => {
  const { service, refreshes, failFirstRefresh } = setUpService({ hosts: buildManyHosts() });

  service.closeSearch();
  await failFirstRefresh('connectTimeout');

  expect(refreshes).toHaveLength(MAX_CONCURRENT_REFRESH_COUNT);
});

it('is refreshing until the last host has answered', async () => {
  const { service, refreshes } = setUpService();
  expect(service.getState().isRefreshing).toBe(true);

  refreshes[0].resolve();
  await flushPromises();

  expect(service.getState().isRefreshing).toBe(false);
});

it.each([
  ['that was just listed', (host) => ({ listings: [buildSessionListing(host.id, [])] })],
  ['without a multiplexer', (host) => ({ hosts: [{ ...host, multiplexer: 'none' }] })],
  ['while the phone is offline', () => ({ isOnline: false })],
])('does not dial a host %s', (_description, buildOptions) => {
  const host = buildHost();

  expect(setUpService({ hosts: [host], ...buildOptions(host) }).refreshes).toEqual([]);
});

it.each([
  ['connectTimeout', 'offline'],
  ['commandTimeout', 'offline'],
  ['promptRequired', 'signedOut'],
])('marks a host that fails with %s as %s', async (code, expectedFailure) => {
  const { service, hosts, failFirstRefresh } = setUpService();

  await failFirstRefresh(code);

  expect(service.getState().failuresByHostId.get(hosts[0].id)).toBe(expectedFailure);
});

it('does not repeat a refused login', async () => {
  const { service, refreshes, failFirstRefresh } = setUpService();
  await failFirstRefresh('authenticationFailed');

  service.openSearch();

  expect(refreshes).toHaveLength(1);
});

it('tries a refused host again after it was edited', async () => {
  const { service, hosts, refreshes, failFirstRefresh } = setUpService();
  await failFirstRefresh('authenticationFailed');

  hosts[0] = { ...hosts[0], username: 'admin' };
  service.openSearch();

  expect(refreshes).toHaveLength(2);
});
