import { Choices, type ValueProps } from '@/components/form/Choices';
import type { Priority } from '@/domain/records';
import { useColours } from '@/hooks/useTheme';
import { priorityChoices } from '../priorities';

export function PriorityChoices(props: ValueProps<Priority>) {
  return <Choices label="Priority" options={priorityChoices(useColours(), [0, 1, 2, 3])} {...props} />;
}
