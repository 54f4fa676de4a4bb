import { useState } from 'react';

// Plain JSON would not tell text that is no number from none.
const describe = (draft: object) =>
  JSON.stringify(draft, (_key, value: unknown) => (Number.isNaN(value) ? 'NaN' : value));

/** A form's values, and whether they differ from those that it opened with. */
export function useDraft<Draft extends object>(open: () => Draft) {
  const [opened] = useState(open);
  const [draft, setDraft] = useState(opened);
  const update = (fields: Partial<Draft>) => setDraft((current) => ({ ...current, ...fields }));
  return { opened, draft, update, isEdited: describe(draft) !== describe(opened) };
}
