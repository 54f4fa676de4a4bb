import { type ClockTime, minutesOf } from '@/domain/days';
import { format } from '@/services/locale';
import { Chip } from '../Chip';

export interface TimePickerProps {
  label: string;
  value: ClockTime | null;
  onChange(time: ClockTime): void;
}

/** What a picker's wheels show first. The day is one with no clock change. */
export const dateShowing = (time: ClockTime | null) => new Date(2000, 0, 5, 0, minutesOf(time ?? '09:00'));

export function TimeChip({ label, value, onPress }: Omit<TimePickerProps, 'onChange'> & { onPress(): void }) {
  const shown = value === null ? 'Pick a time' : format.time(minutesOf(value));
  return (
    <Chip
      icon="clock"
      label={shown}
      aria-label={value === null ? shown : `${label}: ${shown}`}
      isSelected={value !== null}
      onPress={onPress}
    />
  );
}
