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
  const { lineHeight, ...variantStyle } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= MIN_LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        variantStyle,
        // A line height does not shrink with the font. Where layout rounds the box below it, no font
        // size fits and iOS draws the text at 4 points.
        !props.adjustsFontSizeToFit && { lineHeight },
        tone && { color: getTextColor(tone) },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
