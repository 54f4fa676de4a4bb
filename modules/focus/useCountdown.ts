import { useEffect, useState } from 'react';
import { twoDigits } from '@/domain/days';
import { endInstantOf, lengthMsOf, remainingMsOf, waitingRun } from '@/domain/timer';
import { now } from '@/services/clock';
import { useAppSelector } from '@/store/hooks';
import { selectNow, selectSettings } from '@/store/selectors/data';

/** The timer as it stands. It is read from the clock each second, never counted down. */
export function useCountdown() {
  const settings = useAppSelector(selectSettings);
  const lastMinuteTick = useAppSelector(selectNow);
  const run = settings.timerRun ?? waitingRun();
  const end = endInstantOf(run);
  const [lastSecondTick, setLastSecondTick] = useState(now);

  useEffect(() => {
    if (end === null) return;
    const timer = setTimeout(() => setLastSecondTick(now()), Math.max(0, end - now()) % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [end, lastSecondTick]);

  // A run that has just resumed is newer than the last tick, but cannot have more left than it resumed with.
  const resumedAt = end === null || run.remainingMs === 0 ? 0 : end - run.remainingMs;
  const remainingMs = remainingMsOf(run, settings, Math.max(lastSecondTick, lastMinuteTick, resumedAt));
  const seconds = Math.ceil(remainingMs / 1000);
  return {
    run,
    settings,
    clock: `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`,
    shareLeft: remainingMs / lengthMsOf(run, settings) || 0,
  };
}
