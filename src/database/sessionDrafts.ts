import { sql } from 'kysely';
import { SESSION_FORM_NAME } from '../domain/draft';
import type { SessionFormValues } from '../domain/session';
import type { Database } from './Database';

/**
 * Call it when a field is set outside the editor, so that an older draft does not revert it.
 * A draft with no other field is deleted.
 */
export async function removeSessionDraftField(
  transaction: Database,
  sessionIds: readonly string[],
  fieldName: keyof SessionFormValues,
): Promise<void> {
  await transaction
    .updateTable('drafts')
    .set({ content: sql<string>`json_remove(content, ${`$.${fieldName}`})` })
    .where('subjectId', 'in', sessionIds)
    .where('formName', '=', SESSION_FORM_NAME)
    .execute();
  await transaction
    .deleteFrom('drafts')
    .where('subjectId', 'in', sessionIds)
    .where('content', '=', '{}')
    .execute();
}
