import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowList } from '@/components/RowList';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { type Day, daysBetween } from '@/domain/days';
import {
  GROUP_TITLES,
  type GroupName,
  type TaskGroups,
  type TaskListRow,
  taskListRows,
} from '@/domain/tasks/listRows';
import { toggled } from '@/domain/toggle';
import { format } from '@/services/locale';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/data';
import { TaskRow } from '../row/TaskRow';
import { MoveOverdueButton } from './MoveOverdueButton';

interface Props {
  groups: TaskGroups;
  /** Opens Done too, and folds apart from the everyday list. */
  showsAll: boolean;
  header?: ReactElement;
  empty: ReactElement;
  contentKey?: string;
}

function DayHeading({ day }: { day: Day }) {
  const today = useAppSelector(selectToday);
  const name = format.relativeDay(day, today);
  return (
    <Text role="heading" aria-level={3} variant="label" tone="muted" style={styles.day}>
      {daysBetween(today, day) < 7 ? `${name} · ${format.dayAndMonth(day)}` : name}
    </Text>
  );
}

export function GroupedTasks({ groups, showsAll, ...list }: Props) {
  const [folded, setFolded] = useState<Record<'everyday' | 'all', GroupName[]>>({
    everyday: ['done'],
    all: [],
  });
  const mode = showsAll ? 'all' : 'everyday';

  function renderRow(row: TaskListRow) {
    if (row.type === 'day') return <DayHeading day={row.day} />;
    if (row.type === 'task')
      return <TaskRow task={row.task} showsDay={row.group === 'overdue' || row.group === 'done'} />;
    const onToggle = () => setFolded({ ...folded, [mode]: toggled(folded[mode], row.group) });
    return (
      <SectionHeader
        title={GROUP_TITLES[row.group]}
        count={row.count}
        isUrgent={row.group === 'overdue'}
        fold={{ isOpen: row.isOpen, onToggle }}
        action={row.group === 'overdue' && <MoveOverdueButton tasks={groups.overdue} />}
      />
    );
  }

  return <RowList {...list} rows={taskListRows(groups, folded[mode])} renderRow={renderRow} />;
}

const styles = StyleSheet.create({ day: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
