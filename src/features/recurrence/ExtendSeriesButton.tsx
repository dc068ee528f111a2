import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { listOverlappingSessions } from '../../database/overlaps';
import { insertOccurrences, type SeriesEnd } from '../../database/series';
import { EXTENSION_WEEK_COUNT, isNearEnd, listExtensionStarts } from '../../domain/recurrence';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useConfirmOverlaps } from '../sessions/useConfirmOverlaps';
import { useWrite } from '../storage/useWrite';

export function canExtendSeries(series: SeriesEnd, now: number): boolean {
  return !series.isCancelled && isNearEnd(series.lastStartsAt, now);
}

export function ExtendSeriesButton({ series, style }: { series: SeriesEnd; style?: ViewStyle }): ReactNode {
  const { clock } = useServices();
  const showToast = useToast();
  const confirmOverlaps = useConfirmOverlaps();
  const executeWrite = useWrite();

  const [extendSeries] = useSingleFlight(async () => {
    const { durationMin, isCalendarEnabled } = series;
    const slots = listExtensionStarts(series, clock.getTime()).map((startsAt) => ({ startsAt, durationMin }));
    if (!(await confirmOverlaps((database) => listOverlappingSessions(database, slots, []), 'Extend anyway')))
      return;
    const isExtended = await executeWrite((database, now) =>
      insertOccurrences(database, series, { slots, isCalendarEnabled }, now),
    );
    if (isExtended) showToast({ message: `${slots.length} sessions added` });
  });

  return (
    <Button
      label="Extend"
      accessibilityLabel={`Extend series by ${EXTENSION_WEEK_COUNT} weeks`}
      variant="plain"
      isCompact
      onPress={extendSeries}
      style={style}
    />
  );
}
