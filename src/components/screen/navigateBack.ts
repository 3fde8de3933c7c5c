import { router } from 'expo-router';

/** Leaves the current screen, also when a link opened it with nothing beneath. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
