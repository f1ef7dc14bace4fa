import type { LocalDate } from '@certspar/core';
import { format } from 'date-fns/format';

/** A moment's day on this device's calendar. */
export function localDayOf(moment: Date | number | string = Date.now()): LocalDate {
  return format(moment, 'yyyy-MM-dd');
}
