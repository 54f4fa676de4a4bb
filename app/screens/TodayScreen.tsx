import { TodayList } from '@/modules/today/TodayList';
import { format } from '@/services/locale';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/data';
import { useWarmUp } from '../navigation/useWarmUp';
import { TabScreen } from './TabScreen';

export function TodayScreen() {
  useWarmUp();
  return (
    <TabScreen kicker={format.longDate(useAppSelector(selectToday))} title="Today">
      <TodayList />
    </TabScreen>
  );
}
