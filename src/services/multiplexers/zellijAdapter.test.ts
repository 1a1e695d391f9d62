import { zellijAdapter } from './zellijAdapter';

function parseLayout(...nodes: string[]) {
  return zellijAdapter.parseSessions(['work', ...nodes.map((node) => `work\t${node}`)])[0];
}

it('reads tab and pane names as titles', () => {
  const session = parseLayout('tab name="say \\"hi\\"" {', 'pane name="logs"', 'tab name="web" {');

  expect(session).toMatchObject({ titles: ['say "hi"', 'logs', 'web'], windowCount: 2 });
});

it('reads the command of the focused pane in the focused tab', () => {
  const session = parseLayout(
    'tab name="first" {',
    'pane command="top" focus=true {',
    'tab name="second" focus=true {',
    'pane command="less" {',
    'pane command="/usr/bin/vim" focus=true {',
  );

  expect(session?.currentCommand).toBe('vim');
});

it.each([
  ['/home/dev', 'code/api', '/home/dev/code/api'],
  ['/', 'tmp', '/tmp'],
  ['/home/dev', '/srv', '/srv'],
])(
  'resolves the directories %s and %s to %s',
  (commonDirectory, paneDirectory, expectedDirectory) => {
    const session = parseLayout(
      `cwd "${commonDirectory}"`,
      'tab name="a" {',
      `pane cwd="${paneDirectory}"`,
    );

    expect(session?.directory).toBe(expectedDirectory);
  },
);

it('assigns interleaved rows to their sessions', () => {
  const sessions = zellijAdapter.parseSessions([
    'a',
    'b',
    'b\ttab name="B" {',
    'a\ttab name="A" {',
    'c',
  ]);

  expect(sessions.map(({ name, titles }) => [name, titles])).toEqual([
    ['a', ['A']],
    ['b', ['B']],
    ['c', []],
  ]);
});
