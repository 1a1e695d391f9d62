import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { i18n as I18n } from 'i18next';

const DAYS_PER_WEEK = 7;
const BYTES_PER_KILOBYTE = 1_000;
const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

type DateInput = Date | string | number;

export function formatClockTime(i18n: I18n, date: DateInput): string {
  return new Date(date).toLocaleTimeString(i18n.language, { hour: 'numeric', minute: '2-digit' });
}

/** Includes the year only if it is not that of `now`. */
export function formatShortDate(i18n: I18n, date: DateInput, now: Date): string {
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return new Date(date).toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', year });
}

/** Returns "Now", "12 min ago", "2 h ago", "Yesterday", a weekday or a date, by age. */
export function formatRelativeTime(i18n: I18n, date: DateInput, now: Date): string {
  const minutes = differenceInMinutes(now, date);
  const hours = differenceInHours(now, date);
  const calendarDays = differenceInCalendarDays(now, date);
  if (minutes < 1) {
    return i18n.t('time.now');
  }
  if (hours < 1) {
    return i18n.t('time.minutesAgo', { minutes });
  }
  if (calendarDays === 0) {
    return i18n.t('time.hoursAgo', { hours });
  }
  if (calendarDays === 1) {
    return i18n.t('time.yesterday');
  }
  if (calendarDays < DAYS_PER_WEEK) {
    return new Date(date).toLocaleDateString(i18n.language, { weekday: 'short' });
  }
  return formatShortDate(i18n, date, now);
}

/** Uses decimal units, as the phone's file manager does. */
export function formatByteSize(i18n: I18n, byteCount: number): string {
  const magnitude = Math.floor(Math.log10(Math.max(byteCount, 1)) / 3);
  const unitIndex = Math.min(magnitude, SIZE_UNITS.length - 1);
  const fractionDigits = unitIndex === 0 ? 0 : 1;
  const value = (byteCount / BYTES_PER_KILOBYTE ** unitIndex).toLocaleString(i18n.language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return i18n.t(`size.${SIZE_UNITS[unitIndex] ?? 'bytes'}`, { value });
}
