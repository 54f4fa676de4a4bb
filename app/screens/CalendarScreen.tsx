import { countOf } from '@/domain/format';
import { CalendarView } from '@/modules/calendar/CalendarView';
import { useAppSelector } from '@/store/hooks';
import { selectTodaySlices } from '@/store/selectors/schedule';
import { TabScreen } from './TabScreen';

export function CalendarScreen() {
  return (
    <TabScreen
      kicker={`${countOf(useAppSelector(selectTodaySlices).length, 'block')} today`}
      title="Calendar"
    >
      <CalendarView />
    </TabScreen>
  );
}
