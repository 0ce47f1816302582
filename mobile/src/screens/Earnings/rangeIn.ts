import { addMonths, type Day } from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import { periodOf, type DayRange } from '@classbook/core/time/periods';

/** The days that a link names, when they are real and within a year; otherwise this week. */
export function rangeIn({ from = '', to = '' }: Partial<DayRange> = {}, today: Day): DayRange {
  const areDays = [from, to].every((day) => daySchema.safeParse(day).success);
  return areDays && from <= to && to < addMonths(from, 12) ? { from, to } : periodOf('week', today);
}
