import type { Browser } from '@playwright/test';
import { PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from '../../src/domain/reports/pageLayout';

const POINTS_PER_INCH = 72;

/** Prints as Android's WebView does: no script, and no margin but the document's own. The page can load nothing. */
export async function renderChromiumPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: `${PAGE_WIDTH_PT / POINTS_PER_INCH}in`,
      height: `${PAGE_HEIGHT_PT / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
