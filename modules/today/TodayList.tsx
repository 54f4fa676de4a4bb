import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { SectionHeader } from '@/components/SectionHeader';
import { countOf } from '@/domain/format';
import { FocusEntry } from '@/modules/focus/FocusEntry';
import { TodayHabits } from '@/modules/habits/TodayHabits';
import { MoveOverdueButton } from '@/modules/tasks/list/MoveOverdueButton';
import { TaskRow } from '@/modules/tasks/row/TaskRow';
import { AlertBanner } from './AlertBanner';
import { DayProgress } from './DayProgress';
import { TimelineItem } from './TimelineItem';
import { type TodayRow, useTodayRows } from './useTodayRows';

export function TodayList() {
  const { rows, overdue, counts, shows, toggle, unfold } = useTodayRows();

  function renderRow(row: TodayRow) {
    switch (row.type) {
      case 'listed':
        return <TaskRow task={row.task} showsDay={row.showsDay} />;
      case 'overdueHeader':
        return (
          <SectionHeader
            isUrgent
            title="Overdue"
            count={overdue.length}
            action={<MoveOverdueButton tasks={overdue} />}
          />
        );
      case 'overdueMore':
        return (
          <Button
            kind="quiet"
            label={shows.overdue ? 'Show fewer' : `Show all ${overdue.length}`}
            onPress={() => toggle('overdue')}
          />
        );
      case 'allDayHeader':
        return <SectionHeader title="All day" count={counts.allDay} />;
      case 'nothing':
        return (
          <EmptyState
            icon="sun"
            title="Nothing planned — add a task or block."
            hint="Tap + and type it as you would say it."
          />
        );
      case 'allDone':
        return (
          <EmptyState
            isCelebration
            icon="check"
            title="All done for today"
            hint={`${countOf(counts.done, 'task')} finished. The rest of the day is yours.`}
          />
        );
      case 'habits':
        return <TodayHabits />;
      case 'focus':
        return <FocusEntry />;
      case 'timelineHeader':
        return <SectionHeader title="Timeline" />;
      case 'doneHeader':
        return (
          <SectionHeader
            title="Done today"
            count={counts.done}
            fold={{ isOpen: shows.done, onToggle: () => toggle('done') }}
          />
        );
      default:
        return <TimelineItem row={row} onUnfold={unfold} />;
    }
  }

  const header = (
    <View>
      <DayProgress />
      <AlertBanner />
    </View>
  );
  return <RowList rows={rows} renderRow={renderRow} header={header} />;
}
