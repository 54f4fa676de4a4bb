import { type Alert, alertId } from '@/domain/alerts/types';
import type { ScheduleArguments } from './types';

export function toAlert(
  ...[ownerType, ownerId, fireAt, title, { occurrence, body }]: ScheduleArguments
): Alert {
  return { id: alertId(ownerType, ownerId, occurrence), ownerType, ownerId, occurrence, fireAt, title, body };
}
