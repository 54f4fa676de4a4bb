import { Choices } from '@/components/form/Choices';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { ReminderChoices } from '@/components/form/ReminderChoices';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { type TaskDraft, reminderOf, taskProblems } from '@/domain/tasks/draft';
import { ALL_DAY_REMINDER_MINUTE } from '@/domain/tasks/due';
import { format } from '@/services/locale';
import { useAppSelector } from '@/store/hooks';
import { selectGoals, selectToday } from '@/store/selectors/data';
import { DayChoices, TimeChoices } from '../fields/DueChoices';
import { CategoryChoices, TagChoices } from '../fields/LabelChoices';
import { PriorityChoices } from '../fields/PriorityChoices';

interface Props {
  opened: TaskDraft;
  draft: TaskDraft;
  update(fields: Partial<TaskDraft>): void;
}

export function TaskFields({ opened, draft, update }: Props) {
  const today = useAppSelector(selectToday);
  const goals = useAppSelector(selectGoals).filter(
    ({ id, status }) => status === 'active' || id === opened.goalId,
  );
  const problems = taskProblems(draft);
  return (
    <>
      <TextField
        label="Title"
        initialText={opened.title}
        autoFocus={opened.title === ''}
        problem={problems.title}
        onChangeText={(title) => update({ title })}
      />
      <TextField
        multiline
        label="Notes"
        initialText={opened.notes}
        problem={problems.notes}
        onChangeText={(notes) => update({ notes })}
      />
      <Field label="Due">
        <DayChoices
          value={draft.day}
          onChange={(day) => update(day === null ? { day, time: null } : { day })}
        />
      </Field>
      <Field label="Time">
        <TimeChoices
          value={draft.time}
          onChange={(time) => update({ time, day: time === null ? draft.day : (draft.day ?? today) })}
        />
      </Field>
      {draft.day !== null && (
        <Field label="Reminder">
          <ReminderChoices
            value={reminderOf(draft)}
            onChange={(reminderOffsetMin) => update({ reminderOffsetMin })}
          />
          {draft.time === null && reminderOf(draft) !== null && (
            <Text variant="caption" tone="muted">
              An all-day task counts from {format.time(ALL_DAY_REMINDER_MINUTE)}.
            </Text>
          )}
        </Field>
      )}
      <Field label="Priority">
        <PriorityChoices value={draft.priority} onChange={(priority) => update({ priority })} />
      </Field>
      <Field label="Category">
        <CategoryChoices value={draft.category} onChange={(category) => update({ category })} />
      </Field>
      <Field label="Tags" problem={problems.tags}>
        <TagChoices value={draft.tags} onChange={(tags) => update({ tags })} />
      </Field>
      {goals.length > 0 && (
        <Field label="Goal">
          <Choices
            label="Goal"
            options={[
              { value: null, label: 'None' },
              ...goals.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={draft.goalId}
            onChange={(goalId) => update({ goalId })}
          />
        </Field>
      )}
      <NumberField
        label="Estimate in minutes"
        initialValue={opened.estimateMin}
        problem={problems.estimate}
        onChange={(estimateMin) => update({ estimateMin })}
      />
    </>
  );
}
