import { test as baseTest, expect, type Page } from '@playwright/test';
import { createTextPdf } from '../dev/sample/createSamplePdf';
import { runPdfTask, sendPdfRequest } from '../scripts/runPdfTask';
import {
  addImage,
  createCustomPdf,
  createFaxScanPdf,
  createFilledFormPdf,
  createJapanesePdf,
  createNumberedPdf,
  createProtectedPdf,
} from '../test/testPdfs';

const APIS_ABSENT_IN_SAFARI_16 = [
  'ReadableStream.prototype[Symbol.asyncIterator]',
  'ReadableStream.prototype.values',
  'Promise.withResolvers',
  'Promise.try',
  'URL.parse',
  'URL.canParse',
  'AbortSignal.any',
  'Math.sumPrecise',
  'Object.groupBy',
  'Map.groupBy',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toBase64',
  'Uint8Array.prototype.toHex',
  'ArrayBuffer.prototype.transfer',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Map.prototype.getOrInsert',
  'Map.prototype.getOrInsertComputed',
  'WeakMap.prototype.getOrInsertComputed',
  'Set.prototype.intersection',
  'Set.prototype.union',
  'Response.prototype.bytes',
  ...['map', 'filter', 'flatMap', 'some', 'every', 'find', 'forEach', 'reduce', 'toArray'].map(
    (name) => `Iterator.prototype.${name}`,
  ),
  'globalThis.Iterator',
  'globalThis.Float16Array',
  'globalThis.ImageDecoder',
];

/** A blank page without the APIs that Safari 16.4 lacks. A request or an uncaught error fails the test. */
const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    await page.route('**', (route) => {
      problems.push(route.request().url());
      return route.abort();
    });
    await page.setViewportSize({ width: 390, height: 700 });
    await page.evaluate(APIS_ABSENT_IN_SAFARI_16.map((name) => `delete ${name};`).join(''));
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** The share of the first drawn page that is dark. */
function measureInk(page: Page) {
  return page
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
    });
}

function listDrawnPages(page: Page) {
  return page
    .locator('.page:has(canvas)')
    .evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
}

test('reads each page and the creation time', async ({ page }) => {
  const bytes = await createTextPdf(['Avaliação: ansiedade', 'Second page'], new Date(1_700_000_000_000));

  expect(await runPdfTask(page, bytes, 'extract')).toEqual({
    type: 'extracted',
    content: { pageTexts: ['Avaliação: ansiedade', 'Second page'], createdAt: 1_700_000_000_000 },
  });
});

const TEXT_CASES = [
  [
    'fields and typed annotations',
    createFilledFormPdf,
    'Name: José Álvarez\n\n☑ Sleeps badly\n\nCall back in May',
  ],
  ['Japanese through a bundled CMap', createJapanesePdf, '不安'],
  ['no text from a scan', createFaxScanPdf, ''],
] as const;

for (const [description, createBytes, expectedText] of TEXT_CASES) {
  test(`reads ${description}`, async ({ page }) => {
    const event = await runPdfTask(page, await createBytes(), 'extract');

    expect(event).toMatchObject({ content: { pageTexts: [expectedText] } });
  });
}

test('reads a file that arrives in several chunks', async ({ page }) => {
  const bytes = await createCustomPdf((pdfPage) => {
    addImage(pdfPage, new Uint8Array(2_000_000), { Width: 1_000, Height: 2_000, BitsPerComponent: 8 });
    pdfPage.drawText('After the image', { x: 72, y: 700 });
  });

  expect(await runPdfTask(page, bytes, 'extract')).toMatchObject({
    content: { pageTexts: ['After the image'] },
  });
});

test('reports progress for each of 200 pages', async ({ page }) => {
  const eventTypes: string[] = [];

  await runPdfTask(page, await createNumberedPdf(200), 'extract', ({ type }) => eventTypes.push(type));

  expect(eventTypes.filter((type) => type === 'pageChanged')).toHaveLength(200);
});

const REFUSAL_CASES = [
  ['protected', createProtectedPdf],
  ['tooManyPages', () => createNumberedPdf(201)],
  ['damaged', async () => Buffer.from('%PDF-1.7\nno objects\n%%EOF')],
] as const;

for (const [refusal, createBytes] of REFUSAL_CASES) {
  test(`refuses a file as ${refusal} before reading any page`, async ({ page }) => {
    const eventTypes: string[] = [];

    const event = await runPdfTask(page, await createBytes(), 'extract', ({ type }) => eventTypes.push(type));

    expect(event).toMatchObject({ type: 'refused', refusal });
    expect(eventTypes).not.toContain('pageChanged');
  });
}

test('draws a fax-encoded scan', async ({ page }) => {
  await runPdfTask(page, await createFaxScanPdf(), 'view');

  expect(await measureInk(page)).toBeGreaterThan(0.95);
});

test('draws text in a standard font', async ({ page }) => {
  await runPdfTask(
    page,
    await createCustomPdf((pdfPage) => pdfPage.drawText('MMM', { x: 20, y: 400, size: 200 })),
    'view',
  );

  expect(await measureInk(page)).toBeGreaterThan(0.02);
});

test('keeps only the pages near the viewport drawn', async ({ page }) => {
  await runPdfTask(page, await createNumberedPdf(200), 'view');

  await page.evaluate('scrollTo(0, document.body.offsetHeight)');

  await expect.poll(() => listDrawnPages(page)).toEqual(['Page 198', 'Page 199', 'Page 200']);
});

test('draws again at a higher resolution after zooming', async ({ page }) => {
  await runPdfTask(page, await createNumberedPdf(1), 'view');

  await sendPdfRequest(page, { type: 'setZoom', zoom: 2 });

  await expect(page.locator('canvas')).toHaveAttribute('width', '748');
});
