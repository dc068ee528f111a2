import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseCalendarDate } from '../../domain/calendarDate';
import { formatTotalChange, getScoreBand, type ScoreSeries } from '../../domain/score';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ScoreChartView } from './ScoreChartView';

function ChangeBadge({ series: { totalChange, firstScore } }: { series: ScoreSeries }): ReactNode {
  const formatter = useFormatter();
  const firstDateText = formatter.formatShortDate(parseCalendarDate(firstScore.scoreDate), useCurrentTime());
  if (totalChange === null) return <Badge label="First score" />;
  const label = `${formatTotalChange(totalChange)} since ${firstDateText}`;
  if (totalChange < 0) return <Badge label={label} tone="primary" icon={TrendingDown} />;
  if (totalChange > 0) return <Badge label={label} tone="warning" icon={TrendingUp} />;
  return <Badge label={label} icon={MoveRight} />;
}

export function ScoreSeriesCard({ series }: { series: ScoreSeries }): ReactNode {
  const { scale, latestScore, totalChange } = series;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Column style={styles.summary}>
          <Text role="heading" variant="secondary" weight="semibold" color="textSecondary">
            {scale}
          </Text>
          <Row isWrapping style={styles.total}>
            <Text variant="display">{latestScore.total}</Text>
            <Text variant="secondary" color="textSecondary">
              {getScoreBand(scale, latestScore.total).label}
            </Text>
          </Row>
        </Column>
        <ChangeBadge series={series} />
      </Row>
      <ScoreChartView series={series} />
      {totalChange === null && (
        <Text variant="secondary" color="textSecondary">
          Add another {scale} score to see the change.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '100%' },
  total: { alignItems: 'baseline', rowGap: 0 },
});
