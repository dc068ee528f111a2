import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GENERAL_NOTES_LABEL, type SearchMatch } from '../../database/searchMatches';
import { findMatchRanges } from '../../domain/searchText';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/FormatterProvider';
import { HighlightedText } from '../../ui/HighlightedText';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export function SearchMatchRow({
  match,
  patientId,
  query,
}: {
  match: SearchMatch;
  patientId: string;
  query: string;
}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { sourceType, sourceId, pageIndex, label, occurredAt, excerpt } = match;

  function openSource(): void {
    switch (sourceType) {
      case 'patient':
        return navigation.navigate('PatientDetail', {
          patientId,
          highlightQuery: label === GENERAL_NOTES_LABEL ? query : undefined,
        });
      case 'session':
        return navigation.navigate('SessionEditor', { patientId, sessionId: sourceId });
      case 'record':
        return navigation.navigate('RecordDetail', { recordId: sourceId });
      case 'document':
        return navigation.navigate('DocumentDetail', {
          documentId: sourceId,
          pageIndex: pageIndex ?? undefined,
          highlightQuery: query,
        });
    }
  }

  const caption = [
    label,
    pageIndex !== null && `page ${pageIndex + 1}`,
    occurredAt !== null && formatter.formatShortDate(occurredAt, clock.getTime()),
  ];
  return (
    <Touchable onPress={openSource} style={styles.row}>
      <Text variant="caption" weight="medium" color="textSecondary" numberOfLines={2}>
        {caption.filter(Boolean).join(' · ')}
      </Text>
      <HighlightedText variant="secondary" text={excerpt} ranges={findMatchRanges(excerpt, query)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
