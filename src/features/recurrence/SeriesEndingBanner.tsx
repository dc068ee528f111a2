import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { findLatestSeriesEnd } from '../../database/series';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Banner } from '../../ui/Banner';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { canExtendSeries, ExtendSeriesButton } from './ExtendSeriesButton';

/** Offers more sessions while the patient's latest series is near its end. */
export function SeriesEndingBanner({ patientId }: { patientId: string }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentTime();
  const series = useDatabaseQuery(['latestSeriesEnd', patientId], (database) =>
    findLatestSeriesEnd(database, patientId),
  ).data;
  if (!series || !canExtendSeries(series, now)) return null;

  const verb = series.lastStartsAt > now ? 'ends' : 'ended';
  return (
    <Banner
      tone="info"
      icon={Repeat}
      message={`Series ${verb} ${formatter.formatRelativeDate(series.lastStartsAt, now)}`}
      action={<ExtendSeriesButton series={series} />}
    />
  );
}
