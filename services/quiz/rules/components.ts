import type { Kanji } from '@/services/content/schemas';

/** Whether one kanji contains the other, or both contain the same component. */
export function hasSharedComponent(first: Kanji, second: Kanji): boolean {
  return (
    first.components.includes(second.char) ||
    second.components.includes(first.char) ||
    first.components.some((component) => second.components.includes(component))
  );
}
