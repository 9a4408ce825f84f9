import { router } from 'expo-router';

/** Goes back, or to the Library when a link opened the screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
