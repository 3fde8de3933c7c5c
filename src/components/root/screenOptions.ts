import type { NativeStackNavigationOptions } from 'expo-router';

import { fittedSheetOptions, scrollingSheetOptions, stackScreenOptions } from '@/theme';

/** A route under `sheets/` is a form sheet: tall if its name starts with `search-`, else fitted. */
export function getScreenOptions({
  route,
}: {
  route: { name: string };
}): NativeStackNavigationOptions {
  if (!route.name.startsWith('sheets/')) return stackScreenOptions;
  const isTall = route.name.startsWith('sheets/search-');
  return { ...stackScreenOptions, ...(isTall ? scrollingSheetOptions : fittedSheetOptions) };
}
