import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';
import { colors, tones, type Tone } from './tokens';

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamilies,
  color: string = colors.textPrimary,
): TextStyle & { fontSize: number } {
  const letterSpacing = fontSize >= 14 ? fontSize * -0.01 : 0;
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing, color };
}

export const textVariants = {
  wordmark: createTextStyle(26, 32, 'extraBold'),
  largeTitle: createTextStyle(32, 40, 'semiBold'),
  title: createTextStyle(22, 28, 'semiBold'),
  heading: createTextStyle(20, 25, 'semiBold'),
  subheading: createTextStyle(17, 22, 'semiBold'),

  figureHero: createTextStyle(42, 52, 'semiBold'),
  figureLarge: createTextStyle(30, 38, 'semiBold'),
  figureMedium: createTextStyle(22, 28, 'semiBold'),
  figureSmall: createTextStyle(17, 22, 'semiBold'),

  body: createTextStyle(15, 21, 'regular'),
  bodyMedium: createTextStyle(15, 20, 'medium'),
  bodyStrong: createTextStyle(15, 20, 'semiBold'),
  description: createTextStyle(14, 20, 'regular', colors.textSecondary),
  button: createTextStyle(16, 20, 'semiBold'),
  label: createTextStyle(13, 17, 'medium', colors.textSecondary),
  labelStrong: createTextStyle(13, 17, 'semiBold'),
  caption: createTextStyle(12, 16, 'regular', colors.textSecondary),
  captionMedium: createTextStyle(12, 16, 'medium', colors.textSecondary),
  micro: createTextStyle(10, 13, 'medium', colors.textSecondary),
} as const;

export type TextVariant = keyof typeof textVariants;

export type TextTone = 'primary' | 'secondary' | 'inverse' | Tone;

export function getTextColor(tone: TextTone): string {
  switch (tone) {
    case 'primary':
      return colors.textPrimary;
    case 'secondary':
      return colors.textSecondary;
    case 'inverse':
      return colors.textInverse;
    default:
      return tones[tone].text;
  }
}
