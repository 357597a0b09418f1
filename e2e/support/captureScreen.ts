import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { maxFontScales, textStyles, type TextVariant } from '@/constants/theme';

import { PHONE_CONTEXT_OPTIONS } from './browser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 400;

/** Maps a text style's declaration, such as `font-size: 15px;`, to the one at 200% text size. */
const LARGE_TEXT_DECLARATIONS = Object.fromEntries(
  Object.entries(textStyles).flatMap(([variant, { fontSize, lineHeight }]) => {
    const scale = maxFontScales[variant as TextVariant];
    return [
      [`font-size: ${fontSize}px;`, `font-size: ${fontSize * scale}px`],
      [`line-height: ${lineHeight}px;`, `line-height: ${lineHeight * scale}px`],
    ];
  }),
);

/** Approximates a system text size of 200%, which a browser does not apply to the preview. */
async function buildLargeTextCss(page: Page): Promise<string> {
  const rules = await page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule)
      .map(({ selectorText, style }) => ({ selectorText, declaration: style.cssText })),
  );
  const textRules = rules.filter(({ declaration }) => declaration in LARGE_TEXT_DECLARATIONS);
  expect(textRules, 'style rules of the text styles').not.toEqual([]);
  return textRules
    .map((rule) => `${rule.selectorText} { ${LARGE_TEXT_DECLARATIONS[rule.declaration]} }`)
    .join('\n');
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    // A phone has no document title or keyboard scrolling.
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa'], resultTypes: ['violations'], rules: {
      'document-title': { enabled: false }, 'scrollable-region-focusable': { enabled: false } } })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
}

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Saves the current state at both phone sizes and with large text, and audits its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('status')).toHaveCount(0);
  await saveScreenshot(page, '390', name);
  expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);

  const largeTextStyle = await page.addStyleTag({ content: await buildLargeTextCss(page) });
  await saveScreenshot(page, 'large-text', name);
  await largeTextStyle.evaluate((style) => style.parentNode?.removeChild(style));

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, '320', name);
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
}
