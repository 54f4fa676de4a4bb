import type { Choice } from '@/components/form/Choices';
import type { ColourName, Colours } from '@/constants/colours';
import type { Priority } from '@/domain/records';
import { PRIORITY_NAMES } from '@/domain/tasks/draft';

export const PRIORITY_COLOURS = ['border', 'done', 'warning', 'danger'] as const satisfies ColourName[];

export const priorityChoices = (colours: Colours, levels: Priority[]): Choice<Priority>[] =>
  levels.map((value) => ({
    value,
    label: PRIORITY_NAMES[value],
    dot: value > 0 ? colours[PRIORITY_COLOURS[value]] : undefined,
  }));
