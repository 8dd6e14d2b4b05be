import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_SIZES } from '../theme/tokens';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  onChangeText,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { activeTime } = useRuntime();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TEXT_SIZES.body.maxScale}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.primary}
      className={`min-h-12 rounded-control bg-muted-background px-4 py-3 font-regular text-body text-foreground ${className}`}
      onChangeText={(text) => {
        activeTime.recordInput();
        onChangeText(text);
      }}
      {...inputProps}
    />
  );
}
