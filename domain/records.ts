import type { z } from 'zod/v3';
import type * as schemas from './schemas';
import type { Stamp } from './stamps';

export type Task = z.output<typeof schemas.taskSchema>;
export type TimeBlock = z.output<typeof schemas.blockSchema>;
export type Goal = z.output<typeof schemas.goalSchema>;
export type Habit = z.output<typeof schemas.habitSchema>;
export type HabitCheck = z.output<typeof schemas.habitCheckSchema>;
export type FocusSession = z.output<typeof schemas.focusSessionSchema>;
export type Category = z.output<typeof schemas.categorySchema>;
export type Tag = z.output<typeof schemas.tagSchema>;
export type TimerRun = z.output<typeof schemas.timerRunSchema>;
export type Settings = z.output<typeof schemas.settingsSchema>;

export type Priority = Task['priority'];
export type BlockKind = TimeBlock['kind'];
export type Recurrence = NonNullable<TimeBlock['recurrence']>;
export type AlertOwnerType = 'task' | 'block' | 'habit' | 'timer';

export interface ScheduledAlert {
  id: string;
  ownerType: AlertOwnerType;
  ownerId: string;
  fireAt: Stamp;
  osNotificationId: string;
}

export interface DeviceFacts {
  welcomeSeen: boolean;
  permissionAsked: boolean;
  /** The latest notification taps that were acted on. Android can report one again after a relaunch. */
  handledResponses: string[];
}

export interface RecordTypes {
  tasks: Task;
  blocks: TimeBlock;
  goals: Goal;
  habits: Habit;
  habitChecks: HabitCheck;
  focusSessions: FocusSession;
  categories: Category;
  tags: Tag;
  scheduledAlerts: ScheduledAlert;
}

export type CollectionName = keyof RecordTypes;
export type Collections = { [Name in CollectionName]: RecordTypes[Name][] };
/** Everything that is stored. */
export type Data = Collections & { settings: Settings; device: DeviceFacts };
/** What belongs to the user rather than the device: it is exported, restored and deleted together. */
export type UserData = Omit<Data, 'scheduledAlerts' | 'device'>;

export const USER_COLLECTIONS = [
  'tasks',
  'blocks',
  'goals',
  'habits',
  'habitChecks',
  'focusSessions',
  'categories',
  'tags',
] as const;
export const COLLECTIONS = [...USER_COLLECTIONS, 'scheduledAlerts'] as const;

export const EMPTY_USER_DATA: UserData = {
  tasks: [],
  blocks: [],
  goals: [],
  habits: [],
  habitChecks: [],
  focusSessions: [],
  categories: [],
  tags: [],
  settings: {
    weekStart: 1,
    view: 'day',
    workMin: 25,
    shortBreakMin: 5,
    longBreakMin: 15,
    longEvery: 4,
    notifyEnabled: true,
    notifyTasks: true,
    notifyBlocks: true,
    notifyHabits: true,
    notifyTimer: true,
    timerRun: null,
  },
};

export const EMPTY_DATA: Data = {
  ...EMPTY_USER_DATA,
  scheduledAlerts: [],
  device: { welcomeSeen: false, permissionAsked: false, handledResponses: [] },
};

/** The present moment and a source of ids, for rules that make or change records. */
export interface Moment {
  now: number;
  newId: () => string;
}

export function findById<T extends { id: string }>(records: readonly T[], id: string | null | undefined) {
  return id ? records.find((record) => record.id === id) : undefined;
}
