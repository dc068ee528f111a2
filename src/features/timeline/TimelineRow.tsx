import { useNavigation } from '@react-navigation/native';
import { isSameYear } from 'date-fns/isSameYear';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TimelineEntry } from '../../database/timeline';
import { TEMPLATE_LABELS } from '../../domain/clinicalRecord';
import type { Formatter } from '../../domain/formatter';
import { collapseWhitespace, formatCount } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { SessionStatusBadge } from '../sessions/SessionStatusBadge';

function getEntryTitle(entry: TimelineEntry, formatter: Formatter): string {
  if (entry.kind === 'document') return entry.fileName;
  if (entry.kind === 'unsavedSession') return 'Unsaved session';
  if (entry.sessionNumber !== null) return `Session ${entry.sessionNumber} · ${entry.durationMin} min`;
  return `${formatter.formatDate(entry.occurredAt, 'weekday')}, ${formatter.formatTime(entry.occurredAt)}`;
}

function EntryBadges({ entry }: { entry: TimelineEntry }): ReactNode {
  const draftBadge = <Badge label="Draft" tone="warning" icon={Pencil} />;
  if (entry.kind === 'document')
    return <Badge label={formatCount(entry.pageCount, 'page')} icon={FileText} />;
  if (entry.kind === 'unsavedSession') return draftBadge;
  return (
    <>
      {entry.hasDraft && draftBadge}
      {entry.recordTemplate && <Badge label={TEMPLATE_LABELS[entry.recordTemplate]} tone="violet" />}
      <SessionStatusBadge status={entry.status} />
    </>
  );
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  patientId,
  now,
}: {
  entry: TimelineEntry;
  patientId: string;
  now: number;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { occurredAt, previewText } = entry;

  function openEntry(): void {
    if (entry.kind === 'document') navigation.navigate('DocumentDetail', { documentId: entry.id });
    else navigation.navigate('SessionEditor', { patientId, sessionId: entry.id });
  }

  return (
    <Touchable testID="timeline-entry" onPress={openEntry} style={styles.row}>
      <Column style={styles.date}>
        <Text weight="semibold" isTabular maxScale={1.4}>
          {formatter.formatDate(occurredAt, 'day')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered maxScale={1.4}>
          {formatter.formatDate(occurredAt, 'month')}
          {!isSameYear(occurredAt, now) && `\n${formatter.formatDate(occurredAt, 'year')}`}
        </Text>
        <View style={styles.connector} />
      </Column>
      <Column isFlexible gap="xs" style={styles.card}>
        <Row isSpread isWrapping>
          <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.shrinking}>
            {getEntryTitle(entry, formatter)}
          </Text>
          <Row gap="xs" isWrapping style={styles.shrinking}>
            <EntryBadges entry={entry} />
          </Row>
        </Row>
        {previewText !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {collapseWhitespace(previewText)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  date: { width: isLargeText ? 48 : 38, alignItems: 'center', paddingTop: SPACING.sm },
  connector: { flexGrow: 1, width: 1, marginTop: SPACING.xs, backgroundColor: colors.border },
  card: {
    justifyContent: 'center',
    marginBottom: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  shrinking: { maxWidth: '100%' },
}));
