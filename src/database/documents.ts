import { hasText } from '../domain/pdfFile';
import { collapseWhitespace } from '../domain/text';
import { runInTransaction, type Database, type DocumentRow, type Tables } from './Database';
import { listPageTexts } from './documentQueries';
import { runDeletion } from './maintenance';
import { replaceSearchEntry, type SearchSource } from './searchEntries';

const PREVIEW_TEXT_LENGTH = 200;

export interface NewDocument extends Pick<
  DocumentRow,
  'id' | 'patientId' | 'fileName' | 'contentHash' | 'documentDate'
> {
  pageTexts: string[];
  bytes: Uint8Array;
}

function createPreviewText(pageTexts: readonly string[]): string {
  const firstText = pageTexts.find(hasText) ?? '';
  return [...collapseWhitespace(firstText)].slice(0, PREVIEW_TEXT_LENGTH).join('');
}

function createSearchSource({ id, patientId }: Pick<DocumentRow, 'id' | 'patientId'>): SearchSource {
  return { sourceType: 'document', sourceId: id, patientId };
}

export function insertDocument(
  database: Database,
  { pageTexts, bytes, ...fields }: NewDocument,
  now: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const documentId = fields.id;
    await transaction
      .insertInto('documents')
      .values({
        ...fields,
        pageCount: pageTexts.length,
        byteCount: bytes.length,
        previewText: createPreviewText(pageTexts),
        importedAt: now,
        updatedAt: now,
      })
      .execute();
    await transaction.insertInto('document_files').values({ documentId, bytes }).execute();
    const source = createSearchSource(fields);
    await replaceSearchEntry(transaction, source, [fields.fileName]);
    for (const [pageIndex, text] of pageTexts.entries()) {
      await transaction.insertInto('document_pages').values({ documentId, pageIndex, text }).execute();
      await replaceSearchEntry(transaction, { ...source, pageIndex }, [text]);
    }
  });
}

function updateDocumentRow(
  transaction: Database,
  documentId: string,
  columns: Partial<DocumentRow>,
): Promise<Pick<DocumentRow, 'id' | 'patientId' | 'fileName'>> {
  return transaction
    .updateTable('documents')
    .set(columns)
    .where('id', '=', documentId)
    .returning(['id', 'patientId', 'fileName'])
    .executeTakeFirstOrThrow();
}

/** A trigger moves the document's search entries and drafts when `patientId` changes. */
export function updateDocument(
  database: Database,
  documentId: string,
  changes: Partial<Pick<DocumentRow, 'fileName' | 'documentDate' | 'patientId'>>,
  now: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const row = await updateDocumentRow(transaction, documentId, { ...changes, updatedAt: now });
    await replaceSearchEntry(transaction, createSearchSource(row), [row.fileName]);
  });
}

export function updatePageText(
  database: Database,
  { documentId, pageIndex, text }: Tables['document_pages'],
  now: number,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .updateTable('document_pages')
      .set({ text })
      .where('documentId', '=', documentId)
      .where('pageIndex', '=', pageIndex)
      .execute();
    const previewText = createPreviewText(await listPageTexts(transaction, documentId));
    const row = await updateDocumentRow(transaction, documentId, { previewText, updatedAt: now });
    await replaceSearchEntry(transaction, { ...createSearchSource(row), pageIndex }, [text]);
  });
}

export function deleteDocument(database: Database, documentId: string): Promise<void> {
  return runDeletion(database, (transaction) =>
    transaction.deleteFrom('documents').where('id', '=', documentId).execute(),
  );
}
