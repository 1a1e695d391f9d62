import { buildSessionListing } from '../../../test/builders/buildSessionListing';
import { listSidebarTargets } from './listSidebarTargets';
import { toSessionTarget } from './sessionTarget';

const listing = buildSessionListing('studio', [...'abcdefghij']);

function listNames(openTargets) {
  return listSidebarTargets(listing, openTargets).targets.map((target) => target.multiplexerName);
}

it('counts the sessions that a long listing omits', () => {
  expect(listSidebarTargets(listing, []).omittedCount).toBe(4);
});

it('never omits an open session', () => {
  expect(listNames([toSessionTarget('studio', listing.sessions[8])])).toEqual([...'abcdefi']);
});

it('lists a plain shell last', () => {
  expect(listNames([{ hostId: 'studio', multiplexerName: '' }]).at(-1)).toBe('');
});
