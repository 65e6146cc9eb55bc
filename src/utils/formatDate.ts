import type { TFunction } from 'i18next';
import type { Language } from '../../domain/account/profile';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toKigaliMoment,
} from '../../domain/time/kigaliTime';

/** Every value is epoch milliseconds or a YYYY-MM-DD date, and is shown in Kigali time. */
export function createDateFormatters(language: Language, t: TFunction, getCurrentTime = Date.now) {
  function formatPattern(value: number | string, momentPattern: string): string {
    return toKigaliMoment(value).locale(language).format(momentPattern);
  }

  /** "7 Jan", with the year when it is not the current one. */
  function formatDate(value: number | string): string {
    const isCurrentYear = toKigaliMoment(value).isSame(getCurrentTime(), 'year');
    return formatPattern(value, isCurrentYear ? 'D MMM' : 'D MMM YYYY');
  }

  /** "7 January 2027", for documents. */
  function formatFullDate(value: number | string): string {
    return formatPattern(value, 'D MMMM YYYY');
  }

  function formatTime(timestamp: number): string {
    return formatPattern(timestamp, 'HH:mm');
  }

  /** Like formatDate, with words for yesterday, today and tomorrow. */
  function formatDay(value: number | string): string {
    const today = toKigaliMoment(getCurrentTime()).startOf('day');
    switch (toKigaliMoment(value).startOf('day').diff(today, 'days')) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(value);
    }
  }

  function formatDateTime(timestamp: number): string {
    return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
  }

  /** "5 min ago" within a day, and the day after that. */
  function formatElapsedTime(timestamp: number): string {
    const elapsedMs = getCurrentTime() - timestamp;
    if (elapsedMs < MS_PER_MINUTE) {
      return t('common.justNow');
    }
    if (elapsedMs < MS_PER_HOUR) {
      return t('common.minutesAgo', { minutes: Math.floor(elapsedMs / MS_PER_MINUTE) });
    }
    return elapsedMs < MS_PER_DAY
      ? t('common.hoursAgo', { hours: Math.floor(elapsedMs / MS_PER_HOUR) })
      : formatDay(timestamp);
  }

  return {
    formatPattern,
    formatDate,
    formatFullDate,
    formatTime,
    formatDay,
    formatDateTime,
    formatElapsedTime,
  };
}
