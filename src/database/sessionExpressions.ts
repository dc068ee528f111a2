import { sql, type SqlBool } from 'kysely';

// These fragments refer to a `sessions` row of the enclosing query. Their literals match the partial indexes.

/** A done session with no notes and no record. */
export const SESSION_NEEDS_NOTE = sql<SqlBool>`(
  sessions.status = 'done' AND sessions.notes = ''
  AND NOT EXISTS (SELECT 1 FROM clinical_records WHERE clinical_records.sessionId = sessions.id)
)`;

/** True when the session, its unaccepted record or one of its saved records has unsaved changes. */
export const SESSION_HAS_DRAFT = sql<0 | 1>`(
  EXISTS (SELECT 1 FROM drafts WHERE drafts.subjectId = sessions.id)
  OR EXISTS (
    SELECT 1 FROM clinical_records JOIN drafts ON drafts.subjectId = clinical_records.id
    WHERE clinical_records.sessionId = sessions.id
  )
)`;

/** The position of a done session among the patient's done sessions, from 1. Null for any other status. */
export const SESSION_NUMBER = sql<number | null>`CASE WHEN sessions.status = 'done' THEN (
  SELECT count(*) FROM sessions AS earlier
  WHERE earlier.patientId = sessions.patientId AND earlier.status = 'done' AND earlier.startsAt <= sessions.startsAt
) END`;
