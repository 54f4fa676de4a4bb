import type { Format } from '../format';
import type { UserData } from '../records';
import { type Candidate, alertStreams } from './sources';
import type { Alert } from './types';

/** iOS keeps 64 pending notifications for an app. */
const ALERT_WINDOW = 60;
export const KEEP_GOING = 'Open the planner to keep your reminders coming.';

const isSooner = (a: Candidate, b: Candidate) =>
  a.fireAt < b.fireAt || (a.fireAt === b.fireAt && a.id < b.id);

function soonest(streams: Iterable<Candidate>[], after: number, count: number): Candidate[] {
  const kept: Candidate[] = [];
  for (const stream of streams) {
    for (const one of stream) {
      if (one.fireAt <= after) continue;
      const latest = kept[count - 1];
      if (latest && !isSooner(one, latest)) break;
      const place = kept.findIndex((other) => isSooner(one, other));
      kept.splice(place === -1 ? kept.length : place, 0, one);
      kept.length = Math.min(kept.length, count);
    }
  }
  return kept;
}

/** The alerts that the device should hold, soonest first. */
export function planAlerts(data: UserData, now: number, format: Format): Alert[] {
  const candidates = soonest(alertStreams(data, now), now, ALERT_WINDOW + 1);
  return candidates.slice(0, ALERT_WINDOW).map(({ describe, ...alert }, index) => {
    const isLastOfMore = index === ALERT_WINDOW - 1 && candidates.length > ALERT_WINDOW;
    return { ...alert, body: isLastOfMore ? `${describe(format)}\n${KEEP_GOING}` : describe(format) };
  });
}

/** Whether an alert whose time has come is still true: its owner is there, open, and set for that time. */
function stillApplies(data: UserData, alert: Alert): boolean {
  // The timer has moved on by the time that its alert arrives.
  if (alert.ownerType === 'timer') return data.settings.timerRun !== null;
  const owned = <T extends { id: string }>(records: T[]) => records.filter(({ id }) => id === alert.ownerId);
  const ownerOnly = {
    ...data,
    tasks: alert.ownerType === 'task' ? owned(data.tasks) : [],
    blocks: alert.ownerType === 'block' ? owned(data.blocks) : [],
    habits: owned(data.habits),
    settings: { ...data.settings, timerRun: null },
  };
  const [next] = soonest(alertStreams(ownerOnly, alert.fireAt - 1), alert.fireAt - 1, 1);
  return next?.id === alert.id && next.fireAt === alert.fireAt;
}

export interface DeviceAlerts {
  pending: Alert[];
  delivered: Alert[];
}

/** What must be done to the device for it to hold `plan`. */
export function alertWork(data: UserData, plan: Alert[], device: DeviceAlerts, now: number) {
  const planned = new Set(plan.map(({ id }) => id));
  const isHeld = (alert: Alert) =>
    device.pending.some(
      (held) =>
        held.id === alert.id &&
        held.fireAt === alert.fireAt &&
        held.title === alert.title &&
        held.body === alert.body,
    );
  const isAboutToArrive = (alert: Alert) => alert.fireAt <= now && stillApplies(data, alert);
  return {
    cancel: device.pending.filter((alert) => !planned.has(alert.id) && !isAboutToArrive(alert)),
    dismiss: device.delivered.filter((alert) => !stillApplies(data, alert)),
    schedule: plan.filter((alert) => !isHeld(alert)),
  };
}
