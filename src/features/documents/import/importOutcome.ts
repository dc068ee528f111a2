import { MAX_PDF_MEGABYTES, MAX_PDF_PAGE_COUNT, type PdfRefusal } from '../../../domain/pdfFile';

export type ImportRefusal = PdfRefusal | 'copyFailed' | 'diskFull';

export type ImportOutcome = 'saved' | 'skipped' | ImportRefusal;

export const REFUSAL_TEXTS: Record<ImportRefusal, { title: string; advice: string }> = {
  tooLarge: {
    title: `This PDF is over ${MAX_PDF_MEGABYTES} MB`,
    advice: 'Split it or save a smaller copy, then import that.',
  },
  tooManyPages: {
    title: `This PDF has over ${MAX_PDF_PAGE_COUNT} pages`,
    advice: 'Split it into shorter files, then import those.',
  },
  protected: {
    title: 'Protected PDF not supported',
    advice: 'Import a copy that has no password.',
  },
  empty: { title: 'This file is empty', advice: 'Download or export it again.' },
  notPdf: { title: 'This file isn’t a PDF', advice: 'Open it in its own app and export it as a PDF.' },
  truncated: { title: 'This PDF is incomplete', advice: 'Its end is missing. Download or export it again.' },
  damaged: { title: 'This PDF is damaged', advice: 'Ask for a new copy, or export it again.' },
  copyFailed: {
    title: 'Couldn’t open this file',
    advice: 'If it is stored online, download it to this phone first.',
  },
  diskFull: { title: 'This phone is out of storage', advice: 'Free some space, then import the file again.' },
};

export function isRefusal(outcome: ImportOutcome): outcome is ImportRefusal {
  return outcome !== 'saved' && outcome !== 'skipped';
}

export function countSavedFiles(outcomes: readonly ImportOutcome[]): number {
  return outcomes.filter((outcome) => outcome === 'saved').length;
}
