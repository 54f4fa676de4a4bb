import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { themedStyles, useColours } from '@/hooks/useTheme';

export interface InputProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'defaultValue'> {
  label: string;
  /** Read once. A controlled value or a length cap would break Chinese, Japanese and Korean input on iOS. */
  initialText?: string;
  ref?: Ref<TextInput>;
}

export function Input({ label, initialText, style, ...props }: InputProps) {
  const styles = useInputStyles();
  const { muted, accent } = useColours();
  const [defaultValue] = useState(initialText);
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      placeholderTextColor={muted}
      cursorColor={accent}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

export const useInputStyles = themedStyles((colours) => ({
  input: {
    minHeight: TOUCH_TARGET + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colours.border,
    outlineColor: colours.accent,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 76, paddingTop: SPACE.md, textAlignVertical: 'top' },
}));
