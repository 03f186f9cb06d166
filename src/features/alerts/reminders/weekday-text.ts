import type { TFunction } from 'i18next';

import { getLanguage } from '@/i18n';
import { formatLocalDate } from '@/i18n/format';

export function formatWeekday(isoWeekday: number, length: 'short' | 'long'): string {
  // 1 January 2024 is a Monday.
  return formatLocalDate(Date.UTC(2024, 0, isoWeekday), getLanguage(), { weekday: length });
}

/** `days` is in ascending order. Gives `Hafta içi` or `Pzt, Çar`. */
export function formatWeekdays(days: number[], t: TFunction): string {
  switch (days.join()) {
    case '1,2,3,4,5,6,7':
      return t('alerts.reminders.everyDay');
    case '1,2,3,4,5':
      return t('alerts.reminders.weekdays');
    case '6,7':
      return t('alerts.reminders.weekend');
    default:
      return days.map((day) => formatWeekday(day, 'short')).join(', ');
  }
}
