import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

/** One family for each weight, because Android ignores `fontWeight` on a named family. */
export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semiBold: 'Onest_600SemiBold',
  extraBold: 'Onest_800ExtraBold',
} as const;

export const fontAssets: Record<string, FontSource> = {
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
