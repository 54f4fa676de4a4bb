import { seriesFrom, singleOccurrence } from '../blocks/recurrence';
import { MINUTE_MS, dayOf, instantAt, minutesOf, shiftDay } from '../days';
import type { Format } from '../format';
import { isScheduled } from '../habits/streaks';
import type { Habit, HabitCheck, Settings, Task, TimeBlock, UserData } from '../records';
import { describeDue, dueOf, reminderInstant } from '../tasks/due';
import { PHASE_NAMES, endInstantOf, nextInterval } from '../timer';
import { type Alert, type AlertOwner, alertId } from './types';

/** An alert whose text is written only if it makes the window. */
export interface Candidate extends Omit<Alert, 'body'> {
  describe: (format: Format) => string;
}

type Text = Pick<Candidate, 'title' | 'describe'>;

const candidate = (owner: AlertOwner, occurrence: string, fireAt: number, text: Text): Candidate => ({
  ...owner,
  id: alertId(owner.ownerType, owner.ownerId, occurrence),
  occurrence,
  fireAt,
  ...text,
});

function* taskAlerts(task: Task) {
  const fireAt = reminderInstant(task);
  if (fireAt === null) return;
  const describe = (format: Format) => {
    const due = dueOf(task);
    return due ? `Due: ${describeDue(due, dayOf(fireAt), format)}` : 'Snoozed reminder';
  };
  yield candidate({ ownerType: 'task', ownerId: task.id }, '', fireAt, { title: task.title, describe });
}

function* blockAlerts(block: TimeBlock, after: number) {
  const leadMs = (block.reminderOffsetMin ?? 0) * MINUTE_MS;
  const { recurrence } = block;
  const occurrences = recurrence
    ? seriesFrom(block, recurrence, dayOf(after + leadMs))
    : [singleOccurrence(block)];
  for (const { day, start, end } of occurrences) {
    const fireAt = start - leadMs;
    const describe = (format: Format) =>
      `${format.relativeDay(day, dayOf(fireAt))} ${format.timeSpan(start, end)}`;
    yield candidate({ ownerType: 'block', ownerId: block.id }, recurrence ? day : '', fireAt, {
      title: block.title,
      describe,
    });
  }
}

function* habitAlerts(habit: Habit, recentChecks: readonly HabitCheck[], after: number) {
  if (habit.reminderTime === null || habit.days.length === 0) return;
  const text = { title: habit.name, describe: () => 'Time for your habit' };
  for (let day = dayOf(after); ; day = shiftDay(day, 1)) {
    const isChecked = recentChecks.some((check) => check.habitId === habit.id && check.date === day);
    if (isChecked || !isScheduled(habit, day)) continue;
    yield candidate(
      { ownerType: 'habit', ownerId: habit.id },
      day,
      instantAt(day, minutesOf(habit.reminderTime)),
      text,
    );
  }
}

/** The break starts by itself, so its end is announced ahead too. */
function* timerAlerts(settings: Settings) {
  let run = settings.timerRun;
  for (let end = endInstantOf(run); run !== null && end !== null; end = endInstantOf(run)) {
    const body = run.phase === 'work' ? 'Time for a break.' : 'Start the next interval when you are ready.';
    const text = { title: `${PHASE_NAMES[run.phase]} finished`, describe: () => body };
    yield candidate({ ownerType: 'timer', ownerId: run.sessionId ?? 'run' }, run.phase, end, text);
    run = nextInterval(run, settings, end);
  }
}

/** For each owner that may ring after `after`, its alerts in time order. Some are endless; some start earlier. */
export function alertStreams(data: UserData, after: number): Iterable<Candidate>[] {
  const { settings } = data;
  if (!settings.notifyEnabled) return [];
  const firstDay = dayOf(after);
  // Written days lie within two days of local ones, so older records are passed over unparsed.
  const longPast = shiftDay(firstDay, -2);

  const mayRing = (task: Task) =>
    task.status === 'open' &&
    (task.snoozedUntil !== null || (task.reminderOffsetMin !== null && (task.dueAt ?? '') >= longPast));
  const tasks = settings.notifyTasks ? data.tasks.filter(mayRing) : [];
  const blocks = settings.notifyBlocks
    ? data.blocks.filter(
        (block) => block.reminderOffsetMin !== null && (block.recurrence !== null || block.start >= longPast),
      )
    : [];
  const habits = settings.notifyHabits
    ? data.habits.filter((habit) => !habit.archived && habit.reminderTime !== null)
    : [];
  const recentChecks = habits.length === 0 ? [] : data.habitChecks.filter(({ date }) => date >= firstDay);

  return [
    ...(settings.notifyTimer ? [timerAlerts(settings)] : []),
    ...tasks.map(taskAlerts),
    ...blocks.map((block) => blockAlerts(block, after)),
    ...habits.map((habit) => habitAlerts(habit, recentChecks, after)),
  ];
}
