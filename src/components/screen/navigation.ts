import { router } from 'expo-router';

/** A screen that a link opened on a cold start may have nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
