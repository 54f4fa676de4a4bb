import { useContext, useState } from 'react';
import { SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { SchemeContext, useColours } from '@/hooks/useTheme';
import type { TimePickerProps } from './TimeChip';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const colours = useColours();
  // The browser reports a half-typed time as empty; writing the old one back would undo the typing.
  const [isHalfTyped, setIsHalfTyped] = useState(false);
  const isSet = value !== null;
  return (
    <input
      type="time"
      aria-label={label}
      value={isHalfTyped ? '' : (value ?? '')}
      onChange={({ target }) => {
        setIsHalfTyped(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsHalfTyped(false)}
      style={{
        boxSizing: 'border-box',
        height: 36,
        margin: `${SPACE.xs}px 0`,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${isSet ? colours.accent : colours.border}`,
        borderRadius: 18,
        background: isSet ? colours.accentSoft : colours.card,
        color: isSet ? colours.accentText : colours.muted,
        colorScheme: useContext(SchemeContext),
        font: `14px ${FONTS.medium}`,
      }}
    />
  );
}
