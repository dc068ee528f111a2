import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { PatientSummary } from '../../database/patientSummaries';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/FormatterProvider';
import { ListRow } from '../../ui/ListRow';

/** Aligns a divider with the name after an avatar. */
export const PATIENT_ROW_INSET = 68;

function PatientBadge({ patient }: { patient: PatientSummary }): ReactNode {
  if (patient.status === 'archived') return <Badge label="Archived" />;
  return patient.isNoteDue && <Badge label="Note due" tone="warning" />;
}

export const PatientRow = memo(function PatientRow({
  patient,
  now,
}: {
  patient: PatientSummary;
  now: number;
}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, fullName, lastSessionAt } = patient;
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      isEmphasized
      subtitle={
        lastSessionAt === null
          ? 'No sessions yet'
          : `Last session ${formatter.formatRelativeDate(lastSessionAt, now)}`
      }
      value={<PatientBadge patient={patient} />}
      onPress={() => navigation.navigate('PatientDetail', { patientId: id })}
    />
  );
});
