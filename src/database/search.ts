import { sql, type Expression, type SqlBool } from 'kysely';
import { listRequiredBytes } from '../domain/searchSignature';
import { normalizeSearchText } from '../domain/searchText';
import type { Database } from './Database';

// The first batch is small so that results appear at once on a cold cache.
const FIRST_BATCH_SIZE = 8;
const BATCH_SIZE = 32;
// Further conditions cost more than they reject.
const MAX_SIGNATURE_CONDITION_COUNT = 12;

/** The condition that a `search_entries` row contains `query`. */
export function matchSearchEntry(query: string): Expression<SqlBool> {
  const normalizedQuery = normalizeSearchText(query);
  // These read only the index. SQLite fetches the row's text when all of them pass.
  const signatureConditions = listRequiredBytes(normalizedQuery)
    .slice(0, MAX_SIGNATURE_CONDITION_COUNT)
    .map(
      ({ byteIndex, mask }) =>
        sql`unicode(substr(search_entries.signature, ${byteIndex + 1}, 1)) & ${mask} = ${mask}`,
    );
  // The text is already case-folded, so GLOB does the work of LIKE with one comparison instead of two.
  const pattern = `*${normalizedQuery.replace(/[*?[]/g, '[$&]')}*`;
  return sql<SqlBool>`(${sql.join([...signatureConditions, sql`search_entries.text GLOB ${pattern}`], sql` AND `)})`;
}

async function filterMatchingPatients(
  database: Database,
  patientIds: string[],
  query: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('patients')
    .select('id')
    .where('id', 'in', patientIds)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('search_entries')
          .select('search_entries.id')
          .whereRef('search_entries.patientId', '=', 'patients.id')
          .where(matchSearchEntry(query)),
      ),
    )
    .execute();
  const matchingIds = new Set(rows.map((row) => row.id));
  return patientIds.filter((patientId) => matchingIds.has(patientId));
}

/**
 * Returns the members of `patientIds` with a match, in the given order. Each batch is its own statement,
 * so a save waits for one batch at most. `onProgress` receives all matches so far.
 */
export async function searchPatients(
  database: Database,
  options: {
    query: string;
    patientIds: string[];
    signal?: AbortSignal;
    onProgress?: (matchingIds: string[]) => void;
  },
): Promise<string[]> {
  const { query, patientIds, signal, onProgress } = options;
  let matchingIds: string[] = [];
  let start = 0;
  while (start < patientIds.length && !signal?.aborted) {
    const end = start + (start === 0 ? FIRST_BATCH_SIZE : BATCH_SIZE);
    const batchMatches = await filterMatchingPatients(database, patientIds.slice(start, end), query);
    if (batchMatches.length > 0) {
      matchingIds = [...matchingIds, ...batchMatches];
      onProgress?.(matchingIds);
    }
    start = end;
  }
  return matchingIds;
}
