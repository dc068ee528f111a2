import { useState, type ReactNode } from 'react';
import { parseCalendarDate } from '../../domain/calendarDate';
import { getScoreBand, type Score } from '../../domain/score';
import { Button } from '../../ui/Button';
import { CardGroup, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

// The view sits in a list header, which is not virtualized, so years of scores are shown in steps.
const INITIAL_SCORE_COUNT = 6;
const PAGE_SCORE_COUNT = 30;

interface ScoreHistoryProps {
  /** Oldest first. */
  scores: readonly Score[];
  onPressScore: (score: Score) => void;
}

function ScoreRow({ score, onPress }: { score: Score; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const { scale, total, scoreDate } = score;
  const dateText = formatter.formatDate(parseCalendarDate(scoreDate), 'medium');
  const bandLabel = getScoreBand(scale, total).label;
  return (
    <ListRow
      aria-label={`${scale}, ${total}, ${bandLabel}, ${dateText}`}
      title={dateText}
      subtitle={`${scale} · ${bandLabel}`}
      value={
        <Text weight="semibold" isTabular>
          {total}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function ScoreHistory({ scores, onPressScore }: ScoreHistoryProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_SCORE_COUNT);
  const visibleScores = scores.slice(-visibleCount).reverse();
  return (
    <>
      <SectionTitle>Scores</SectionTitle>
      <CardGroup>
        {visibleScores.map((score) => (
          <ScoreRow key={score.id} score={score} onPress={() => onPressScore(score)} />
        ))}
      </CardGroup>
      {scores.length > visibleCount && (
        <Button
          label="Show earlier scores"
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SCORE_COUNT)}
        />
      )}
    </>
  );
}
