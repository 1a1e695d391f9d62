import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as z from 'zod';
import { toAppError } from '../../utils/appError';
import { createSyntaxError } from './themeErrors';

const TEXT_NODE_NAME = '#text';
const DECLARATION_PATTERN = /^(\s*)<\?xml.*?\?>/;

const metadataSchema = z.object({ startIndex: z.int() });
/** Unlike `z.object`, this keeps the symbol-keyed metadata. */
const nodesSchema = z.array(z.custom<Record<PropertyKey, unknown>>());

export interface XmlElement {
  tagName: string;
  /** The offset of the opening tag in the document. */
  startIndex: number;
  text: string;
  children: XmlElement[];
}

function toElement(node: Record<PropertyKey, unknown>): XmlElement {
  const [tagName = ''] = Object.keys(node);
  const [metadata] = Object.getOwnPropertySymbols(node).map((symbol) => node[symbol]);
  const childNodes = nodesSchema.parse(node[tagName]);
  return {
    tagName,
    startIndex: metadataSchema.safeParse(metadata).data?.startIndex ?? 0,
    text: childNodes.map((child) => child[TEXT_NODE_NAME]).join(''),
    children: childNodes.filter((child) => !(TEXT_NODE_NAME in child)).map(toElement),
  };
}

function parseDocument(text: string): XmlElement {
  // The validator would refuse blank lines before the declaration, which pasted text often has.
  const body = text.replace(DECLARATION_PATTERN, '$1');
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- its successor needs Node's Buffer.
  const validation = XMLValidator.validate(body);
  if (validation !== true) {
    throw createSyntaxError(validation.err.line, validation.err.msg);
  }
  const parser = new XMLParser({
    preserveOrder: true,
    captureMetaData: true,
    parseTagValue: false,
    processEntities: false,
    ignoreDeclaration: true,
  });
  try {
    return toElement({ document: parser.parse(text) });
  } catch (error) {
    throw toAppError(error, 'themeFormatUnsupported');
  }
}

/** Returns the values of a `<dict>` element by their lower-case key. */
export function readDictionary({ children }: Pick<XmlElement, 'children'>) {
  const valuesByKey = new Map<string, XmlElement | undefined>();
  for (const [index, { tagName, text }] of children.entries()) {
    if (tagName === 'key') {
      valuesByKey.set(text.toLowerCase().replace(/\s+/g, ' '), children[index + 1]);
    }
  }
  return valuesByKey;
}

/** Returns the top-level dictionary of an XML property list, which is empty for other XML. */
export function parsePropertyList(text: string) {
  const propertyList = parseDocument(text).children.find(({ tagName }) => tagName === 'plist');
  return readDictionary(propertyList?.children[0] ?? { children: [] });
}
