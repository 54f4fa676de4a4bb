import { useState } from 'react';
import { View } from 'react-native';
import { Confirm } from '@/components/Confirm';
import { layout } from '@/components/layout';
import { Pager } from '@/components/Pager';
import { Segmented } from '@/components/Segmented';
import { SPACE } from '@/constants/layout';
import { type Scope, draggedDraft, editBlock } from '@/domain/blocks/edits';
import type { Occurrence } from '@/domain/blocks/recurrence';
import { type Day, shiftDay, weekOf } from '@/domain/days';
import { format } from '@/services/locale';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Edit, saveForm, saveTap } from '@/store/saving';
import { selectCalendarSettings } from '@/store/selectors/calendarSettings';
import { DayHeads } from './DayHeads';
import { DueTasksDialog } from './DueTasksDialog';
import { HourGrid } from './HourGrid';
import { SCOPE_QUESTION, scopeAnswers } from './scopeAnswers';
import type { Shift } from './useBlockDrag';
import { useCalendarDays } from './useCalendarDays';
import { VIEW_NAMES } from './views';

interface Move {
  occurrence: Occurrence;
  shift: Shift;
}

const moveEdit =
  ({ occurrence, shift }: Move, scope: Scope): Edit =>
  (_data, { newId }) =>
    editBlock(occurrence, draggedDraft(occurrence, shift.days, shift.minutes), scope, newId);

export function CalendarView() {
  const dispatch = useAppDispatch();
  const { today, weekStart } = useAppSelector(selectCalendarSettings);
  const view = useAppSelector(({ data }) => data.settings.view);
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [tasksDay, setTasksDay] = useState<Day | null>(null);
  const [asking, setAsking] = useState<Move | null>(null);

  const day = chosenDay ?? today;
  const range = view === 'day' ? { first: day, last: day } : weekOf(day, weekStart);
  const days = useCalendarDays(range.first, range.last);
  const listed = days.find((one) => one.day === tasksDay);

  function move(occurrence: Occurrence, shift: Shift) {
    if (occurrence.block.recurrence) setAsking({ occurrence, shift });
    else void dispatch(saveTap(moveEdit({ occurrence, shift }, 'all')));
  }

  return (
    <>
      <View style={[layout.gutters, { gap: SPACE.sm, paddingBottom: SPACE.xs }]}>
        <Segmented
          label="View"
          options={VIEW_NAMES}
          value={view}
          onChange={(next) => void dispatch(saveTap({ settings: { view: next } }))}
        />
        <Pager
          title={view === 'day' ? format.date(day, today) : format.range(range, today)}
          unit={view}
          onStep={(direction) => setChosenDay(shiftDay(day, direction * days.length))}
          onToday={() => setChosenDay(null)}
        />
      </View>
      <DayHeads days={days} onShowTasks={setTasksDay} />
      <HourGrid days={days} onMove={move} onShowTasks={setTasksDay} />
      {listed && <DueTasksDialog day={listed} onClose={() => setTasksDay(null)} />}
      {asking && (
        <Confirm
          {...SCOPE_QUESTION}
          answers={scopeAnswers('primary', (scope) => dispatch(saveForm(moveEdit(asking, scope))))}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
