import { useState } from 'react';

/** A form's values, and whether they differ from those that it opened with. */
export function useDraft<Draft extends object>(open: () => Draft) {
  const [opened] = useState(open);
  const [draft, setDraft] = useState(opened);
  const update = (fields: Partial<Draft>) => setDraft((current) => ({ ...current, ...fields }));
  return { opened, draft, update, isEdited: JSON.stringify(draft) !== JSON.stringify(opened) };
}
