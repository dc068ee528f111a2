import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { loadUnpaidList, UNPAID_PATIENTS_PER_PAGE, type UnpaidList } from './loadUnpaidList';
import { UnpaidPatientRow, UnpaidSessionRow } from './UnpaidRows';
import { useFormatMoney } from './useFormatMoney';
import { useMarkPaid } from './useMarkPaid';

function UnpaidTotal({ list }: { list: UnpaidList }): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <Column style={styles.total}>
      <Text variant="display">{formatMoney(list.totalCents)}</Text>
      <Text variant="secondary" color="textSecondary">
        {`${formatCount(list.sessionCount, 'session')} · ${formatCount(list.patientCount, 'patient')}`}
      </Text>
    </Column>
  );
}

function UnpaidSessionList(): ReactNode {
  const formatter = useFormatter();
  const { markSessionPaid, markPatientPaid } = useMarkPaid();
  const [patientLimit, setPatientLimit] = useState(UNPAID_PATIENTS_PER_PAGE);
  const query = useDatabaseQuery(
    ['unpaidList', patientLimit],
    (database) => loadUnpaidList(database, formatter, patientLimit),
    { keepsPreviousData: true },
  );
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const list = query.data;
  if (list.sessionCount === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="All paid"
        message="A session with a fee appears here once it is done, until you mark it paid."
      />
    );
  }
  return (
    <List
      data={list.items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      ListHeaderComponent={<UnpaidTotal list={list} />}
      onEndReached={() => {
        if (patientLimit < list.patientCount) setPatientLimit(patientLimit + UNPAID_PATIENTS_PER_PAGE);
      }}
      onEndReachedThreshold={1}
      renderItem={({ item }) =>
        item.kind === 'patient' ? (
          <UnpaidPatientRow item={item} onMarkPaid={() => markPatientPaid(item.id)} />
        ) : (
          <UnpaidSessionRow item={item} onMarkPaid={() => markSessionPaid(item.id)} />
        )
      }
    />
  );
}

export function UnpaidSessionsScreen({ navigation }: ScreenProps<'UnpaidSessions'>): ReactNode {
  return (
    <Screen>
      <Header title="Unpaid sessions" onBack={navigation.goBack} />
      <UnpaidSessionList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
});
