import { collapseWhitespace } from '../domain/text';
import { runInTransaction, type Database, type DocumentRow } from './Database';
import { replaceSearchEntry } from './searchEntries';

const PREVIEW_TEXT_LENGTH = 200;

export interface NewDocument extends Pick<
  DocumentRow,
  'id' | 'patientId' | 'fileName' | 'contentHash' | 'documentDate'
> {
  pageTexts: string[];
  bytes: Uint8Array;
}

function createPreviewText(pageTexts: readonly string[]): string {
  const firstText = pageTexts.find((text) => text.trim() !== '') ?? '';
  return [...collapseWhitespace(firstText)].slice(0, PREVIEW_TEXT_LENGTH).join('');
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
    const source = { sourceType: 'document', sourceId: documentId, patientId: fields.patientId } as const;
    await replaceSearchEntry(transaction, source, [fields.fileName]);
    for (const [pageIndex, text] of pageTexts.entries()) {
      await transaction.insertInto('document_pages').values({ documentId, pageIndex, text }).execute();
      await replaceSearchEntry(transaction, { ...source, pageIndex }, [text]);
    }
  });
}
