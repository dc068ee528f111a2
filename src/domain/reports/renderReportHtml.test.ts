import fc from 'fast-check';
import {
  buildProgressReport,
  buildReportContext,
  buildReportSession,
  buildScoreSeries,
  buildSessionRecord,
  buildStatement,
} from '../../../test/reportBuilders';
import type { Profile } from './profile';
import { renderReportHtml } from './renderReportHtml';
import type { Report } from './report';
import { REPORT_TYPES, type ReportType } from './reportOptions';

const PLACEHOLDER = 'PLACEHOLDER';
const FRAGMENTS = [
  '<',
  '>',
  '&',
  '"',
  "'",
  '&amp;',
  '&#60;',
  '<script>',
  '</style>',
  '</head>',
  '<!--',
  '$&',
  '${x}',
  '\n',
];

const context = buildReportContext();

// The brackets keep the text from being empty or trimmed.
const userText = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme' })))
  .map((parts) => `[${parts.join('')}]`);

function buildProfile(text: string): Profile {
  return Object.fromEntries(Object.keys(context.profile).map((name) => [name, text])) as Profile;
}

/** Puts `text` in every field that a user can type. */
function renderWithText(type: ReportType, text: string) {
  const identification = { patientName: text, purpose: text, recipient: text };
  const sessions = [
    buildReportSession(0, { notes: text, record: { template: 'FREE', sections: { [text]: text } } }),
  ];
  const report = {
    record: buildSessionRecord({ ...identification, sessions }),
    progress: buildProgressReport({ ...identification, sessions, summary: text, recommendations: text }),
    statement: buildStatement({ ...identification, location: text }),
  }[type];
  return renderReportHtml(report, { ...context, profile: buildProfile(text) });
}

function listTags(html: string) {
  return html.match(/<[^>]*>/g);
}

function extractText(html: string) {
  const characters: Record<string, string> = {
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    '#39': "'",
    '#60': '<',
  };
  return html.replace(/<[^>]*>/g, '').replace(/&(#?\w+);/g, (entity, name) => characters[name] ?? entity);
}

function renderPlainText(report: Report, profile = context.profile) {
  const bodyHtml = renderReportHtml(report, { ...context, profile }).split('<body>')[1];
  return extractText(bodyHtml.replaceAll('<', ' <')).replace(/\s+/g, ' ').trim();
}

describe.each(REPORT_TYPES)('user text in a %s', (type) => {
  const referenceHtml = renderWithText(type, PLACEHOLDER);

  it('adds or changes no tag', () => {
    fc.assert(
      fc.property(userText, (text) => {
        expect(listTags(renderWithText(type, text))).toEqual(listTags(referenceHtml));
      }),
      { seed: 6 },
    );
  });

  it('reads back as typed', () => {
    fc.assert(
      fc.property(userText, (text) => {
        expect(extractText(renderWithText(type, text))).toBe(
          extractText(referenceHtml).split(PLACEHOLDER).join(text),
        );
      }),
      { seed: 6 },
    );
  });
});

it('words a statement with its purpose, recipient, location and signature', () => {
  const statement = buildStatement({ purpose: 'Absence', recipient: 'Northwind', location: 'Lisbon' });

  expect(renderPlainText(statement, { ...buildProfile(''), practitionerName: 'Sofia Marsh' })).toBe(
    'Sofia Marsh Statement of attendance Name Helena Duarte Period October 6, 2026 – January 12, 2027 ' +
      'Location Lisbon Recipient Northwind Purpose Absence ' +
      'I confirm that Helena Duarte attended 1 session with me, as listed below. ' +
      'Date Time Duration Tuesday, October 6, 2026 10:00 – 10:50 50 min Lisbon , March 15, 2027 Sofia Marsh',
  );
});

it('leaves a line to sign and fill in by hand when there is no profile', () => {
  expect(renderPlainText(buildStatement(), buildProfile(''))).toMatch(
    /^Statement of attendance .* Signature, name and registration number$/,
  );
});

it('omits the empty sections of a record', () => {
  const record = { template: 'DAP', sections: { Data: 'Slept well.', Assessment: ' ', Plan: '' } } as const;

  expect(renderPlainText(buildSessionRecord({ sessions: [buildReportSession(0, { record })] }))).toContain(
    'DAP record Data Slept well. March 15, 2027',
  );
});

it('notes the missing record of a done session, but not of a missed one', () => {
  const sessions = [buildReportSession(0), buildReportSession(1, { status: 'missed' })];

  expect(renderPlainText(buildSessionRecord({ sessions }))).toContain(
    '50 min No record for this session. Tuesday, October 13, 2026 10:00 · Missed March 15, 2027',
  );
});

it('prints no heading for an unwritten summary', () => {
  expect(renderPlainText(buildProgressReport())).not.toMatch(
    /Summary|Recommendations|Scores|Session records/,
  );
});

it('draws one chart point for each score', () => {
  const html = renderReportHtml(
    buildProgressReport({ scoreSeries: buildScoreSeries('PHQ-9', [18, 12, 8]) }),
    context,
  );

  expect(html.match(/<circle /g)).toHaveLength(3);
});

it('lists a single score without a chart', () => {
  const report = buildProgressReport({ scoreSeries: buildScoreSeries('GAD-7', [9]) });

  expect(renderPlainText(report)).toContain('GAD-7 One score Oct 6, 2026 9 Mild');
});
