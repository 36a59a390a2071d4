import type { PeriodKind, Span } from '@library-manager/core';
import { dateText } from '../../text/dates';

const MOST_LABELS = 7;
const YEARS_FROM_MONTHS = 19;

/** As many labels as fit: weekdays, every few days or months, or the years of a long history. */
export function axisLabelOf(period: PeriodKind, bars: Span[], index: number): string {
  const start = bars[index]?.start ?? 0;
  if (period === 'week') return dateText(start, 'shortWeekday');
  if (period === 'all' && bars.length >= YEARS_FROM_MONTHS) {
    const date = new Date(start);
    const everyYears = Math.ceil(bars.length / 12 / MOST_LABELS);
    return date.getMonth() === 0 && date.getFullYear() % everyYears === 0
      ? dateText(start, 'year')
      : '';
  }
  if (index % Math.ceil(bars.length / MOST_LABELS) !== 0) return '';
  return dateText(start, period === 'all' ? 'shortMonth' : 'dayNumber');
}
