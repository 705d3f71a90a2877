import { router } from 'expo-router';

/** Pops the current screen. A screen opened by a deep link has no history and opens Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
