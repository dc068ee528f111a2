import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { AgendaSession } from '../../database/agenda';
import { INTERVAL_LABELS } from '../../domain/recurrence';
import { getSessionEnd, isAttendanceDue } from '../../domain/session';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TONE_COLORS } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { SESSION_STATUS_TONES, SessionStatusBadge } from '../sessions/SessionStatusBadge';
import { AttendanceButtons } from './AttendanceButtons';
import type { MarkAttendance } from './useMarkAttendance';
import { useOpenSession } from './useOpenSession';

const MAX_TIME_SCALE = 1.4;
// With less width for the name and the badge, the badge moves below the name.
const MIN_INLINE_BADGE_WIDTH = 300;

function describeSession({ sessionNumber, intervalWeeks, durationMin }: AgendaSession): string {
  if (sessionNumber !== null) return `Session ${sessionNumber}`;
  return intervalWeeks === null ? `${durationMin} min` : INTERVAL_LABELS[intervalWeeks];
}

function getReminder({ hasDraft, needsNote }: AgendaSession): string | null {
  if (hasDraft) return 'Draft';
  return needsNote ? 'Note due' : null;
}

interface SessionRowProps {
  session: AgendaSession;
  now: number;
  onMarkAttendance: MarkAttendance;
}

export function SessionRow({ session, now, onMarkAttendance }: SessionRowProps): ReactNode {
  const { colors, fontScale, isLargeText } = useTheme();
  const formatter = useFormatter();
  const openSession = useOpenSession();
  const { fullName, startsAt, status } = session;
  const reminder = getReminder(session);
  const timeWidth = (formatter.locale.uses24HourClock ? 42 : 68) * Math.min(fontScale, MAX_TIME_SCALE);
  const isBadgeInline = useSafeAreaFrame().width - timeWidth >= MIN_INLINE_BADGE_WIDTH && !isLargeText;
  const statusColor = colors[TONE_COLORS[SESSION_STATUS_TONES[status]].foreground];
  const badge = <SessionStatusBadge status={status} />;

  return (
    <>
      <Touchable testID="agenda-session" onPress={() => openSession(session)} style={styles.row}>
        <Column style={{ minWidth: timeWidth }}>
          <Text variant="secondary" weight="semibold" isTabular maxScale={MAX_TIME_SCALE}>
            {formatter.formatTime(startsAt)}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular maxScale={MAX_TIME_SCALE}>
            {formatter.formatTime(getSessionEnd(session))}
          </Text>
        </Column>
        <View style={[styles.statusBar, { backgroundColor: statusColor }]} />
        <Column isFlexible>
          <Text weight="semibold" color={status === 'cancelled' ? 'textSecondary' : 'text'} numberOfLines={2}>
            {fullName}
          </Text>
          <Row isSpread isWrapping gap="xs">
            <Text variant="secondary" color="textSecondary" style={styles.description}>
              {describeSession(session)}
              {reminder !== null && (
                <Text variant="secondary" weight="medium" color="warning">{` · ${reminder}`}</Text>
              )}
            </Text>
            {!isBadgeInline && badge}
          </Row>
        </Column>
        {isBadgeInline && badge}
      </Touchable>
      {isAttendanceDue(session, now) && <AttendanceButtons session={session} onMark={onMarkAttendance} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  statusBar: { alignSelf: 'stretch', width: 3, borderRadius: RADIUS.round },
  description: { maxWidth: '100%' },
});
