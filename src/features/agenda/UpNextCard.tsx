import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AgendaSession } from '../../database/agenda';
import { formatSessionTimes, formatUpNextLabel } from '../../domain/agenda';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { PreviousPlan } from './PreviousPlan';
import { useOpenSession } from './useOpenSession';

export function UpNextCard({ session, now }: { session: AgendaSession; now: number }): ReactNode {
  const formatter = useFormatter();
  const openSession = useOpenSession();
  return (
    <Card style={styles.card}>
      <Touchable testID="up-next" onPress={() => openSession(session)} style={styles.summary}>
        <Row isSpread isWrapping style={styles.heading}>
          <Text variant="secondary" weight="semibold" color="primary">
            {formatUpNextLabel(session, now, formatter)}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {formatSessionTimes(session, formatter)}
          </Text>
        </Row>
        <Text variant="title" numberOfLines={2}>
          {session.fullName}
        </Text>
      </Touchable>
      <PreviousPlan patientId={session.patientId} before={session.startsAt} hasDivider />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: 10 },
  heading: { rowGap: 0 },
});
