import { useEffect } from 'react';

export function useEscapeKey(onEscape: () => void): void {
  useEffect(() => {
    function listen({ key, isComposing, target }: KeyboardEvent) {
      // A dialog lies outside the app's root, and closes itself.
      const isInDialog = target !== document.body && !(target as Element).closest('#root');
      if (key === 'Escape' && !isComposing && !isInDialog) onEscape();
    }
    // Text fields stop their keys from bubbling.
    document.addEventListener('keydown', listen, true);
    return () => document.removeEventListener('keydown', listen, true);
  }, [onEscape]);
}
