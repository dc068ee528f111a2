import type { SelectQueryBuilder } from 'kysely';
import type { Database, DocumentRow, Tables } from './Database';

export interface DocumentSummary extends Pick<
  DocumentRow,
  'id' | 'patientId' | 'fileName' | 'pageCount' | 'documentDate' | 'previewText'
> {
  patientName: string | null;
}

function selectSummaries(database: Database): SelectQueryBuilder<Tables, 'documents', DocumentSummary> {
  return database
    .selectFrom('documents')
    .select(['id', 'patientId', 'fileName', 'pageCount', 'documentDate', 'previewText'])
    .select(({ selectFrom }) =>
      selectFrom('patients')
        .select('fullName')
        .whereRef('patients.id', '=', 'documents.patientId')
        .as('patientName'),
    );
}

/** Newest document date first. */
export function listDocumentSummaries(database: Database): Promise<DocumentSummary[]> {
  return selectSummaries(database).orderBy('documentDate', 'desc').orderBy('importedAt', 'desc').execute();
}

export function getDocumentSummary(database: Database, documentId: string): Promise<DocumentSummary> {
  return selectSummaries(database).where('id', '=', documentId).executeTakeFirstOrThrow();
}

export async function findDocumentByHash(
  database: Database,
  contentHash: string,
): Promise<DocumentSummary | null> {
  return (await selectSummaries(database).where('contentHash', '=', contentHash).executeTakeFirst()) ?? null;
}

export async function listPageTexts(database: Database, documentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('document_pages')
    .select('text')
    .where('documentId', '=', documentId)
    .orderBy('pageIndex')
    .execute();
  return rows.map((row) => row.text);
}

export async function getPageText(
  database: Database,
  documentId: string,
  pageIndex: number,
): Promise<string> {
  const row = await database
    .selectFrom('document_pages')
    .select('text')
    .where('documentId', '=', documentId)
    .where('pageIndex', '=', pageIndex)
    .executeTakeFirstOrThrow();
  return row.text;
}

export async function getDocumentBytes(database: Database, documentId: string): Promise<Uint8Array> {
  const row = await database
    .selectFrom('document_files')
    .select('bytes')
    .where('documentId', '=', documentId)
    .executeTakeFirstOrThrow();
  return row.bytes;
}

/** Returns the `formName` of each unsaved edit of the document. */
export async function listDocumentDraftNames(database: Database, documentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('drafts')
    .select('formName')
    .where('subjectId', '=', documentId)
    .execute();
  return rows.map((row) => row.formName);
}
