/** Each audit must report a known defect, or a pass in screens.spec.ts would prove nothing. */
import { getHeading, getVisibleText, openApp } from './support/app';
import { findOverflowingText, findSeriousViolations, findSmallTargets } from './support/audits';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

const DEFECTS = [
  {
    name: 'horizontal overflow',
    css: '[role=button] div { white-space: nowrap !important; letter-spacing: 4px }',
    runAudit: findOverflowingText,
    expectedText: 'horizontally',
  },
  {
    name: 'vertical overflow',
    css: '[role=button] { height: 44px; min-height: 0 !important; flex: none !important }',
    runAudit: findOverflowingText,
    expectedText: 'vertically',
  },
  {
    name: 'a small target',
    css: '[role=button] { max-height: 43px; min-height: 0 !important }',
    runAudit: findSmallTargets,
    expectedText: '× 43',
  },
  {
    name: 'low contrast',
    css: 'h1 { color: #ccc !important }',
    runAudit: findSeriousViolations,
    expectedText: 'color-contrast',
  },
];

for (const { name, css, runAudit, expectedText } of DEFECTS) {
  test(`the audits detect ${name}`, async ({ page }) => {
    await openApp(page, '/phrases');
    await expect(getHeading(page, 'Categories')).toBeVisible();
    await page.addStyleTag({ content: css });

    expect(await runAudit(page)).toContainEqual(expect.stringContaining(expectedText));
  });
}

test('the font scale emulation scales text up to its maxFontSizeMultiplier', async ({ page }) => {
  await emulateFontScale(page, 2);
  await openApp(page, '/converter');

  await expect(getVisibleText(page, 'Japanese yen')).toHaveCSS('font-size', '30px');
  await expect(page.getByTestId('converter-result')).toHaveCSS('font-size', '40.8px');
});
