import { mapValues } from 'es-toolkit';
import { buildHookGroups } from './hookDeclarations';
import { mergeHookGroups } from './hookSettings';

const OWN_GROUPS = buildHookGroups('claude');
const OWN_HOOKS = mapValues(OWN_GROUPS, (group) => [group]);
const USER_GROUP = { matcher: 'Bash', hooks: [{ type: 'command', command: 'say done' }] };
const USER_SETTINGS = { model: 'opus', hooks: { Stop: [USER_GROUP] } };

const installHooks = (text) => mergeHookGroups(text, OWN_GROUPS);
const removeHooks = (text) => mergeHookGroups(text, {});

it('creates the settings from empty text', () => {
  expect(JSON.parse(installHooks(''))).toEqual({ hooks: OWN_HOOKS });
});

it("appends to the user's hooks", () => {
  expect(JSON.parse(installHooks(JSON.stringify(USER_SETTINGS)))).toEqual({
    model: 'opus',
    hooks: { ...OWN_HOOKS, Stop: [USER_GROUP, OWN_GROUPS.Stop] },
  });
});

it('changes nothing if the hooks are installed, wherever they are', () => {
  const text = JSON.stringify({ hooks: { Stop: [OWN_GROUPS.Stop, USER_GROUP] } });

  expect(mergeHookGroups(text, { Stop: OWN_GROUPS.Stop })).toBe(text);
});

it('replaces the declarations of an older version', () => {
  const oldGroup = { hooks: [{ ...OWN_GROUPS.Stop.hooks[0], timeout: 1 }] };
  const text = JSON.stringify({ hooks: { Stop: [oldGroup], Removed: [oldGroup] } });

  expect(JSON.parse(installHooks(text))).toEqual({ hooks: OWN_HOOKS });
});

it.each([
  ['other hooks', `${JSON.stringify(USER_SETTINGS, null, 2)}\n`],
  ['tabs', JSON.stringify(USER_SETTINGS, null, '\t')],
  ['a comment', '{\n    // Keep this.\n    "model": "opus"\n}\n'],
  ['a byte order mark and CRLF', '\uFEFF{\r\n  "model": "opus"\r\n}\r\n'],
])('restores a file with %s exactly', (_description, text) => {
  expect(removeHooks(installHooks(text))).toBe(text);
});

it("keeps a handler that the user added to the host helper's group", () => {
  const sharedGroup = { hooks: [...OWN_GROUPS.Stop.hooks, ...USER_GROUP.hooks] };

  expect(JSON.parse(removeHooks(JSON.stringify({ hooks: { Stop: [sharedGroup] } })))).toEqual({
    hooks: { Stop: [{ hooks: USER_GROUP.hooks }] },
  });
});

it.each(['{"model": ', '[]', '{"hooks": []}', '{"hooks": {"Stop": "say"}}'])(
  'refuses the text %s',
  (text) => {
    expect(installHooks(text)).toBeUndefined();
  },
);
