import { SWATCHES } from '@/constants/colours';
import type { BlockKind } from '@/domain/records';

export const KIND_COLOURS: Record<BlockKind, string> = {
  focus: SWATCHES.Indigo,
  meeting: SWATCHES.Pink,
  break: SWATCHES.Teal,
  routine: SWATCHES.Amber,
  other: SWATCHES.Slate,
};

/** A bar in the kind's colour, on a wash of it. */
export const kindPaint = (kind: BlockKind) => ({
  borderLeftWidth: 3,
  borderLeftColor: KIND_COLOURS[kind],
  backgroundColor: `${KIND_COLOURS[kind]}26`,
});
