import type { Database } from '../../database/Database';
import {
  listUnpaidPatients,
  listUnpaidSessions,
  type UnpaidPatient,
  type UnpaidSession,
  type UnpaidSummary,
} from '../../database/fees';
import type { Formatter } from '../../domain/formatter';

export const UNPAID_PATIENTS_PER_PAGE = 20;

export type UnpaidListItem =
  | ({ kind: 'patient' } & UnpaidPatient)
  | ({ kind: 'session'; fullName: string; isLast: boolean } & UnpaidSession);

/** The totals cover every patient, also those beyond `patientLimit`. */
export interface UnpaidList extends UnpaidSummary {
  items: UnpaidListItem[];
  patientCount: number;
}

/** Lists the first `patientLimit` patients by name, each followed by their unpaid sessions. */
export async function loadUnpaidList(
  database: Database,
  formatter: Formatter,
  patientLimit: number,
): Promise<UnpaidList> {
  const allPatients = formatter.sortByName(await listUnpaidPatients(database));
  const patients = allPatients.slice(0, patientLimit);
  const sessionsByPatientId = new Map<string, UnpaidSession[]>(patients.map(({ id }) => [id, []]));
  for (const session of await listUnpaidSessions(database, [...sessionsByPatientId.keys()]))
    sessionsByPatientId.get(session.patientId)?.push(session);

  const items = patients.flatMap((patient): UnpaidListItem[] => [
    { kind: 'patient', ...patient },
    ...(sessionsByPatientId.get(patient.id) ?? []).map((session, index, sessions) => ({
      kind: 'session' as const,
      ...session,
      fullName: patient.fullName,
      isLast: index === sessions.length - 1,
    })),
  ]);
  return {
    items,
    patientCount: allPatients.length,
    sessionCount: allPatients.reduce((sum, patient) => sum + patient.sessionCount, 0),
    totalCents: allPatients.reduce((sum, patient) => sum + patient.totalCents, 0),
  };
}
