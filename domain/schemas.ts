import { z } from 'zod/v3';
import { type Day, isDay } from './days';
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
const optional = <S extends z.ZodTypeAny>(schema: S) => absentAs(schema.nullable(), null);
const list = <S extends z.ZodTypeAny>(schema: S) => absentAs(z.array(schema), []);
const whole = ({ min, max }: Bounds) => z.number().int().min(min).max(max);

const STAMP = /^\d{4}-\d\d-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
// Date.parse takes 30 February for 2 March, so the last days of a month get a second look.
const isStamp = (text: string) =>
  STAMP.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  (text.slice(8, 10) < '29' || isDay(text.slice(0, 10)));

const id = z.string().min(1).max(100);
const stamp = z.string().refine(isStamp, 'Expected a date and time with an offset');
const day = z.string().refine((text): text is Day => isDay(text), 'Expected a real date as YYYY-MM-DD');
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');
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
  dueAt: optional(
    z
      .string()
      .refine((text) => isStamp(text) || isDay(text), 'Expected a date, or a date and time with an offset'),
  ),
  priority: whole({ min: 0, max: 3 }).transform((level) => level as 0 | 1 | 2 | 3),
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
