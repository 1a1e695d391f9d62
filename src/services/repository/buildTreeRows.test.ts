import { buildTreeRows } from './buildTreeRows';

const ROOT_ENTRIES = [
  { kind: 'directory', name: '.git', path: '/.git' },
  { kind: 'directory', name: 'src', path: '/src' },
];
const error = new Error('permission denied');

it('leaves out the .git directory', () => {
  const rows = buildTreeRows('/', new Map([['/', { entries: ROOT_ENTRIES }]]));

  expect(rows).toMatchObject([{ key: '/src', isExpanded: false }]);
});

it.each([
  ['is loading', {}, [{ isLoading: true }]],
  [
    'has entries',
    { entries: [{ kind: 'file', name: 'a', path: '/src/a' }] },
    [{ isLoading: false }, { key: '/src/a', depth: 1 }],
  ],
  ['is empty', { entries: [] }, [{ isLoading: false }, { type: 'placeholder', error: undefined }]],
  ['is unreadable', { error }, [{ isLoading: false }, { type: 'placeholder', error }]],
])('shows an expanded directory that %s', (_name, listing, expectedRows) => {
  const listingsByPath = new Map([
    ['/', { entries: ROOT_ENTRIES }],
    ['/src', listing],
  ]);

  expect(buildTreeRows('/', listingsByPath)).toMatchObject(expectedRows);
});
