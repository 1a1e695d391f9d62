import { attempt } from 'es-toolkit';
import type { MarkedToken, Token, Tokens } from 'marked';
import { lexer } from 'marked';

/** Deeper lists and quotes would leave no width for their text. */
const MAX_NESTING_DEPTH = 6;
const WEB_URL_PATTERN = /^https?:\/\//i;

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  /** Always http or https. */
  url?: string;
}

export type MarkdownBlock =
  | { type: 'paragraph' | 'heading'; spans: TextSpan[] }
  | { type: 'code'; text: string; language?: string }
  | { type: 'list'; items: { marker: string; blocks: MarkdownBlock[] }[] }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  /** The first row is the header. */
  | { type: 'table'; rows: TextSpan[][][] }
  | { type: 'rule' };

/** Any other token comes from an extension, and none is installed. */
function isContentToken(token: Token): token is MarkedToken {
  return !['space', 'def', 'checkbox'].includes(token.type);
}

function toSpans(tokens: Token[], format: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  return tokens.filter(isContentToken).flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return toSpans(token.tokens, { ...format, isBold: true });
      case 'em':
        return toSpans(token.tokens, { ...format, isItalic: true });
      case 'del':
        return toSpans(token.tokens, { ...format, isStrikethrough: true });
      // An image is never fetched, because its URL could carry data out of the conversation.
      case 'image':
      case 'link':
        return toSpans(token.tokens, {
          ...format,
          url: WEB_URL_PATTERN.test(token.href) ? token.href : undefined,
        });
      case 'codespan':
        return { ...format, text: token.text, isCode: true };
      case 'br':
        return { text: '\n' };
      case 'escape':
        return { ...format, text: token.text };
      default:
        return { ...format, text: token.raw };
    }
  });
}

function getItemMarker({ start }: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (item.task) {
    return item.checked ? '✓' : '○';
  }
  return start === '' ? '•' : `${start + index}.`;
}

function toBlock(token: MarkedToken, depth: number): MarkdownBlock {
  switch (token.type) {
    case 'heading':
      return { type: 'heading', spans: toSpans(token.tokens, { isBold: true }) };
    case 'paragraph':
    case 'text':
      return { type: 'paragraph', spans: toSpans(token.tokens ?? [token]) };
    case 'code':
      return {
        type: 'code',
        text: token.text,
        language: /^\S+/.exec(token.lang ?? '')?.[0].toLowerCase(),
      };
    case 'list':
      return {
        type: 'list',
        items: token.items.map((item, index) => ({
          marker: getItemMarker(token, item, index),
          blocks: toBlocks(item.tokens, depth + 1),
        })),
      };
    case 'blockquote':
      return { type: 'quote', blocks: toBlocks(token.tokens, depth + 1) };
    case 'table':
      return {
        type: 'table',
        rows: [token.header, ...token.rows].map((cells) =>
          cells.map((cell) => toSpans(cell.tokens, { isBold: cell.header })),
        ),
      };
    case 'hr':
      return { type: 'rule' };
    default:
      return toPlainBlock(token.raw);
  }
}

function toPlainBlock(text: string): MarkdownBlock {
  return { type: 'paragraph', spans: [{ text: text.trim() }] };
}

function toBlocks(tokens: Token[], depth: number): MarkdownBlock[] {
  return tokens
    .filter(isContentToken)
    .map((token) => (depth > MAX_NESTING_DEPTH ? toPlainBlock(token.raw) : toBlock(token, depth)));
}

/** HTML stays text. So does a message whose nesting overflows the lexer's stack. */
export function parseMarkdown(text: string): MarkdownBlock[] {
  const [, blocks] = attempt(() => toBlocks(lexer(text), 0));
  return blocks ?? [toPlainBlock(text)];
}
