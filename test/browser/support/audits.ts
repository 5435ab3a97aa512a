import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a, button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Describes each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // The app has no frames, so legacy mode loses nothing and avoids opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Describes each visible control that is narrower or shorter than 44 points. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width} × ${height}`);
}

/**
 * Describes each text that extends past a clipping ancestor, a filled ancestor or its control.
 * An axis is not checked beyond an ancestor that scrolls on that axis.
 */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate((controlSelector) => {
    const TOLERANCE = 1.5;

    /** Measures words, since a trailing space may extend past the end of its line. */
    function getWordBoxes(node: Text): DOMRect[] {
      return [...node.data.matchAll(/\S+/g)].map((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getBoundingClientRect();
      });
    }

    function isBoundary(element: Element): boolean {
      const { overflow, backgroundColor } = getComputedStyle(element);
      return (
        overflow !== 'visible' ||
        backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        element.matches(controlSelector)
      );
    }

    function describeOverflow(node: Text): string | undefined {
      const block = node.parentElement?.closest(':not(span)');
      if (!block?.checkVisibility() || node.data.trim() === '') return undefined;
      const wordBoxes = getWordBoxes(node);
      const left = Math.min(...wordBoxes.map((box) => box.left));
      const right = Math.max(...wordBoxes.map((box) => box.right));
      const { top, bottom } = block.getBoundingClientRect();
      let canScrollX = false;
      let canScrollY = false;

      for (let ancestor: Element | null = block; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        canScrollX ||= overflowX === 'auto';
        canScrollY ||= overflowY === 'auto';
        if (!isBoundary(ancestor)) continue;
        const box = ancestor.getBoundingClientRect();
        const excessX = Math.max(box.left - left, right - box.right);
        const excessY = Math.max(box.top - top, bottom - box.bottom);
        if (!canScrollX && excessX > TOLERANCE) return `${Math.round(excessX)} px horizontally`;
        if (!canScrollY && excessY > TOLERANCE) return `${Math.round(excessY)} px vertically`;
      }
      return undefined;
    }

    const descriptions: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const overflow = describeOverflow(node);
      if (overflow) descriptions.push(`"${node.data}" overflows by ${overflow}`);
    }
    return descriptions;
  }, CONTROL_SELECTOR);
}

/** Returns each displayed placeholder that is wider than its field. */
export function findClippedPlaceholders(page: Page): Promise<string[]> {
  return page
    .locator('input:placeholder-shown')
    .filter({ visible: true })
    .evaluateAll((inputs: HTMLInputElement[]) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      return inputs
        .filter((input) => {
          const { fontWeight, fontSize, fontFamily, paddingLeft, paddingRight } =
            getComputedStyle(input);
          context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
          const contentWidth =
            input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
          return context.measureText(input.placeholder).width > contentWidth;
        })
        .map((input) => input.placeholder);
    });
}
