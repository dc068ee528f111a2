import { pressControl } from '../actions';
import { renderApp } from '../renderApp';
import { deliverPdf, openExport, parseTestPdf, seedThreeSessions } from '../reportActions';

it('shares a progress report as an A4 PDF with a footer on every page', async () => {
  const { services } = await renderApp({ seed: seedThreeSessions });

  await openExport();
  await pressControl('radio', 'Progress report');
  const file = await deliverPdf(services);

  const { html, pageSizes, pageTexts } = await parseTestPdf(file.bytes);
  expect(file).toMatchObject({ destination: 'shareSheet', name: 'Progress-report-HD-2027-03-15.pdf' });
  expect(html).toMatch(/>3<\/p><p[^>]*>sessions held</);
  expect(pageSizes).toEqual([
    { width: 595, height: 842 },
    { width: 595, height: 842 },
  ]);
  expect(pageTexts).toEqual([
    'This is a personal working document.\nPage 1 of 2',
    'This is a personal working document.\nPage 2 of 2',
  ]);
});
