import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextColor, textVariants, type TextTone, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the variant's own colour. */
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

const MIN_LARGE_FONT_SIZE = 20;

export function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactElement {
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= MIN_LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        variantStyle,
        tone && { color: getTextColor(tone) },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
