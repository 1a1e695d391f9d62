import { once } from 'es-toolkit';
import bash from 'refractor/bash';
import { refractor } from 'refractor/core';
import cpp from 'refractor/cpp';
import css from 'refractor/css';
import go from 'refractor/go';
import java from 'refractor/java';
import json from 'refractor/json';
import kotlin from 'refractor/kotlin';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import yaml from 'refractor/yaml';
import type { CodeSegment, TokenKind } from './diff.types';

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** `tsx` brings JavaScript, TypeScript, JSX and markup with it, and `cpp` brings C. */
const GRAMMARS = [
  bash,
  cpp,
  css,
  go,
  java,
  json,
  kotlin,
  python,
  ruby,
  rust,
  sql,
  swift,
  toml,
  tsx,
  yaml,
];

/** The file extensions that are not already a grammar's name or alias. */
const EXTENSION_ALIASES = {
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

/** Building the grammars is deferred, to keep it out of the app's launch. */
const registerGrammars = once(() => {
  GRAMMARS.forEach((grammar) => refractor.register(grammar));
  refractor.alias(EXTENSION_ALIASES);
});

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
export function highlightSyntax(text: string, language?: string): CodeSegment[] {
  if (language === undefined) {
    return [{ text }];
  }
  registerGrammars();
  if (!refractor.listLanguages().includes(language)) {
    return [{ text }];
  }
  return refractor.highlight(text, language).children.flatMap((node) => flattenNode(node));
}
