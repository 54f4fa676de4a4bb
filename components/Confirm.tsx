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
  children?: ReactNode;
}

/** Asks before a write, and stays open with a message if that write fails. */
export function Confirm({ answers, cancelLabel = 'Cancel', onDone, children, ...dialog }: Props) {
  const { submit, hasFailed } = useSubmit();
  function finish() {
    dialog.onClose();
    onDone?.();
  }
  return (
    <Dialog {...dialog}>
      {children}
      <ErrorText message={hasFailed && SAVE_FAILED} />
      {answers.map(({ label, kind = 'danger', disabled, perform }) => (
        <Button
          key={label}
          label={label}
          kind={kind}
          disabled={disabled}
          onPress={() => void submit(perform, finish)}
        />
      ))}
      <Button label={cancelLabel} onPress={dialog.onClose} />
    </Dialog>
  );
}
