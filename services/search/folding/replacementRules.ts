export type ReplacementRule = readonly [pattern: RegExp, replacement: string];

export function applyRules(text: string, rules: readonly ReplacementRule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
