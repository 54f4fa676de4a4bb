import { type Changes, isSameValue, unlink } from '../changes';
import { daysBetween, minutesOf, shiftDay } from '../days';
import type { Data, Recurrence, TimeBlock } from '../records';
import { unlinkTimer } from '../timer';
import { type BlockDraft, blockOfDraft, draftOfOccurrence, lengthOf, minutesOfBlock, spanAt } from './draft';
import { type Occurrence, seriesClock, weekdaysOf } from './recurrence';

/** Which part of a recurring block an edit is for. */
export type Scope = 'one' | 'all';

const skipping = ({ block, day }: Occurrence) => [{ id: block.id, exceptions: [...block.exceptions, day] }];

/** When a series moves to another weekday, its weekdays and its end go along. */
function shiftRecurrence(recurrence: Recurrence, days: number): Recurrence {
  const until = recurrence.until && shiftDay(recurrence.until, days);
  if (recurrence.freq === 'daily' || days % 7 === 0) return { ...recurrence, until };
  const moved = weekdaysOf(recurrence).map((weekday) => (((weekday + days) % 7) + 7) % 7);
  return { freq: 'weekly', days: moved.sort(), until };
}

/** The whole block after `draft`, an edit of one of its occurrences, is applied to all of them. */
function editedSeries({ block, day }: Occurrence, draft: BlockDraft): TimeBlock {
  if (block.recurrence === null || draft.recurrence === null) return blockOfDraft(block.id, draft);
  const moved = daysBetween(day, draft.startDay);
  const keepsPattern = isSameValue(draft.recurrence, block.recurrence);
  const span = spanAt(
    shiftDay(seriesClock(block).firstDay, moved),
    minutesOf(draft.startTime),
    lengthOf(draft),
  );
  const recurrence = keepsPattern ? shiftRecurrence(draft.recurrence, moved) : draft.recurrence;
  const exceptions = keepsPattern
    ? block.exceptions.map((skipped) => shiftDay(skipped, moved))
    : block.exceptions;
  return blockOfDraft(block.id, { ...draft, ...span, recurrence }, exceptions);
}

export function editBlock(
  occurrence: Occurrence,
  draft: BlockDraft,
  scope: Scope,
  newId: () => string,
): Changes {
  if (scope === 'all' || occurrence.block.recurrence === null)
    return { blocks: { put: [editedSeries(occurrence, draft)] } };
  return {
    blocks: { patch: skipping(occurrence), put: [blockOfDraft(newId(), { ...draft, recurrence: null })] },
  };
}

export function draggedDraft(occurrence: Occurrence, days: number, minutes: number): BlockDraft {
  const draft = draftOfOccurrence(occurrence);
  return {
    ...draft,
    ...spanAt(
      shiftDay(draft.startDay, days),
      minutesOf(draft.startTime) + minutes,
      Math.round(minutesOfBlock(occurrence.block)),
    ),
  };
}

export function deleteBlock(data: Data, occurrence: Occurrence, scope: Scope): Changes {
  const { id, recurrence } = occurrence.block;
  if (scope === 'one' && recurrence !== null) return { blocks: { patch: skipping(occurrence) } };
  return {
    blocks: { remove: [id] },
    focusSessions: unlink(data.focusSessions, 'blockId', id),
    ...unlinkTimer(data.settings, 'blockId', id),
  };
}
