import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { countAttendance } from '../../database/attendance';
import { getUnpaidTotal } from '../../database/fees';
import { listScores } from '../../database/scores';
import type { Patient } from '../../domain/patient';
import { groupScoresByScale, type Score } from '../../domain/score';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { QueryFallback } from '../../ui/QueryFallback';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { AttendanceFigures } from './AttendanceFigures';
import { ScoreHistory } from './ScoreHistory';
import { ScoreSeriesCard } from './ScoreSeriesCard';

export function ProgressView({ patient }: { patient: Patient }): ReactNode {
  const navigation = useNavigation();
  const query = useDatabaseQuery(['progress', patient.id], async (database) => ({
    scores: await listScores(database, patient.id),
    attendance: await countAttendance(database, patient.id),
    unpaidCents: await getUnpaidTotal(database, patient.id),
  }));
  if (!query.data) return <QueryFallback query={query} isInline />;
  const { scores, attendance, unpaidCents } = query.data;
  const hasFee = patient.feeCents !== null || unpaidCents > 0;

  function openScoreForm(score?: Score): void {
    navigation.navigate('ScoreForm', { patientId: patient.id, scoreId: score?.id });
  }

  const figures = <AttendanceFigures attendance={attendance} unpaidCents={hasFee ? unpaidCents : null} />;
  const addButton = (
    <Button label="Add a score" icon={Plus} variant="secondary" onPress={() => openScoreForm()} />
  );

  if (scores.length === 0) {
    return (
      <Column gap="md">
        {figures}
        <Card>
          <EmptyState
            isInline
            icon={ChartLine}
            title="No scores yet"
            message="Record PHQ-9 or GAD-7 totals to see how they change."
          >
            {addButton}
          </EmptyState>
        </Card>
      </Column>
    );
  }
  return (
    <Column gap="md">
      {groupScoresByScale(scores).map((series) => (
        <ScoreSeriesCard key={series.scale} series={series} />
      ))}
      {figures}
      {addButton}
      <ScoreHistory scores={scores} onPressScore={openScoreForm} />
    </Column>
  );
}
