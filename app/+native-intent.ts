import { createURL } from 'expo-linking';

/** Launches straight into Phrases, since navigating from the index route renders the app twice. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path === createURL('/') ? '/phrases' : path;
}
