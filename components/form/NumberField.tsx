import type { Problem } from '@/domain/validation';
import type { InputProps } from './Input';
import { TextField } from './TextField';

interface Props extends Omit<InputProps, 'onChange'> {
  initialValue: number | null;
  problem: Problem;
  /** Null for an empty field, NaN for text that is no whole number. */
  onChange(value: number | null): void;
}

function readWholeNumber(text: string): number | null {
  // NFKC turns the full-width digits of East Asian keyboards into plain ones.
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function NumberField({ initialValue, onChange, ...field }: Props) {
  return (
    <TextField
      {...field}
      inputMode="numeric"
      initialText={initialValue?.toString()}
      onChangeText={(text) => onChange(readWholeNumber(text))}
    />
  );
}
