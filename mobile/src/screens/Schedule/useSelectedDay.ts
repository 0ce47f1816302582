import { daySchema, type Day } from '@classbook/core/time/days';
import { useToday } from '../../device/clock';
import type { ScreenProps } from '../../navigation/routes';

/**
 * The selected day lives in the route, so another screen can point the calendar at a day and a link
 * can name one. With none, or a malformed one, the calendar follows today.
 */
export function useSelectedDay({
  route,
  navigation,
}: ScreenProps<'Schedule'>): [Day, (day: Day) => void] {
  const today = useToday();
  const selected = daySchema.safeParse(route.params?.day).data ?? today;
  return [selected, (day) => navigation.setParams({ day: day === today ? undefined : day })];
}
