import { withCommas } from '@/domain/validation';
import { TaskBrowser } from '@/modules/tasks/list/TaskBrowser';
import { useAppSelector } from '@/store/hooks';
import { selectTaskGroups } from '@/store/selectors/tasks';
import { TabScreen } from './TabScreen';

export function TasksScreen() {
  const open = useAppSelector((state) => state.data.tasks.length - selectTaskGroups(state).done.length);
  return (
    <TabScreen kicker={`${withCommas(open)} open`} title="Tasks">
      <TaskBrowser />
    </TabScreen>
  );
}
