import { randomUUID } from 'node:crypto';
import { saveClinicalRecord } from '../src/database/clinicalRecords';
import type { Database } from '../src/database/Database';
import { insertDocument, type NewDocument } from '../src/database/documents';
import { savePatient } from '../src/database/patients';
import { saveSession } from '../src/database/sessions';
import type { ClinicalRecord } from '../src/domain/clinicalRecord';
import { createEmptyPatientFields, type PatientFields } from '../src/domain/patient';
import { createSessionFields, type SessionFields } from '../src/domain/session';

/** Parses `YYYY-MM-DDTHH:mm` in the local time zone. */
export function parseLocalTime(text: string) {
  return new Date(text).getTime();
}

/** A Monday. */
export const TEST_NOW = parseLocalTime('2027-03-15T12:00');
const CREATED_AT = parseLocalTime('2027-01-04T09:00');

export function buildPatient(overrides: Partial<PatientFields> = {}): PatientFields {
  return { ...createEmptyPatientFields('2027-01-04'), fullName: 'Helena Duarte', ...overrides };
}

/** The status defaults to done in the past and scheduled in the future. */
export function buildSession(overrides: Partial<SessionFields> = {}): SessionFields {
  return {
    ...createSessionFields(overrides.startsAt ?? parseLocalTime('2027-03-10T10:00'), TEST_NOW, false),
    ...overrides,
  };
}

// Each function below stores a row through the app's own write path and returns its id.

export async function addPatient(database: Database, overrides: Partial<PatientFields> = {}) {
  const id = randomUUID();
  await savePatient(database, id, buildPatient(overrides), CREATED_AT);
  return id;
}

export async function addSession(
  database: Database,
  patientId: string,
  overrides: Partial<SessionFields> = {},
) {
  const id = randomUUID();
  await saveSession(database, { id, patientId }, buildSession(overrides), CREATED_AT);
  return id;
}

export async function addRecord(
  database: Database,
  sessionId: string,
  overrides: Partial<ClinicalRecord> = {},
) {
  const id = randomUUID();
  await saveClinicalRecord(database, {
    id,
    sessionId,
    template: 'SOAP',
    sections: {
      Subjective: 'Sleeps better.',
      Objective: 'Calm.',
      Assessment: 'Improving.',
      Plan: 'Keep the diary.',
    },
    sourceText: '',
    model: null,
    generatedAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  });
  return id;
}

export async function addDocument(
  database: Database,
  patientId: string | null,
  overrides: Partial<NewDocument> = {},
) {
  const id = randomUUID();
  const defaults = {
    fileName: 'Referral.pdf',
    contentHash: id,
    documentDate: '2027-03-05',
    pageTexts: ['Referred for assessment.'],
    bytes: new Uint8Array([37, 80, 68, 70]),
  };
  await insertDocument(database, { id, patientId, ...defaults, ...overrides }, CREATED_AT);
  return id;
}
