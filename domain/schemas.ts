import { z } from 'zod/v3';
import type { Day } from './days';
import {
  type Bounds,
  LIMITS,
  type Problem,
  labelNameProblem,
  notesProblem,
  titleProblem,
  weekdaysProblem,
} from './validation';

// Only restore runs these schemas. Everything else takes their types from records.ts, so zod stays out of start-up.

const obeys =
  <T>(rule: (value: T) => Problem) =>
  (value: T, context: z.RefinementCtx) => {
    const message = rule(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

const absentAs = <S extends z.ZodTypeAny>(schema: S, fallback: z.output<S>) =>
  schema.nullish().transform((value): z.output<S> => value ?? fallback);
const optional = <S extends z.ZodTypeAny>(schema: S) => schema.nullable().default(null);
const list = <S extends z.ZodTypeAny>(schema: S) => absentAs(z.array(schema), []);
const whole = ({ min, max }: Bounds) => z.number().int().min(min).max(max);

// Patterns, not refinements, which make a ten-year export several times slower to check.
const LEAP_YEAR = String.raw`\d\d(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00`;
const MONTH_AND_DAY = String.raw`(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31`;
const DAY = String.raw`(?=[1-9])(\d{4}-(${MONTH_AND_DAY})|(${LEAP_YEAR})-02-29)`;
const CLOCK = String.raw`([01]\d|2[0-3]):[0-5]\d`;
const TIME_AND_OFFSET = String.raw`T${CLOCK}(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]${CLOCK})`;
const matching = (pattern: string, expected: string) =>
  z.string().regex(new RegExp(`^${pattern}$`), `Expected ${expected}`);

const id = z.string().min(1).max(100);
const stamp = matching(DAY + TIME_AND_OFFSET, 'a date and time with an offset');
const day = matching(DAY, 'a real date as YYYY-MM-DD') as z.ZodType as z.ZodType<Day>;
const clockTime = matching(CLOCK, 'a time as HH:mm');
const title = z.string().superRefine(obeys(titleProblem));
const notes = optional(z.string().superRefine(obeys(notesProblem)));
const labelName = z.string().superRefine(obeys(labelNameProblem));
const colour = z.string().min(1).max(50);
const weekdays = z.array(whole({ min: 0, max: 6 })).max(7);
const reminderOffset = optional(whole(LIMITS.reminderOffsetMin));
const count = z.number().int().nonnegative();

export const taskSchema = z.object({
  id,
  title,
  notes,
  dueAt: optional(matching(`${DAY}(${TIME_AND_OFFSET})?`, 'a date, or a date and time with an offset')),
  priority: whole({ min: 0, max: 3 }) as z.ZodType as z.ZodType<0 | 1 | 2 | 3>,
  categoryId: optional(id),
  tagIds: absentAs(z.array(id).max(LIMITS.tagsPerTask), []),
  goalId: optional(id),
  estimateMin: optional(whole({ ...LIMITS.estimateMin, min: 0 })),
  reminderOffsetMin: reminderOffset,
  snoozedUntil: optional(stamp),
  status: z.enum(['open', 'done']),
  completedAt: optional(stamp),
  createdAt: stamp,
  updatedAt: stamp,
});

export const blockSchema = z.object({
  id,
  title,
  kind: z.enum(['focus', 'meeting', 'break', 'routine', 'other']),
  start: stamp,
  end: stamp,
  taskId: optional(id),
  recurrence: optional(
    z
      .object({
        freq: z.enum(['daily', 'weekdays', 'weekly']),
        days: absentAs(weekdays, []),
        until: optional(day),
      })
      .superRefine(obeys(({ freq, days }) => (freq === 'weekly' ? weekdaysProblem(days) : null))),
  ),
  exceptions: list(day),
  reminderOffsetMin: reminderOffset,
});

export const goalSchema = z.object({
  id,
  title,
  description: notes,
  targetDate: optional(day),
  status: z.enum(['active', 'achieved', 'archived']),
  createdAt: stamp,
});

export const habitSchema = z.object({
  id,
  name: title,
  days: weekdays.superRefine(obeys(weekdaysProblem)),
  /** Oldest first. `until` is the last day on which `days` held. */
  pastSchedules: list(z.object({ days: weekdays, until: day })),
  reminderTime: optional(clockTime),
  colour,
  archived: z.boolean(),
  createdAt: stamp,
});

export const habitCheckSchema = z.object({ id, habitId: id, date: day });

export const focusSessionSchema = z.object({
  id,
  taskId: optional(id),
  blockId: optional(id),
  start: stamp,
  end: stamp,
  minutes: count,
  completed: z.boolean(),
});

export const categorySchema = z.object({ id, name: labelName, colour });
export const tagSchema = z.object({ id, name: labelName });

export const timerRunSchema = z.object({
  phase: z.enum(['work', 'shortBreak', 'longBreak']),
  /** Null while paused. */
  endsAt: optional(stamp),
  /** How many work intervals came before this one, or before the one that this break follows. */
  index: count,
  paused: z.boolean(),
  remainingMs: absentAs(count, 0),
  /** The interval's full length. Focus time so far is this less what remains. */
  lengthMs: optional(count),
  /** Null while the timer waits for the user to begin the interval. */
  startedAt: optional(stamp),
  /** Chosen at the start, so that saving the session twice makes one record. */
  sessionId: optional(id),
  taskId: optional(id),
  blockId: optional(id),
});

export const settingsSchema = z.object({
  weekStart: z.union([z.literal(0), z.literal(1)]),
  view: z.enum(['day', 'week']),
  workMin: whole(LIMITS.timerMin),
  shortBreakMin: whole(LIMITS.timerMin),
  longBreakMin: whole(LIMITS.timerMin),
  longEvery: whole(LIMITS.longEvery),
  notifyEnabled: z.boolean(),
  notifyTasks: absentAs(z.boolean(), true),
  notifyBlocks: absentAs(z.boolean(), true),
  notifyHabits: absentAs(z.boolean(), true),
  notifyTimer: absentAs(z.boolean(), true),
  timerRun: optional(timerRunSchema),
});
