import { addDocument, addPatient, TEST_NOW } from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { getDocumentSummary, listDocumentSummaries } from './documentQueries';
import { deleteDocument, updateDocument, updatePageText } from './documents';
import { findDocumentMatch, searchDocuments } from './documentSearch';
import { searchPatients } from './search';

it('lists documents by their own date, newest first', async () => {
  const database = await openTestDatabase();
  await addDocument(database, null, { fileName: 'New', documentDate: '2027-01-01' });
  await addDocument(database, null, { fileName: 'Old', documentDate: '2019-01-01' });

  expect((await listDocumentSummaries(database)).map(({ fileName }) => fileName)).toEqual(['New', 'Old']);
});

it('finds an edited page by its new text only', async () => {
  const database = await openTestDatabase();
  const documentId = await addDocument(database, null, { pageTexts: ['insomnia'] });

  await updatePageText(database, { documentId, pageIndex: 0, text: 'nightmares' }, TEST_NOW);

  expect(await searchDocuments(database, { query: 'nightmares', documentIds: [documentId] })).toEqual([
    documentId,
  ]);
  expect(await searchDocuments(database, { query: 'insomnia', documentIds: [documentId] })).toEqual([]);
});

it('previews the text that is typed for a scan', async () => {
  const database = await openTestDatabase();
  const documentId = await addDocument(database, null, { pageTexts: ['', ''] });

  await updatePageText(database, { documentId, pageIndex: 1, text: 'Signed\nconsent' }, TEST_NOW);

  expect(await getDocumentSummary(database, documentId)).toMatchObject({ previewText: 'Signed consent' });
});

it('finds a renamed document by its new name', async () => {
  const database = await openTestDatabase();
  const documentId = await addDocument(database, null);

  await updateDocument(database, documentId, { fileName: 'Consent' }, TEST_NOW);

  expect(await searchDocuments(database, { query: 'consent', documentIds: [documentId] })).toEqual([
    documentId,
  ]);
});

it('finds only the new patient by the text of a moved document', async () => {
  const database = await openTestDatabase();
  const patientIds = [await addPatient(database), await addPatient(database, { fullName: 'Noah Weiss' })];
  const documentId = await addDocument(database, patientIds[0], { pageTexts: ['insomnia'] });

  await updateDocument(database, documentId, { patientId: patientIds[1] }, TEST_NOW);

  expect(await searchPatients(database, { query: 'insomnia', patientIds })).toEqual([patientIds[1]]);
});

it('finds a document beyond the first batch', async () => {
  const database = await openTestDatabase();
  const documentId = await addDocument(database, null, { pageTexts: ['insomnia'] });
  const documentIds = [...Array.from({ length: 150 }, (_value, index) => `absent-${index}`), documentId];

  expect(await searchDocuments(database, { query: 'insomnia', documentIds })).toEqual([documentId]);
});

it('describes the first matching page and counts the others', async () => {
  const database = await openTestDatabase();
  const documentId = await addDocument(database, null, { pageTexts: ['Work', 'Poor sleep', 'Sleep diary'] });

  expect(await findDocumentMatch(database, documentId, 'SLEEP')).toEqual({
    pageIndex: 1,
    matchingPageCount: 2,
    excerpt: 'Poor sleep',
  });
});

it.each(['document_pages', 'document_files', 'search_entries'] as const)(
  'leaves nothing in %s after a delete',
  async (tableName) => {
    const database = await openTestDatabase();
    const documentId = await addDocument(database, null);

    await deleteDocument(database, documentId);

    expect(await database.selectFrom(tableName).selectAll().execute()).toEqual([]);
  },
);
