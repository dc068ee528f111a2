import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/text';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import type { UnpaidListItem } from './loadUnpaidList';
import { useFormatMoney } from './useFormatMoney';

interface UnpaidRowProps<Kind> {
  item: Extract<UnpaidListItem, { kind: Kind }>;
  onMarkPaid: () => void;
}

export function UnpaidPatientRow({ item, onMarkPaid }: UnpaidRowProps<'patient'>): ReactNode {
  const formatMoney = useFormatMoney();
  const { fullName, sessionCount, totalCents } = item;
  return (
    <View style={styles.patient}>
      <CardSegment isFirst isLast={false}>
        <ListRow
          title={fullName}
          isEmphasized
          subtitle={`${formatMoney(totalCents)} · ${formatCount(sessionCount, 'session')}`}
          value={
            sessionCount > 1 && (
              <Button
                label="Mark all paid"
                accessibilityLabel={`Mark all paid, ${fullName}`}
                variant="plain"
                isCompact
                onPress={onMarkPaid}
              />
            )
          }
        />
      </CardSegment>
    </View>
  );
}

export function UnpaidSessionRow({ item, onMarkPaid }: UnpaidRowProps<'session'>): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatMoney = useFormatMoney();
  const dateText = formatter.formatDate(item.startsAt, 'medium');
  return (
    <CardSegment isFirst={false} isLast={item.isLast}>
      <Row style={styles.session}>
        <Column isFlexible>
          <ListRow
            title={dateText}
            subtitle={formatMoney(item.feeCents) + (item.status === 'missed' ? ' · Missed' : '')}
            trailing={null}
            onPress={() =>
              navigation.navigate('SessionEditor', { patientId: item.patientId, sessionId: item.id })
            }
          />
        </Column>
        <Button
          label="Mark paid"
          accessibilityLabel={`Mark paid, ${item.fullName}, ${dateText}`}
          variant="secondary"
          isCompact
          onPress={onMarkPaid}
        />
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  patient: { paddingTop: SPACING.md },
  session: { columnGap: 0, paddingRight: SPACING.md },
});
