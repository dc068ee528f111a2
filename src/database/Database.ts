import type { Generated, Kysely } from 'kysely';
import type { CalendarDate } from '../domain/calendarDate';
import type { ClinicalRecord } from '../domain/clinicalRecord';
import type { Patient } from '../domain/patient';
import type { ExportLog } from '../domain/reports/exportLog';
import type { Score } from '../domain/score';
import type { Session } from '../domain/session';
import type { Settings } from '../domain/settings';

export type SqlBoolean = 0 | 1;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

type SettingsRow = { id: 1; currencyCode: string } & {
  [Name in Exclude<keyof Settings, 'currencyCode'>]: Generated<
    Settings[Name] extends boolean ? SqlBoolean : Settings[Name]
  >;
};

export interface SessionRow extends Omit<Session, 'tags' | 'isPaid' | 'isCalendarEnabled'> {
  /** A JSON array of strings. */
  tags: string;
  isPaid: SqlBoolean;
  isCalendarEnabled: SqlBoolean;
  /** What calendar sync last wrote to the event. */
  calendarEventState: string | null;
}

export interface ClinicalRecordRow extends Omit<ClinicalRecord, 'sections'> {
  /** A JSON object of text by label. */
  sections: string;
}

export interface DocumentRow {
  id: string;
  patientId: string | null;
  fileName: string;
  pageCount: number;
  byteCount: number;
  contentHash: string;
  documentDate: CalendarDate;
  importedAt: number;
  updatedAt: number;
  /** The start of the text, for lists. Empty when the document has no text. */
  previewText: string;
}

export type SearchSourceType = 'patient' | 'session' | 'record' | 'document';

interface SearchEntryRow {
  id: Generated<number>;
  patientId: string | null;
  sourceType: SearchSourceType;
  sourceId: string;
  /** Set for a page of a document. The document's entry without it holds the file name. */
  pageIndex: number | null;
  signature: Uint8Array;
  text: string;
}

export interface Tables {
  settings: SettingsRow;
  patients: Patient;
  session_series: { id: string; patientId: string; intervalWeeks: 1 | 2 | 4 };
  sessions: SessionRow;
  orphaned_calendar_events: { calendarEventId: string };
  clinical_records: ClinicalRecordRow;
  documents: DocumentRow;
  document_pages: { documentId: string; pageIndex: number; text: string };
  document_files: { documentId: string; bytes: Uint8Array };
  export_logs: ExportLog;
  export_files: { exportLogId: string; bytes: Uint8Array };
  scores: Score & { createdAt: number; updatedAt: number };
  drafts: {
    subjectId: string;
    formName: string;
    patientId: string | null;
    updatedAt: number;
    content: string;
  };
  search_entries: SearchEntryRow;
}

export type Database = Kysely<Tables>;

/** Joins the caller's transaction when `database` is one, so that write functions compose. */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}
