import path from 'node:path';
import type { AgentEvent, EventContent, Pane } from '../../src/protocols/envelope/payloads';
import { abbreviateHomePath } from '../paths';
import type { AgentRequest } from './request.types';

const DEFAULT_LIFETIME_MS = 24 * 60 * 60_000;
/** Leaves room for the other fields and for base64 in the relay's 256 KiB body. */
const MAX_CONTENT_BYTES = 176 * 1024;
/** JSON needs up to 6 bytes for a character. */
const TRUNCATED_TEXT_LENGTH = 20_000;
const TRUNCATED_LABEL_LENGTH = 300;
const TRUNCATED_FILE_COUNT = 20;

function truncateLabel(label: string): string {
  return label.slice(0, TRUNCATED_LABEL_LENGTH);
}

function truncateContent(content: EventContent): EventContent {
  const text = content.text.slice(0, TRUNCATED_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');
  switch (content.type) {
    case 'command':
      return {
        ...content,
        text,
        description: content.description && truncateLabel(content.description),
      };
    case 'edit': {
      const filePaths = content.filePaths.slice(0, TRUNCATED_FILE_COUNT).map(truncateLabel);
      return { ...content, text, filePaths };
    }
    case 'question':
      return {
        ...content,
        text,
        questions: [{ text: truncateLabel(text), options: [], allowsMultiple: false }],
      };
    default:
      return { ...content, text };
  }
}

export function buildEvent(
  request: Pick<AgentRequest, 'source' | 'content' | 'responder' | 'lifetimeMs'>,
  pane?: Pane,
): AgentEvent {
  const { source, content, responder, lifetimeMs = DEFAULT_LIFETIME_MS } = request;
  const isTruncated = Buffer.byteLength(JSON.stringify(content)) > MAX_CONTENT_BYTES;
  const hasLostOptions = isTruncated && content.type === 'question';
  const createdAtMs = Date.now();
  return {
    agent: source.agent,
    project: path.basename(abbreviateHomePath(source.directory)),
    directory: abbreviateHomePath(source.directory),
    pane,
    transcriptPath: source.transcriptPath,
    content: isTruncated ? truncateContent(content) : content,
    isAnswerable: responder !== undefined && !hasLostOptions,
    isTruncated,
    createdAt: new Date(createdAtMs).toISOString(),
    expiresAt: new Date(createdAtMs + lifetimeMs).toISOString(),
  };
}
