import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { i18n } from './translations';

const MINUTES_DROPPED_FROM_HOURS = 100;

/** "3:07", or "1:02:07". */
export function clockTime(totalSec: number): string {
  const whole = Math.max(0, Math.floor(totalSec));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (part: number): string => String(part).padStart(2, '0');
  return [...(hours > 0 ? [hours, padded(minutes)] : [minutes]), padded(whole % 60)].join(':');
}

/** "45 s", "12 min" or "3 h 12 min". */
export function timeSpan(totalSec: number): string {
  const seconds = Math.round(totalSec);
  if (seconds < 60) return i18n.t('span.seconds', { seconds });
  const allMinutes = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  if (hours === 0) return i18n.t('span.minutes', { minutes });
  if (minutes === 0 || hours >= MINUTES_DROPPED_FROM_HOURS) {
    return i18n.t('span.hours', { hours: Math.round(allMinutes / 60) });
  }
  return i18n.t('span.hoursAndMinutes', { hours, minutes });
}

/** Hermes has no `Intl.RelativeTimeFormat`. */
export function timeAgo(then: number, now: number): string {
  const minutes = Math.floor((now - then) / 60_000);
  if (minutes < 1) return i18n.t('ago.now');
  if (minutes < 60) return i18n.t('ago.minutes', { count: minutes });
  const days = differenceInCalendarDays(now, then);
  if (days === 0) return i18n.t('ago.hours', { count: Math.floor(minutes / 60) });
  return days === 1 ? i18n.t('ago.yesterday') : i18n.t('ago.days', { count: days });
}
