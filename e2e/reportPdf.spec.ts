import { writeFile } from 'node:fs/promises';
import { expect, test, type Browser } from '@playwright/test';
import { SAMPLE_NOTES } from '../dev/sample/sampleNotes';
import { renderChromiumPdf } from '../dev/server/renderChromiumPdf';
import { addPageStyle } from '../src/domain/reports/pageLayout';
import { renderReportHtml } from '../src/domain/reports/renderReportHtml';
import type { Report } from '../src/domain/reports/report';
import { stampPageFooters } from '../src/domain/reports/stampPageFooters';
import {
  buildProgressReport,
  buildReportContext,
  buildReportSession,
  buildScoreSeries,
  buildSessionRecord,
  buildStatement,
} from '../test/reportBuilders';
import { listTextLines, parsePdfPages, type PdfPage } from './parsePdfPages';

const POINTS_PER_MM = 72 / 25.4;
const MARGIN_PT = 20 * POINTS_PER_MM;
// Chromium rounds the page and its margins to whole pixels.
const TOLERANCE_PT = 1;
const SESSION_HEADING = /^Tuesday, \w+ \d+, \d{4}/;
const LONG_WORD = 'Pneumonoultramicroscopicsilico'.repeat(10);
const NOTES = Object.values(SAMPLE_NOTES)
  .flat()
  .map((note) => ({ ...note, report: note.report.replace('{name}', 'Lena') }));

function buildRecordedSessions(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) => {
    const { report, observation, assessment, plan } = NOTES[index % NOTES.length];
    const sections = {
      Subjective: `${report} `.repeat(1 + (index % 5)),
      Objective: observation,
      Assessment: assessment,
      Plan: plan,
    };
    return buildReportSession(index, { record: { template: 'SOAP', sections } });
  });
}

const LONG_RECORD = buildSessionRecord({ sessions: buildRecordedSessions(120) });

const TYPED_TEXT_RECORD = buildSessionRecord({
  patientName: 'Maria da Conceição '.repeat(6).trim(),
  sessions: [
    buildReportSession(0, { notes: '<script>alert("x")</script>\nR&D &amp; <b>not bold</b>' }),
    buildReportSession(1, { notes: `Before ${LONG_WORD} after` }),
    buildReportSession(2, { notes: 'Ansiedade não é fraqueza.\nТревога уменьшилась.\n睡眠有所改善。' }),
    buildReportSession(3, { notes: 'تحسن النوم هذا الأسبوع.\nהשינה השתפרה השבוע.' }),
    buildReportSession(4, { status: 'missed' }),
  ],
});

const FULL_PROGRESS_REPORT = buildProgressReport({
  recipient: 'Dr. Amara Okafor',
  purpose: 'Update for the referring psychiatrist',
  summary: NOTES.slice(0, 3)
    .map((note) => `${note.report} ${note.assessment}`)
    .join('\n\n'),
  recommendations: NOTES.slice(0, 2)
    .map((note) => note.plan)
    .join('\n'),
  scoreSeries: [
    ...buildScoreSeries('PHQ-9', [18, 16, 12, 13, 8]),
    ...buildScoreSeries('GAD-7', [16, 12, 9, 6]),
  ],
  includesRecords: true,
  sessions: buildRecordedSessions(6),
});

const STATEMENT = buildStatement({
  recipient: 'Northwind Logistics, Human Resources',
  purpose: 'Absence from work',
  location: 'Portland',
  attendedSessions: buildRecordedSessions(12),
});

const CASES: [name: string, report: Report][] = [
  ['statement', STATEMENT],
  ['long statement', buildStatement({ attendedSessions: buildRecordedSessions(70) })],
  ['progress report', FULL_PROGRESS_REPORT],
  ['long record', LONG_RECORD],
  ['typed text', TYPED_TEXT_RECORD],
];

/** Also leaves the PDF in the test's output directory, for inspection by eye. */
async function printHtml(browser: Browser, html: string) {
  const { bytes } = await stampPageFooters(await renderChromiumPdf(browser, addPageStyle(html, 'blink')));
  await writeFile(test.info().outputPath('report.pdf'), bytes);
  return parsePdfPages(bytes);
}

function printReport(browser: Browser, report: Report) {
  return printHtml(browser, renderReportHtml(report, buildReportContext()));
}

/** The footer is the last two items, because it is stamped last. */
function getBodyItems(page: PdfPage) {
  return page.items.slice(0, -2);
}

function listBodyLines(pages: PdfPage[]) {
  return pages.flatMap((page) => listTextLines(getBodyItems(page)));
}

function listOrphanedHeadings(pages: PdfPage[]) {
  return pages.map((page) => listBodyLines([page]).at(-1) ?? '').filter((line) => SESSION_HEADING.test(line));
}

