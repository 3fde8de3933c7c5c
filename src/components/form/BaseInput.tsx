import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, sizes } from '@/theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's typeface. Its container draws the border and focus state. */
export function BaseInput({ style, ...props }: BaseInputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
