import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { type Capture, saveContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const MAX_SCREENSHOT_ATTEMPTS = 4;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT, textSize: '100%' },
  { name: 'dark', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, textSize: '100%' },
  { name: 'small-light', colorScheme: 'light', viewport: SMALL_VIEWPORT, textSize: '100%' },
  { name: 'small-dark', colorScheme: 'dark', viewport: SMALL_VIEWPORT, textSize: '100%' },
  { name: 'large-text', colorScheme: 'light', viewport: REGULAR_VIEWPORT, textSize: '200%' },
] as const;

type Variant = (typeof VARIANTS)[number];

const AUDITED_VARIANTS: Variant['name'][] = ['light', 'dark'];

async function applyVariant(page: Page, { colorScheme, viewport, textSize }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(async percentage => {
    // Unlike a phone, this ignores maxFontSizeMultiplier and leaves fontScale at 1.
    document.documentElement.style.setProperty('text-size-adjust', percentage);
    await document.fonts.ready;
  }, textSize);
}

/** Repeats until two screenshots are equal, because measured layouts take several frames. */
async function saveStableScreenshot(page: Page, filePath: string) {
  const options = { path: filePath, animations: 'disabled' } as const;
  let image = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot(options);
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function findSeriousViolations(page: Page, disabledAxeRules: string[]) {
  const { violations } = await new AxeBuilder({ page })
    // A phone's scroll views need no keyboard focus.
    .disableRules(['scrollable-region-focusable', ...disabledAxeRules])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/**
 * Saves each variant as `screenshots/<variant>/<stateName>.png`, and all of them side by side as
 * `screenshots/<stateName>.png`. A serious or critical axe violation fails the test at its end.
 */
export async function captureState(
  page: Page,
  stateName: string,
  { disabledAxeRules = [] }: { disabledAxeRules?: string[] } = {},
) {
  const captures: Capture[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const filePath = path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`);
    const image = await saveStableScreenshot(page, filePath);
    captures.push({ label: variant.name, width: variant.viewport.width, image });
    if (AUDITED_VARIANTS.includes(variant.name)) {
      const violations = await findSeriousViolations(page, disabledAxeRules);
      expect.soft(violations, `axe violations in ${stateName} (${variant.name})`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0]);
  await saveContactSheet(page.context(), captures, path.join(OUTPUT_DIRECTORY, `${stateName}.png`));
}
