import { invariant, range } from 'es-toolkit';

const TAG_BYTES = 4;
const TABLE_DIRECTORY_HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;
const FEATURE_RECORD_BYTES = 6;

function readTag(font: Buffer, offset: number): string {
  return font.toString('latin1', offset, offset + TAG_BYTES);
}

/** Returns the offset of each Feature table for `featureTag` (OpenType, "GSUB" and "FeatureList"). */
function findFeatureOffsets(font: Buffer, featureTag: string): number[] {
  const tableRecordOffset = range(font.readUInt16BE(4))
    .map((index) => TABLE_DIRECTORY_HEADER_BYTES + index * TABLE_RECORD_BYTES)
    .find((offset) => readTag(font, offset) === 'GSUB');
  invariant(tableRecordOffset !== undefined, 'font has no GSUB table');

  const tableOffset = font.readUInt32BE(tableRecordOffset + 8);
  const listOffset = tableOffset + font.readUInt16BE(tableOffset + 6);
  return range(font.readUInt16BE(listOffset))
    .map((index) => listOffset + 2 + index * FEATURE_RECORD_BYTES)
    .filter((offset) => readTag(font, offset) === featureTag)
    .map((offset) => listOffset + font.readUInt16BE(offset + TAG_BYTES));
}

/** Returns a copy of `font` in which the lookup count of the feature `featureTag` is 0. */
export function removeFontFeature(font: Buffer, featureTag: string): Buffer {
  const featureOffsets = findFeatureOffsets(font, featureTag);
  invariant(featureOffsets.length > 0, `font has no feature for featureTag ${featureTag}`);
  const copy = Buffer.from(font);
  for (const offset of featureOffsets) {
    copy.writeUInt16BE(0, offset + 2);
  }
  return copy;
}
