import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. */
async function overrideReportedFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace(/\bfontScale:1\b/g, `fontScale:${fontScale}`),
    });
  });
}

/** Runs in the page. Scales each text as it mounts, up to the limit that its props set. */
function scaleMountedText(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  /** react-native-web omits the scaling props from the DOM, so they are read from React's fiber. */
  function getScaleLimit(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    if (!fiberEntry) throw new Error(`Element ${element.outerHTML} has no React fiber`);
    let fiber = (fiberEntry[1] as Fiber).return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  /** Icons and the native tab bar keep their size on a phone. */
  function isScalableText(element: HTMLElement): boolean {
    const hasText = [...element.childNodes].some((node) => node instanceof Text);
    return (
      (hasText || element instanceof HTMLInputElement) &&
      !element.closest('a[role=tab]') &&
      !getComputedStyle(element).fontFamily.includes('MaterialSymbols')
    );
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('div, h1, input')) {
      if (scaledElements.has(element) || !isScalableText(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { subtree: true, childList: true });
}

/** Emulates a phone's text size setting, which a browser lacks. Call before `openApp`. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await overrideReportedFontScale(page, fontScale);
  await page.addInitScript(scaleMountedText, fontScale);
}
