import type { DateData } from 'react-native-calendars/src/types';
import Calendar from 'react-native-calendars/src/calendar';
import { View } from 'react-native';
import { useState } from 'react';
import { TOUCH_TARGET } from '@/constants/layout';
import { type Day, monthOf, shiftDay, weekdaysFrom } from '@/domain/days';
import { themedStyles } from '@/hooks/useTheme';
import { format } from '@/services/locale';
import { Pager } from '../Pager';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface CalendarSettings {
  today: Day;
  weekStart: number;
}

interface Props extends CalendarSettings {
  value: Day | null;
  onPick(day: Day): void;
}

const NoHeader = () => null;
const SEE_THROUGH = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library lays out the month. The header and the days are ours, for the device's locale and 44-point targets. */
export function MonthPicker({ value, today, weekStart, onPick }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(value ?? today));

  function renderDay({ date }: { date?: DateData }) {
    const day = date?.dateString as Day;
    const isInMonth = day >= month.first && day <= month.last;
    const tone = day === value ? 'onFill' : day === today ? 'accentText' : isInMonth ? 'text' : 'muted';
    return (
      <Touchable aria-label={format.longDate(day)} onPress={() => onPick(day)} style={styles.day}>
        <View style={[styles.disc, day === today && styles.today, day === value && styles.chosen]}>
          <Text variant={isInMonth ? 'label' : 'caption'} tone={tone} maxFontSizeMultiplier={1.4}>
            {date?.day}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Pager
        title={format.month(month.first)}
        unit="month"
        onStep={(direction) =>
          setMonth(monthOf(shiftDay(direction < 0 ? month.first : month.last, direction)))
        }
      />
      <View aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} variant="small" tone="muted" style={styles.weekday}>
            {format.weekday.narrow(weekday)}
          </Text>
        ))}
      </View>
      <Calendar
        key={month.first}
        current={month.first}
        firstDay={weekStart}
        showSixWeeks
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={SEE_THROUGH}
        style={styles.grid}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  weekdays: { flexDirection: 'row', paddingVertical: 8 },
  weekday: { flex: 1, textAlign: 'center' },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: { height: TOUCH_TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colours.accent },
  chosen: { backgroundColor: colours.accentFill },
}));
