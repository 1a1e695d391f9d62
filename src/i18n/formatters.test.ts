import { createI18n } from './createI18n';
import { formatByteSize, formatRelativeTime } from './formatters';

const i18n = createI18n();

it.each([
  ['2027-01-09T14:59:30', 'Now'],
  ['2027-01-09T15:00:20', 'Now'],
  ['2027-01-09T14:48:00', '12 min ago'],
  ['2027-01-09T12:30:00', '2 h ago'],
  ['2027-01-08T23:00:00', 'Yesterday'],
  ['2027-01-04T10:00:00', 'Mon'],
  ['2026-12-04T10:00:00', 'Dec 4, 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRelativeTime(i18n, date, new Date('2027-01-09T15:00:00'))).toBe(expected);
});

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [10_000_000, '10.0 MB'],
  [2e12, '2,000.0 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteSize(i18n, byteCount)).toBe(expected);
});
