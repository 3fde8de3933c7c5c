import type { NativeStackNavigationOptions } from 'expo-router';

import { colors, radii } from './tokens';

export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // By default, iOS 26 goes back on a swipe anywhere, which is also how a chart is scrubbed.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};

const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetCornerRadius: radii.xl,
  contentStyle: { backgroundColor: colors.surface },
};

export const fittedSheetOptions: NativeStackNavigationOptions = {
  ...sheetOptions,
  sheetAllowedDetents: 'fitToContents',
};

export const scrollingSheetOptions: NativeStackNavigationOptions = {
  ...sheetOptions,
  sheetAllowedDetents: [0.92],
};
