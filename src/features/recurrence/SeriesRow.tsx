import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findSeriesEnd } from '../../database/series';
import { INTERVAL_LABELS } from '../../domain/recurrence';
import { useCurrentTime } from '../../services/useCurrentTime';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { canExtendSeries, ExtendSeriesButton } from './ExtendSeriesButton';

/** Says how a saved session repeats. */
export function SeriesRow({ seriesId }: { seriesId: string }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentTime();
  const series = useDatabaseQuery(['seriesEnd', seriesId], (database) =>
    findSeriesEnd(database, seriesId),
  ).data;
  const icon = <Icon glyph={Repeat} />;
  // The row keeps its height while it loads, so that the notes below do not move.
  if (!series) return <ListRow leading={icon} title="Repeats" />;

  const intervalLabel = INTERVAL_LABELS[series.intervalWeeks];
  const endText = series.isCancelled
    ? ', later sessions cancelled'
    : ` until ${formatter.formatShortDate(series.lastStartsAt, now)}`;
  return (
    <ListRow
      leading={icon}
      title={intervalLabel + endText}
      value={canExtendSeries(series, now) && <ExtendSeriesButton series={series} style={styles.button} />}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the row's padding instead of making the row taller.
  button: { marginVertical: -SPACING.sm },
});