for (const [name, report] of CASES) {
  test(`${name}: every page is A4`, async ({ browser }) => {
    for (const { width, height } of await printReport(browser, report)) {
      expect([Math.round(width / POINTS_PER_MM), Math.round(height / POINTS_PER_MM)]).toEqual([210, 297]);
    }
  });

  test(`${name}: all text stays inside the 20 mm margins`, async ({ browser }) => {
    const inset = MARGIN_PT - TOLERANCE_PT;
    const escapedItems = (await printReport(browser, report)).flatMap((page) =>
      getBodyItems(page).filter(
        ({ left, right, baseline, fontSize }) =>
          left < inset ||
          right > page.width - inset ||
          baseline < inset ||
          baseline + 0.75 * fontSize > page.height - inset,
      ),
    );
    expect(escapedItems).toEqual([]);
  });

  test(`${name}: every page ends with the notice and its own number`, async ({ browser }) => {
    const pages = await printReport(browser, report);
    expect(pages.map((page) => listTextLines(page.items).at(-1))).toEqual(
      pages.map((_, index) => `This is a personal working document. Page ${index + 1} of ${pages.length}`),
    );
  });
}

test('a statement of 12 sessions takes one page', async ({ browser }) => {
  expect(await printReport(browser, STATEMENT)).toHaveLength(1);
});

test('a record of more than 20 pages holds every session once', async ({ browser }) => {
  const pages = await printReport(browser, LONG_RECORD);
  expect(pages.length).toBeGreaterThan(20);
  expect(listBodyLines(pages).filter((line) => SESSION_HEADING.test(line))).toHaveLength(120);
});

test('no page ends with a heading', async ({ browser }) => {
  expect(listOrphanedHeadings(await printReport(browser, LONG_RECORD))).toEqual([]);
});

test('no page ends with a heading in an engine that ignores break-after, as WebKit does', async ({
  browser,
}) => {
  const html = renderReportHtml(LONG_RECORD, buildReportContext()).replaceAll('break-after: avoid;', '');
  expect(listOrphanedHeadings(await printHtml(browser, html))).toEqual([]);
});

test('the signature shares its page with content, wherever the content ends', async ({ browser }) => {
  for (let lineCount = 22; lineCount <= 40; lineCount += 2) {
    const summary = Array.from({ length: lineCount }, () => 'Summary line').join('\n');
    const pages = await printReport(browser, buildProgressReport({ summary }));
    expect(listBodyLines(pages.slice(-1)), `lineCount ${lineCount}`).toEqual(
      expect.arrayContaining(['Summary line', 'March 15, 2027', 'License 00000']),
    );
  }
});

test('the signature of a statement shares its page with a session', async ({ browser }) => {
  for (let sessionCount = 14; sessionCount <= 22; sessionCount += 2) {
    const pages = await printReport(
      browser,
      buildStatement({ attendedSessions: buildRecordedSessions(sessionCount) }),
    );
    expect(listBodyLines(pages.slice(-1)).join('\n'), `sessionCount ${sessionCount}`).toMatch(
      /50 min\nMarch 15, 2027/,
    );
  }
});

test('a long run of sessions without text starts on the first page', async ({ browser }) => {
  const sessions = Array.from({ length: 40 }, (_, index) => buildReportSession(index));
  const pages = await printReport(browser, buildSessionRecord({ sessions, includesRecords: false }));
  expect(
    listBodyLines(pages.slice(0, 1)).filter((line) => SESSION_HEADING.test(line)).length,
  ).toBeGreaterThan(10);
});

test('the label of right-to-left text hangs in the right margin', async ({ browser }) => {
  const sessions = [buildReportSession(0, { notes: 'השינה השתפרה' })];
  const [{ items }] = await printReport(browser, buildSessionRecord({ sessions }));
  const label = items.find((item) => item.text === 'Rough notes');
  const hebrewItems = items.filter((item) => /\p{Script=Hebrew}/u.test(item.text));
  expect(hebrewItems).not.toEqual([]);
  expect(label?.left).toBeGreaterThan(Math.max(...hebrewItems.map((item) => item.right)));
});

test('markup in notes prints as typed, with its line break', async ({ browser }) => {
  const lines = listBodyLines(await printReport(browser, TYPED_TEXT_RECORD));
  expect(lines).toEqual(
    expect.arrayContaining(['Rough notes <script>alert("x")</script>', 'R&D &amp; <b>not bold</b>']),
  );
});

test('a 300-character word prints whole', async ({ browser }) => {
  expect(listBodyLines(await printReport(browser, TYPED_TEXT_RECORD)).join('')).toContain(LONG_WORD);
});

test('a 300-character word does not shrink the 10 pt text', async ({ browser }) => {
  const [page] = await printReport(browser, TYPED_TEXT_RECORD);
  expect(page.items.find((item) => item.text.startsWith('Pneumono'))?.fontSize).toBeCloseTo(10, 1);
});

test('the progress report prints the chart and each score', async ({ browser }) => {
  const text = listBodyLines(await printReport(browser, FULL_PROGRESS_REPORT)).join('\n');
  expect(text).toContain('PHQ-9 18 to 8 · 10 lower');
  expect(text).toContain('18 Moderately severe 16 Moderately severe 12 Moderate 13 Moderate 8 Mild');
});
