import { ErrorText } from '@/components/ErrorText';
import { SAVE_FAILED } from '@/constants/messages';
import { UndoLine } from './UndoLine';
import { useNotices } from './useNotices';

/** The undo bar's news, for a sheet that covers the bar. */
export function InlineNotice({ showsUndo }: { showsUndo: boolean }) {
  const { step, hasSaveFailed } = useNotices();
  if (hasSaveFailed) return <ErrorText message={SAVE_FAILED} />;
  return step && showsUndo ? <UndoLine label={step.label} /> : null;
}
