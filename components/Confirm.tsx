import type { ReactNode } from 'react';
import { SAVE_FAILED } from '@/constants/messages';
import { useSubmit } from '@/hooks/useSubmit';
import { Button, type ButtonKind } from './Button';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

export interface Answer {
  label: string;
  kind?: ButtonKind;
  disabled?: boolean;
  /** Resolves with whether it was saved. */
  perform(): Promise<boolean>;
}

interface Props {
  title: string;
  message?: string;
  answers: Answer[];
  cancelLabel?: string;
  onClose(): void;
  /** Called after `onClose`, once an answer has been carried out. */
  onDone?(): void;
  /** Fields above the answers. Their Enter key can give the first answer. */
  children?: (answerFirst: () => void) => ReactNode;
}

/** Asks before a write, and stays open with a message if that write fails. */
export function Confirm({ answers, cancelLabel = 'Cancel', onDone, children, ...dialog }: Props) {
  const { submit, hasFailed } = useSubmit();
  function finish() {
    dialog.onClose();
    onDone?.();
  }
  function give(answer: Answer | undefined) {
    if (answer && !answer.disabled) void submit(answer.perform, finish);
  }
  return (
    <Dialog {...dialog}>
      {children?.(() => give(answers[0]))}
      <ErrorText message={hasFailed && SAVE_FAILED} />
      {answers.map((answer) => (
        <Button
          key={answer.label}
          label={answer.label}
          kind={answer.kind ?? 'danger'}
          disabled={answer.disabled}
          onPress={() => give(answer)}
        />
      ))}
      <Button label={cancelLabel} onPress={dialog.onClose} />
    </Dialog>
  );
}
