import type { Database } from '../../src/database/Database';
import { insertDocument } from '../../src/database/documents';
import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDate';
import { createScanPdf, createTextPdf } from './createSamplePdf';

interface SampleDocument {
  patientId: string | null;
  fileName: string;
  ageInDays: number;
  /** One empty page makes a scan. */
  pageTexts: string[];
}

const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    patientId: 'sample-helena',
    fileName: 'Psychiatry referral.pdf',
    ageInDays: 4,
    pageTexts: [
      'Referred for assessment of recurrent panic attacks with early insomnia over the last four months.\n\nThe attacks occur about twice a week, mostly at work or on public transport, and last ten to twenty minutes. She has begun to avoid the subway and crowded meetings.\n\nCardiology and thyroid results were normal. There is no history of substance use or of self-harm.',
      'Medication\n\nSertraline 50 mg each morning since September, well tolerated. No sedatives are prescribed. The insomnia has eased somewhat since the second month.\n\nFamily history\n\nHer mother was treated for anxiety in her forties.',
      'Request\n\nI would be grateful for a course of cognitive behavioral therapy with graded exposure. I will review the medication in three months and would welcome a short progress note before then.\n\nDr. Paul Anand, psychiatrist',
    ],
  },
  {
    patientId: 'sample-daniel',
    fileName: 'Intake form.pdf',
    ageInDays: 6,
    pageTexts: [
      'Reason for seeking therapy: stress at work and trouble concentrating since a change of team.\n\nPrevious therapy: none\nCurrent medication: none\nSleep: about six hours, with early waking',
      'Goals\n\nLeave work at work in the evening.\nReturn to running twice a week.\n\nPreferred times: early morning or after 6 pm',
    ],
  },
  { patientId: null, fileName: 'Scan 0042.pdf', ageInDays: 31, pageTexts: [''] },
  {
    patientId: 'sample-camille',
    fileName: 'School report.pdf',
    ageInDays: 43,
    pageTexts: [
      'Shows steady progress in reading and takes part in group work with more confidence than last term.\n\nShe is sometimes tired in the first lesson and has handed in two assignments late.',
      'Recommendations\n\nKeep a regular bedtime during the week. A short check-in with her tutor on Mondays has helped and will continue.',
    ],
  },
];

export async function seedDocuments(database: Database, now: number): Promise<void> {
  for (const [index, { ageInDays, ...fields }] of SAMPLE_DOCUMENTS.entries()) {
    const id = `sample-document-${index}`;
    const bytes = await (fields.pageTexts[0] === '' ? createScanPdf() : createTextPdf(fields.pageTexts));
    const documentDate = addCalendarDays(toCalendarDate(now), -ageInDays);
    // Seeding has no FileService, so an import of a shared sample is not recognized as a duplicate.
    await insertDocument(database, { ...fields, id, contentHash: id, documentDate, bytes }, now);
  }
}
