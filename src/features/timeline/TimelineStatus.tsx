import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { SPACING } from '../../ui/theme/tokens';
import type { TimelineModel } from './useTimeline';

/** What precedes the timeline's rows: its loading, error or empty state, or the collapsed future sessions. */
export function TimelineStatus({ timeline }: { timeline: TimelineModel }): ReactNode {
  const { query, includesLaterOccurrences, toggleLaterOccurrences } = timeline;
  if (!query.data) return <QueryFallback query={query} isInline />;
  const { entries, laterOccurrenceCount } = query.data;
  if (entries.length === 0) {
    return (
      <EmptyState
        isInline
        icon={CalendarDays}
        title="No sessions yet"
        message="Sessions and imported PDFs appear here, newest first."
      />
    );
  }
  if (laterOccurrenceCount === 0) return null;
  const label = `${includesLaterOccurrences ? 'Hide' : 'Show'} ${formatCount(laterOccurrenceCount, 'later session')}`;
  return (
    <Button
      label={label}
      icon={Repeat}
      variant="plain"
      isCompact
      onPress={toggleLaterOccurrences}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
});
