/** Undefined: the router reads the launch URL itself, through app/+native-intent.ts. */
export function getLaunchLocation(): string | undefined {
  return undefined;
}
