import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { PDF_ENDPOINT_PATH } from '../dev/server/pdfEndpointPath';
import { test } from './fixtures';
import { listTextLines, parsePdfPages } from './parsePdfPages';
import type { Preview } from './preview';

async function downloadSharedPdf(preview: Preview) {
  const download = preview.page.waitForEvent('download');
  await preview.pressButton('Share PDF');
  return readFile(await (await download).path());
}

async function openExport(preview: Preview) {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton('Export report');
}

test('shares a progress report with the typed summary, as the pages that the viewer shows', async ({
  preview,
}) => {
  await openExport(preview);
  await preview.pressButton(/^Details/);
  await preview.fillField('Summary', 'Sleeps through the night.');
  await preview.pressButton('Done');

  const pages = await parsePdfPages(await downloadSharedPdf(preview));

  expect(pages.map((page) => listTextLines(page.items))).toEqual([
    expect.arrayContaining([
      'Progress report',
      'Sleeps through the night.',
      'This is a personal working document. Page 1 of 1',
    ]),
  ]);
  await expect(preview.getText('Page 1 of 1')).toBeVisible();
});

test('reopens an export from the patient and shares the same bytes', async ({ preview }) => {
  await openExport(preview);
  await preview.getControl('radio', 'Statement').click();
  const exportedBytes = await downloadSharedPdf(preview);

  await preview.pressButton('Back');
  await preview.getControl('radio', 'Details').click();
  await preview.pressButton(/^Statement/);

  expect((await downloadSharedPdf(preview)).equals(exportedBytes)).toBe(true);
});

test('the PDF endpoint refuses a request that names no origin', async ({ request }) => {
  expect((await request.post(PDF_ENDPOINT_PATH, { data: '<p>Text</p>' })).status()).toBe(403);
});

test('the PDF endpoint loads nothing that the HTML refers to', async ({ request, baseURL }) => {
  const requestedPaths: unknown[] = [];
  const server = createServer(({ url }, response) => {
    requestedPaths.push(url);
    response.end();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const response = await request.post(PDF_ENDPOINT_PATH, {
    headers: { origin: String(baseURL) },
    data: `<link rel="stylesheet" href="${serverUrl}/style.css"><img src="${serverUrl}/image.png">`,
  });
  server.close();

  expect(response.status()).toBe(200);
  expect(requestedPaths).toEqual([]);
});

test('shows "No sessions in range" on a small phone without a scroll', async ({ preview }) => {
  await preview.openApp();
  await preview.selectPanelOption('Size', '320 × 568');
  await preview.openPatient('Helena Duarte');
  await preview.pressButton('Export report');
  await preview.pressButton(/^Dates/);
  await preview.getControl('radio', 'Custom dates').click();

  await preview.pickDate(/^To,/, '2020-01-01');

  await expect(preview.getText('No sessions in range')).toBeInViewport({ ratio: 1 });
});
