import holidays from '@holiday-jp/holiday_jp';

const dayMs = 86_400_000;
const newYearBreak = /-(12-31|01-0[1-3])$/;

/** Japan's banks close at weekends, on national holidays, and from 31 December to 3 January. */
export function isBankDay(day: string): boolean {
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  return !isWeekend && !newYearBreak.test(day) && !holidays.isHoliday(day);
}

export function bankDayAfter(day: string): string {
  const next = new Date(Date.parse(day) + dayMs).toISOString().slice(0, 10);
  return isBankDay(next) ? next : bankDayAfter(next);
}
