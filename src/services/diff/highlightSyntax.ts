import bash from 'refractor/bash';
import c from 'refractor/c';
import type { Syntax } from 'refractor/core';
import { refractor } from 'refractor/core';
import cpp from 'refractor/cpp';
import css from 'refractor/css';
import go from 'refractor/go';
import java from 'refractor/java';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import markup from 'refractor/markup';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';
import type { CodeSegment, TokenKind } from './diff.types';

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

const GRAMMARS: Syntax[] = [
  bash,
  c,
  cpp,
  css,
  go,
  java,
  javascript,
  json,
  jsx,
  kotlin,
  markup,
  python,
  ruby,
  rust,
  sql,
  swift,
  toml,
  tsx,
  typescript,
  yaml,
];

/** The file extensions that are not already a grammar's name or alias. */
const EXTENSION_ALIASES: Partial<Record<string, string[]>> = {
  bash: ['zsh', 'bashrc', 'zshrc'],
  c: ['h'],
  cpp: ['cc', 'hpp'],
  css: ['scss'],
  javascript: ['mjs', 'cjs'],
  json: ['jsonc', 'jsonl'],
  rust: ['rs'],
  typescript: ['mts', 'cts'],
};

const TOKEN_KINDS = new Map<unknown, TokenKind>([
  ['keyword', 'keyword'],
  ['tag', 'keyword'],
  ['selector', 'keyword'],
  ['string', 'string'],
  ['char', 'string'],
  ['regex', 'string'],
  ['attr-value', 'string'],
  ['number', 'number'],
  ['boolean', 'number'],
  ['comment', 'comment'],
  ['function', 'function'],
  ['property', 'function'],
  ['key', 'function'],
  ['attr-name', 'function'],
  ['class-name', 'type'],
  ['builtin', 'type'],
]);

const GRAMMARS_BY_LANGUAGE = new Map(
  GRAMMARS.flatMap((grammar) => {
    const { displayName, aliases = [] } = grammar;
    const languages = [displayName, ...aliases, ...(EXTENSION_ALIASES[displayName] ?? [])];
    return languages.map((language) => [language, grammar]);
  }),
);

function flattenNode(node: SyntaxNode, parentKind?: TokenKind): CodeSegment[] {
  if (node.type !== 'element') {
    return node.type === 'text' ? [{ text: node.value, tokenKind: parentKind }] : [];
  }
  // The class list is "token", the token's type, then its aliases.
  const [, tokenType] = [node.properties.className].flat();
  const tokenKind = TOKEN_KINDS.get(tokenType) ?? parentKind;
  return node.children.flatMap((child) => flattenNode(child, tokenKind));
}

/** Returns the `language` of a file: its extension. */
export function getLanguage(filePath: string): string {
  return filePath.slice(filePath.lastIndexOf('.') + 1).toLowerCase();
}

/** `language` is a grammar's name or a file extension. An unknown one leaves `text` plain. */
export function highlightSyntax(text: string, language = ''): CodeSegment[] {
  const grammar = GRAMMARS_BY_LANGUAGE.get(language);
  if (!grammar) {
    return [{ text }];
  }
  // This builds the grammar on its first use only.
  refractor.register(grammar);
  const { children } = refractor.highlight(text, grammar.displayName);
  return children.flatMap((node) => flattenNode(node));
}
