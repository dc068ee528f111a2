import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AgendaSession } from '../../database/agenda';
import { isAwaitingAttendance } from '../../domain/agenda';
import { getSessionEnd } from '../../domain/session';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TONE_COLORS } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { SESSION_STATUS_TONES, SessionStatusBadge } from '../sessions/SessionStatusBadge';
import { AttendanceButtons } from './AttendanceButtons';
import { useOpenSession } from './useOpenSession';

const MAX_TIME_SCALE = 1.4;

function describeSession({ sessionNumber, intervalWeeks, durationMin }: AgendaSession): string {
  if (sessionNumber !== null) return `Session ${sessionNumber}`;
  if (intervalWeeks === null) return `${durationMin} min`;
  return intervalWeeks === 1 ? 'Weekly' : `Every ${intervalWeeks} weeks`;
}

function getReminder({ hasDraft, needsNote }: AgendaSession): string | null {
  if (hasDraft) return 'Draft';
  return needsNote ? 'Note due' : null;
}

export function SessionRow({ session, now }: { session: AgendaSession; now: number }): ReactNode {
  const { colors, fontScale, isLargeText } = useTheme();
  const formatter = useFormatter();
  const openSession = useOpenSession();
  const { fullName, startsAt, status } = session;
  const reminder = getReminder(session);
  const timeWidth = (formatter.locale.uses24HourClock ? 42 : 68) * Math.min(fontScale, MAX_TIME_SCALE);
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
          <Text variant="secondary" color="textSecondary">
            {describeSession(session)}
            {reminder !== null && (
              <Text variant="secondary" weight="medium" color="warning">{` · ${reminder}`}</Text>
            )}
          </Text>
          {isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
        </Column>
        {!isLargeText && badge}
      </Touchable>
      {isAwaitingAttendance(session, now) && <AttendanceButtons session={session} />}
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
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
