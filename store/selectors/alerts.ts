import type { RootState } from '../state';

export type AlertTrouble = 'denied' | 'notAllowedYet' | 'failed';

export function selectAlertTrouble({ alerts, data }: RootState): AlertTrouble | null {
  if (!data.settings.notifyEnabled) return null;
  if (alerts.permission === 'denied') return 'denied';
  const isMissed = alerts.nextFireAt !== null || data.device.permissionAsked;
  if (alerts.permission === 'undetermined' && isMissed) return 'notAllowedYet';
  return alerts.hasFailed ? 'failed' : null;
}
