import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTimeOf } from '@/domain/days';
import { format } from '@/services/locale';
import { TimeChip, type TimePickerProps, dateShowing } from './TimeChip';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: dateShowing(value),
      is24Hour: format.uses24HourClock ?? undefined,
      onValueChange: (_event, date) => onChange(clockTimeOf(date)),
    });
  return <TimeChip label={label} value={value} onPress={open} />;
}
