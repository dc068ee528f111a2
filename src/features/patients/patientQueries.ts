import type { UseQueryResult } from '@tanstack/react-query';
import { getPatient } from '../../database/patients';
import { listPatientSummaries, type PatientSummary } from '../../database/patientSummaries';
import type { Patient } from '../../domain/patient';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export function usePatient(patientId: string): UseQueryResult<Patient> {
  return useDatabaseQuery(['patient', patientId], (database) => getPatient(database, patientId));
}

/** Active patients by name, then archived patients by name if they are included. */
export function usePatientSummaries(includesArchived: boolean): UseQueryResult<PatientSummary[]> {
  const formatter = useFormatter();
  return useDatabaseQuery(
    ['patientSummaries', includesArchived, formatter.locale.languageTag],
    async (database) => [
      ...formatter.sortByName(await listPatientSummaries(database, 'active')),
      ...(includesArchived ? formatter.sortByName(await listPatientSummaries(database, 'archived')) : []),
    ],
    { keepsPreviousData: true },
  );
}
