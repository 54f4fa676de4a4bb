import { minutesOf, weekdaysFrom } from '@/domain/days';
import type { Habit } from '@/domain/records';
import { format } from '@/services/locale';

export function describeSchedule({ days, reminderTime }: Habit, weekStart: number): string {
  const chosen = weekdaysFrom(weekStart).filter((weekday) => days.includes(weekday));
  const when = chosen.length === 7 ? 'Daily' : chosen.map(format.weekday.short).join(', ');
  return reminderTime === null ? when : `${when} · ${format.time(minutesOf(reminderTime))}`;
}
