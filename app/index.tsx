import { router, useFocusEffect } from 'expo-router';

function openPhrases(): void {
  router.dismissTo('/phrases');
}

/** The anchored tabs are already beneath this route, so a Redirect would mount them twice. */
export default function IndexRoute(): null {
  useFocusEffect(openPhrases);
  return null;
}
