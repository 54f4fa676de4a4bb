import { useRef, useState } from 'react';

/** Runs one write at a time, so that a double tap makes one record, and remembers whether the last one failed. */
export function useSubmit() {
  const isRunning = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function submit(write: () => Promise<boolean>, onSaved?: () => void) {
    if (isRunning.current) return;
    isRunning.current = true;
    setHasFailed(false);
    const isSaved = await write().catch(() => false);
    // A form that is closing takes no more taps.
    isRunning.current = isSaved && onSaved !== undefined;
    setHasFailed(!isSaved);
    if (isSaved) onSaved?.();
  }

  return { submit, hasFailed };
}
