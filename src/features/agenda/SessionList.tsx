import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayHeading } from '../../domain/agenda';
import { Card, CardSegment, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { List, type ListHandle } from '../../ui/List';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import type { AgendaItem } from './agendaItems';
import { SessionRow } from './SessionRow';
import { useMarkAttendance, type MarkAttendance } from './useMarkAttendance';

interface ItemViewProps {
  item: AgendaItem;
  now: number;
  onMarkAttendance: MarkAttendance;
}

function ItemView({ item, now, onMarkAttendance }: ItemViewProps): ReactNode {
  const formatter = useFormatter();
  switch (item.kind) {
    case 'dayHeading':
      return (
        <View style={styles.dayHeading}>
          <SectionTitle>{formatDayHeading(item.date, now, formatter)}</SectionTitle>
        </View>
      );
    case 'session':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <SessionRow session={item.session} now={now} onMarkAttendance={onMarkAttendance} />
        </CardSegment>
      );
    case 'emptyDay':
      return (
        <Card>
          <Text color="textSecondary">No sessions. Tap + to add one.</Text>
        </Card>
      );
    case 'recentHeading':
      return (
        <Text role="heading" variant="title" style={styles.recentHeading}>
          Recent
        </Text>
      );
  }
}

interface SessionListProps extends Pick<
  FlashListProps<AgendaItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  items: AgendaItem[];
  now: number;
  ref?: Ref<ListHandle<AgendaItem>>;
}

export function SessionList({ items, now, ...listProps }: SessionListProps): ReactNode {
  const markAttendance = useMarkAttendance();
  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <ItemView item={item} now={now} onMarkAttendance={markAttendance} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingVertical: SPACING.sm },
  recentHeading: { paddingTop: SPACING.xxl, paddingHorizontal: SPACING.xs },
});
