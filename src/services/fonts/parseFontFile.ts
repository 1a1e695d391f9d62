import { countBy, range } from 'es-toolkit';
import type { ImportedFont } from '../../types/font.types';
import { AppError, toAppError } from '../../utils/appError';

// Offsets follow the OpenType specification: "Table Directory", "name", "hhea", "maxp" and "hmtx".
const FORMATS_BY_SIGNATURE: Partial<Record<string, ImportedFont['format']>> = {
  '\0\x01\0\0': 'ttf',
  true: 'ttf',
  OTTO: 'otf',
};
const OUTLINE_TABLE_TAGS = ['glyf', 'CFF ', 'CFF2'];
const FULL_NAME_ID = 4;
const MACINTOSH_PLATFORM_ID = 1;
const US_ENGLISH_LANGUAGE_ID = 0x409;
const MAX_NAME_LENGTH = 120;
/** Symbols, ligatures and CJK glyphs give even a monospaced font several advance widths. */
const MIN_MONOSPACED_GLYPH_FRACTION = 0.4;

type Tables = ReadonlyMap<string, DataView>;

interface FontMetadata extends Pick<ImportedFont, 'format' | 'isMonospaced'> {
  /** Empty if the font has no Unicode full name. */
  name: string;
}

/** Throws a RangeError if the range is not inside `view`. */
function sliceView(view: DataView, offset: number, length: number): DataView {
  if (offset + length > view.byteLength) {
    throw new RangeError(`range end ${offset + length} exceeds byteLength ${view.byteLength}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function readTag(view: DataView): string {
  return String.fromCharCode(...range(4).map((index) => view.getUint8(index)));
}

function readTables(file: DataView): Tables {
  const records = range(file.getUint16(4)).map((index) => sliceView(file, 12 + index * 16, 16));
  return new Map(
    records.map((record) => [
      readTag(record),
      sliceView(file, record.getUint32(8), record.getUint32(12)),
    ]),
  );
}

/** Returns the first table that has one of `tags`. */
function requireTable(tables: Tables, ...tags: string[]): DataView {
  const table = tags.map((tag) => tables.get(tag)).find(Boolean);
  if (!table) {
    throw new AppError('fontFileInvalid', `required table ${tags.join(' or ')} is missing`);
  }
  return table;
}

function readFullName(nameTable: DataView): string {
  const records = range(nameTable.getUint16(2))
    .map((index) => sliceView(nameTable, 6 + index * 12, 12))
    .map((record) => ({
      platformId: record.getUint16(0),
      languageId: record.getUint16(4),
      nameId: record.getUint16(6),
      byteLength: record.getUint16(8),
      offset: nameTable.getUint16(4) + record.getUint16(10),
    }))
    .filter(({ nameId }) => nameId === FULL_NAME_ID)
    .filter(({ platformId }) => platformId !== MACINTOSH_PLATFORM_ID);
  const record =
    records.find(({ languageId }) => languageId === US_ENGLISH_LANGUAGE_ID) ?? records[0];
  if (!record) {
    return '';
  }
  const length = Math.min(Math.floor(record.byteLength / 2), MAX_NAME_LENGTH);
  const codeUnits = range(length).map((index) => nameTable.getUint16(record.offset + index * 2));
  return String.fromCharCode(...codeUnits).trim();
}

function hasDominantAdvanceWidth(tables: Tables): boolean {
  const glyphCount = requireTable(tables, 'maxp').getUint16(4);
  const metricCount = requireTable(tables, 'hhea').getUint16(34);
  const metrics = requireTable(tables, 'hmtx');
  // Glyphs after the last metric share its width, and combining marks have none.
  const widths = range(glyphCount)
    .map((glyphIndex) => metrics.getUint16(Math.min(glyphIndex, metricCount - 1) * 4))
    .filter((width) => width > 0);
  return Object.values(countBy(widths, (width) => width)).some(
    (count) => count / widths.length >= MIN_MONOSPACED_GLYPH_FRACTION,
  );
}

/** Throws the code `fontFileInvalid` unless `bytes` is one complete TrueType or OpenType font. */
export function parseFontFile(bytes: Uint8Array): FontMetadata {
  try {
    const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const format = FORMATS_BY_SIGNATURE[readTag(file)];
    if (!format) {
      throw new AppError('fontFileInvalid', `unknown signature ${JSON.stringify(readTag(file))}`);
    }
    const tables = readTables(file);
    requireTable(tables, 'head');
    requireTable(tables, 'cmap');
    requireTable(tables, ...OUTLINE_TABLE_TAGS);
    const name = readFullName(requireTable(tables, 'name'));
    return { format, name, isMonospaced: hasDominantAdvanceWidth(tables) };
  } catch (error) {
    throw toAppError(error, 'fontFileInvalid');
  }
}
