import { toAlert } from '@/services/alerts/toAlert';
import type { ScheduleArguments } from '@/services/alerts/types';

/** The in-memory AlertScheduler. It outlives the app, as the system does. */
export function memoryScheduler() {
  const waiting = new Map();
  const shown = new Map();
  let listener;

  function ringDue() {
    for (const alert of waiting.values()) {
      if (alert.fireAt > Date.now() || device.isLate) continue;
      waiting.delete(alert.id);
      shown.set(alert.id, alert);
      device.rung.push(alert);
    }
  }
  const operation =
    (name, work) =>
    async (...args) => {
      await device.before(name);
      ringDue();
      return work(...args);
    };

  const device = {
    state: 'granted',
    /** What the user will answer when asked. */
    answer: 'granted',
    timesAsked: 0,
    /** Holds alerts past their time, as a dozing phone does. */
    isLate: false,
    rung: [],
    /** The tap that launches the app. */
    launchResponse: null,
    /** Runs before each call. It may throw, or wait. */
    before: (_operation: string): unknown => undefined,
    held() {
      ringDue();
      return [...waiting.values()].sort((a, b) => a.fireAt - b.fireAt);
    },
    onScreen() {
      ringDue();
      return [...shown.values()];
    },
    tap(alert, action) {
      const response = { action, alert };
      if (listener) listener(response);
      else device.launchResponse = response;
    },

    schedule: operation('schedule', (...request: ScheduleArguments) => {
      const alert = toAlert(...request);
      if (device.state === 'granted' && alert.fireAt > Date.now()) waiting.set(alert.id, alert);
      return alert.id;
    }),
    cancel: operation('cancel', (id) => void waiting.delete(id)),
    dismiss: operation('dismiss', (id) => void shown.delete(id)),
    pending: operation('pending', () => [...waiting.values()]),
    delivered: operation('delivered', () => [...shown.values()]),
    permission: operation('permission', () => device.state),
    requestPermission: operation('requestPermission', () => {
      device.timesAsked += 1;
      return (device.state = device.answer);
    }),
    onResponse(next) {
      listener = next;
      // It is not cleared, like an Android launch intent that comes again.
      if (device.launchResponse) next(device.launchResponse);
      return () => (listener = undefined);
    },
  };
  return device;
}
