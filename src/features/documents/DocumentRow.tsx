import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DocumentSummary } from '../../database/documentQueries';
import { findDocumentMatch, type DocumentMatch } from '../../database/documentSearch';
import { parseCalendarDate } from '../../domain/calendarDate';
import { findMatchRanges } from '../../domain/searchText';
import { formatCount } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/FormatterProvider';
import { HighlightedText } from '../../ui/HighlightedText';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

const ICON_SIZE = 40;
/** Aligns a divider with the name after the icon. */
export const DOCUMENT_ROW_INSET = SPACING.lg + ICON_SIZE + SPACING.md;

interface DocumentRowProps {
  summary: DocumentSummary;
  /** Empty outside a search. */
  query: string;
  now: number;
}

function describeMatch({ pageIndex, matchingPageCount }: DocumentMatch): string {
  const otherPages = matchingPageCount > 1 ? ` and ${matchingPageCount - 1} more` : '';
  return `Found on page ${pageIndex + 1}${otherPages}`;
}

export function DocumentRow({ summary, query, now }: DocumentRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, fileName, patientName, pageCount, documentDate, previewText } = summary;
  const { data: match } = useDatabaseQuery(
    ['documentMatch', id, query],
    (database) => findDocumentMatch(database, id, query),
    { enabled: query !== '' },
  );
  const excerpt = match?.excerpt ?? previewText;
  const caption = [
    patientName,
    formatCount(pageCount, 'page'),
    formatter.formatShortDate(parseCalendarDate(documentDate), now),
  ];

  function openDocument(): void {
    const highlightQuery = match ? query : undefined;
    navigation.navigate('DocumentDetail', { documentId: id, pageIndex: match?.pageIndex, highlightQuery });
  }

  return (
    <Touchable onPress={openDocument} style={styles.row}>
      <IconTile glyph={FileText} tone="info" size={ICON_SIZE} />
      <Column isFlexible gap="xs">
        <Column>
          <HighlightedText
            weight="semibold"
            numberOfLines={2}
            text={fileName}
            ranges={findMatchRanges(fileName, query)}
          />
          <Text variant="caption" color="textSecondary">
            {caption.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {excerpt !== '' && (
          <HighlightedText
            variant="secondary"
            color="textSecondary"
            numberOfLines={match ? undefined : 2}
            text={excerpt}
            ranges={findMatchRanges(excerpt, query)}
          />
        )}
        {match && pageCount > 1 && (
          <Text variant="caption" weight="medium" color="primary">
            {describeMatch(match)}
          </Text>
        )}
        {(previewText === '' || patientName === null) && (
          <Row gap="xs" isWrapping>
            {previewText === '' && <Badge label="No text found" />}
            {patientName === null && <Badge label="Not attached" tone="warning" />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
