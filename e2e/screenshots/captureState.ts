import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Preview } from '../preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Lets fades end and virtualized lists measure their rows again.
const LAYOUT_DELAY_MS = 350;

const VARIANTS = [
  { suffix: 'dark', size: '390 × 844', colorScheme: 'dark', textScale: '100%', isScanned: true },
  { suffix: 'small-dark', size: '320 × 568', colorScheme: 'dark', textScale: '100%', isScanned: false },
  { suffix: 'small-light', size: '320 × 568', colorScheme: 'light', textScale: '100%', isScanned: false },
  { suffix: 'text-200', size: '390 × 844', colorScheme: 'light', textScale: '200%', isScanned: false },
  // Last, so that the test continues with the defaults.
  { suffix: 'light', size: '390 × 844', colorScheme: 'light', textScale: '100%', isScanned: true },
] as const;

async function listAccessibilityViolations({ page }: Preview) {
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="phone"]')
    .exclude('iframe')
    .withTags(WCAG_TAGS)
    // These two concern the Tab key in a browser. On a phone, scroll views and hidden layers are native.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Writes `screenshots/NAME.VARIANT.png` for each variant, and scans the screen for accessibility violations. */
export async function captureState(preview: Preview, name: string) {
  for (const { suffix, size, colorScheme, textScale, isScanned } of VARIANTS) {
    await preview.page.emulateMedia({ colorScheme });
    await preview.selectPanelOption('Size', size);
    await preview.selectPanelOption('Text scale', textScale);
    await preview.page.waitForTimeout(LAYOUT_DELAY_MS);
    await preview.phone.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`) });
    if (isScanned) expect.soft(await listAccessibilityViolations(preview), `${name}.${suffix}`).toEqual([]);
  }
}
