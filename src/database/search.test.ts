import fc from 'fast-check';
import {
  addDocument,
  addPatient,
  addRecord,
  addSession,
  buildSession,
  parseLocalTime,
} from '../../test/builders';
import { openTestDatabase } from '../../test/createTestServices';
import { normalizeSearchText } from '../domain/searchText';
import { deletePatient } from './patients';
import { searchPatients } from './search';
import { listPatientMatches } from './searchMatches';
import { saveSession } from './sessions';

async function isFoundInNotes(notes: string, query: string) {
  const database = await openTestDatabase();
  const patientId = await addPatient(database);
  await addSession(database, patientId, { notes });
  return (await searchPatients(database, { query, patientIds: [patientId] })).length === 1;
}

async function addManyPatients(patientCount: number) {
  const database = await openTestDatabase();
  const patientIds: string[] = [];
  for (let index = 0; index < patientCount; index++) patientIds.push(await addPatient(database));
  return { database, patientIds };
}

describe('searchPatients', () => {
  it.each([
    ['Relata insônia', 'INSONIA'],
    ['Relata insonia', 'sôn'],
    ['Improved 50% since', '50%'],
    ['file a_b', 'a_b'],
    ['see [1] *now*?', '[1] *now*?'],
    ["it's a \\ mark", "'s a \\"],
  ])('finds in %j the query %j', async (notes, query) => {
    expect(await isFoundInNotes(notes, query)).toBe(true);
  });

  it.each(['%', 'a_c', '*', 'a?c', '[a-c]'])('treats %j as literal text', async (query) => {
    expect(await isFoundInNotes('abc', query)).toBe(false);
  });

  it('does not match across two fields', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database, { fullName: 'Helena Duarte', preferredName: 'Lena' });

    expect(await searchPatients(database, { query: 'duarte lena', patientIds: [patientId] })).toEqual([]);
  });

  it('forgets text that an edit removed', async () => {
    const database = await openTestDatabase();
    const patientId = await addPatient(database);
    const id = await addSession(database, patientId, { notes: 'insomnia' });

    await saveSession(database, { id, patientId }, buildSession({ notes: 'rested' }), 0);

    expect(await searchPatients(database, { query: 'insomnia', patientIds: [patientId] })).toEqual([]);
  });

  it('follows a record when its session moves to another patient', async () => {
    const { database, patientIds } = await addManyPatients(2);
    const id = await addSession(database, patientIds[0]);
    await addRecord(database, id, { sections: { Summary: 'insomnia' } });

    await saveSession(database, { id, patientId: patientIds[1] }, buildSession(), 0);

    expect(await searchPatients(database, { query: 'insomnia', patientIds })).toEqual([patientIds[1]]);
  });

  it('keeps the given order across batches', async () => {
    const { database, patientIds } = await addManyPatients(50);

    expect(await searchPatients(database, { query: 'helena', patientIds })).toEqual(patientIds);
  });

  it('stops after the batch during which it is aborted', async () => {
    const { database, patientIds } = await addManyPatients(50);
    const controller = new AbortController();

    const matchingIds = await searchPatients(database, {
      query: 'helena',
      patientIds,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(matchingIds).toEqual(patientIds.slice(0, 8));
  });

  it('agrees with a plain scan of the source text', async () => {
    const database = await openTestDatabase();
    const characters = fc.constantFrom(..."abÁé %_*?[]^\\'-\n不安");
    const text = fc.string({ unit: characters, maxLength: 12 });
    const patientArbitrary = fc.record({ general: text, notes: text, tag: text, section: text, page: text });

    await fc.assert(
      fc.asyncProperty(
        fc.array(patientArbitrary, { maxLength: 4 }),
        fc.string({ unit: characters, minLength: 1, maxLength: 3 }),
        async (patients, query) => {
          fc.pre(normalizeSearchText(query) !== '');
          const patientIds: string[] = [];
          for (const { general, notes, tag, section, page } of patients) {
            const patientId = await addPatient(database, { fullName: 'X', notes: general });
            await addRecord(database, await addSession(database, patientId, { notes, tags: [tag] }), {
              sections: { Summary: section },
            });
            await addDocument(database, patientId, { fileName: 'X', pageTexts: [page] });
            patientIds.push(patientId);
          }
          const expectedIds = patientIds.filter((_id, index) =>
            Object.values(patients[index]).some((field) =>
              normalizeSearchText(field).includes(normalizeSearchText(query)),
            ),
          );

          expect(await searchPatients(database, { query, patientIds })).toEqual(expectedIds);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('listPatientMatches', () => {
  async function addMatchingPatient() {
    const database = await openTestDatabase();
    const patientId = await addPatient(database, { notes: 'General insomnia' });
    await addDocument(database, patientId, {
      documentDate: '2027-03-05',
      pageTexts: ['Cover', 'Page with insomnia'],
    });
    await addSession(database, patientId, {
      startsAt: parseLocalTime('2027-03-10T10:00'),
      tags: ['insomnia'],
    });
    const oldSessionId = await addSession(database, patientId, {
      startsAt: parseLocalTime('2027-03-01T10:00'),
    });
    await addRecord(database, oldSessionId, { sections: { Subjective: 'Calm', Plan: 'Treat insomnia' } });
    return { database, patientId };
  }

  it('lists general notes first, then other sources newest first', async () => {
    const { database, patientId } = await addMatchingPatient();

    const { matches } = await listPatientMatches(database, { patientId, query: 'insomnia', limit: 10 });

    expect(matches).toMatchObject([
      { label: 'General notes', excerpt: 'General insomnia' },
      { label: 'Session tags', excerpt: 'insomnia' },
      { label: 'Referral.pdf', pageIndex: 1, excerpt: 'Page with insomnia' },
      { label: 'SOAP record', excerpt: 'Treat insomnia' },
    ]);
  });

  it('counts matches beyond the limit', async () => {
    const { database, patientId } = await addMatchingPatient();

    expect(await listPatientMatches(database, { patientId, query: 'insomnia', limit: 1 })).toMatchObject({
      matchCount: 4,
      matches: [{ label: 'General notes' }],
    });
  });

  it('is empty after the patient is deleted', async () => {
    const { database, patientId } = await addMatchingPatient();

    await deletePatient(database, patientId);

    expect(await listPatientMatches(database, { patientId, query: 'insomnia', limit: 1 })).toEqual({
      matchCount: 0,
      matches: [],
    });
  });
});
