/** The browser's equivalent of app/+native-intent.ts. */
export function getLaunchLocation(): string | undefined {
  const { pathname, search } = window.location;
  return pathname === '/' ? `/phrases${search}` : undefined;
}
