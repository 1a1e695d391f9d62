import { isEqual, union } from 'es-toolkit';
import type { ParseError } from 'jsonc-parser';
import { applyEdits, modify, parse } from 'jsonc-parser';
import * as z from 'zod';
import { HOOK_COMMAND_PREFIX } from './hookDeclarations';

const BYTE_ORDER_MARK = '\uFEFF';

// Records keep the key order of the user's entries; an object schema would sort known keys first.
const entryListSchema = z.array(z.record(z.string(), z.unknown()));
const settingsSchema = z.object({ hooks: z.record(z.string(), entryListSchema).default({}) });

type HookGroups = z.infer<typeof entryListSchema>;

function parseHookGroups(text: string): Record<string, HookGroups> | undefined {
  const errors: ParseError[] = [];
  const settings = settingsSchema.safeParse(parse(text, errors));
  return errors.length === 0 ? settings.data?.hooks : undefined;
}

function removeOwnHandlers(groups: HookGroups): HookGroups {
  return groups.flatMap((group) => {
    const handlers = entryListSchema.safeParse(group.hooks).data ?? [];
    const userHandlers = handlers.filter(
      ({ command }) => !(typeof command === 'string' && command.startsWith(HOOK_COMMAND_PREFIX)),
    );
    if (userHandlers.length === handlers.length) {
      return [group];
    }
    return userHandlers.length > 0 ? [{ ...group, hooks: userHandlers }] : [];
  });
}

function setJsonValue(text: string, jsonPath: string[], value: unknown): string {
  const indentation = /^[ \t]+(?=")/m.exec(text)?.[0] ?? '  ';
  const formattingOptions = { insertSpaces: indentation[0] === ' ', tabSize: indentation.length };
  return applyEdits(text, modify(text, jsonPath, value, { formattingOptions }));
}

/**
 * Returns `settingsText` with exactly `ownGroups` as the host helper's hooks, or undefined if it
 * does not parse. The user's hooks, other settings and the comments around them are kept.
 */
export function mergeHookGroups(
  settingsText: string,
  ownGroups: Record<string, object>,
): string | undefined {
  const prefix = settingsText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  const originalText = settingsText.trim() === '' ? '{}\n' : settingsText.slice(prefix.length);
  const groupsByEvent = parseHookGroups(originalText);
  if (!groupsByEvent) {
    return undefined;
  }

  let text = originalText;
  for (const eventName of union(Object.keys(groupsByEvent), Object.keys(ownGroups))) {
    const groups = groupsByEvent[eventName] ?? [];
    const ownGroup = ownGroups[eventName];
    const mergedGroups = [...removeOwnHandlers(groups), ...(ownGroup ? [ownGroup] : [])];
    // An installed group keeps its index, by which Codex records trust.
    const isInstalled = groups.some((group) => isEqual(group, ownGroup));
    if (!isInstalled && !isEqual(groups, mergedGroups)) {
      const value = mergedGroups.length > 0 ? mergedGroups : undefined;
      text = setJsonValue(text, ['hooks', eventName], value);
    }
  }
  if (text === originalText) {
    return settingsText;
  }
  const hasHooks = !isEqual(parseHookGroups(text), {});
  return prefix + (hasHooks ? text : setJsonValue(text, ['hooks'], undefined));
}
