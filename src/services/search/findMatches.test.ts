import { buildHost } from '../../../test/builders/buildHost';
import { buildSessionListing } from '../../../test/builders/buildSessionListing';
import { findMatches } from './findMatches';
import { createSearchIndexer } from './searchIndex';
import { parseQuery } from './searchText';

/** Returns each result as `host/session`, or as `host` for the host's own row. */
function searchHosts(sessionsByHostName, query, openSessions = []) {
  const names = Object.keys(sessionsByHostName);
  const index = createSearchIndexer()({
    hosts: names.map((name) => buildHost({ id: name, name, hostname: 'box.invalid' })),
    listingsByHostId: new Map(
      names.map((name) => [name, buildSessionListing(name, sessionsByHostName[name])]),
    ),
    openSessions,
  });
  return findMatches(index, parseQuery(query)).map(({ hostId, session }) =>
    session ? `${hostId}/${session.name ?? session.title}` : hostId,
  );
}

it.each([
  ['name', { name: 'work', titles: [] }, 'WORK'],
  ['window title', { name: 'work', titles: ['bash', 'résumé.md'] }, 'resume'],
  ['directory', { name: 'work', directory: '~/code/api' }, 'code/a'],
  ['command', { name: 'work', currentCommand: 'nvim' }, 'vim'],
])('finds a session by its %s', (_field, session, query) => {
  expect(searchHosts({ Studio: ['other', session] }, query)).toEqual(['Studio/work']);
});

it('lists a host that matches by name, with all of its sessions', () => {
  expect(searchHosts({ Büro: ['api', 'web'], Lab: ['api'] }, 'buro')).toEqual([
    'Büro',
    'Büro/api',
    'Büro/web',
  ]);
});

it('finds a host by its address', () => {
  expect(searchHosts({ Studio: ['api'] }, 'box.inv')).toEqual(['Studio']);
});

it('lets one word name the host and another the session', () => {
  expect(searchHosts({ Studio: ['api'], Lab: ['api', 'web'] }, 'api lab')).toEqual(['Lab/api']);
});

it('does not match across two fields', () => {
  expect(searchHosts({ Studio: [{ name: 'we', titles: ['b'] }] }, 'web')).toEqual([]);
});

it('orders sessions by how well their name matches', () => {
  const sessions = [{ name: 'work', titles: ['api'] }, 'photo-api', 'api-deploy', 'api'];

  expect(searchHosts({ Lab: sessions }, 'api')).toEqual([
    'Lab/api',
    'Lab/api-deploy',
    'Lab/photo-api',
    'Lab/work',
  ]);
});

it('puts the host with the best match first and keeps its sessions together', () => {
  expect(searchHosts({ Studio: ['api-deploy'], Lab: ['photo-api', 'api'] }, 'api')).toEqual([
    'Lab/api',
    'Lab/photo-api',
    'Studio/api-deploy',
  ]);
});

it('lists every session, and each host without one, for a blank query', () => {
  expect(searchHosts({ Studio: ['web', 'api'], Lab: [] }, ' ')).toEqual([
    'Studio/web',
    'Studio/api',
    'Lab',
  ]);
});

it('adds the open sessions that the listing lacks, and no others', () => {
  const openSessions = [
    { id: '1', hostId: 'Lab', multiplexerKind: 'tmux', multiplexerName: 'api', title: 'api' },
    { id: '2', hostId: 'Lab', multiplexerName: '', title: 'shell' },
  ];

  expect(searchHosts({ Lab: ['api'] }, '', openSessions)).toEqual(['Lab/api', 'Lab/shell']);
});
