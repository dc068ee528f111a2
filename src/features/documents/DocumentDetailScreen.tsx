import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileImage from 'lucide-react-native/icons/file-image';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  getDocumentSummary,
  listDocumentDraftNames,
  listPageTexts,
  type DocumentSummary,
} from '../../database/documentQueries';
import { parseCalendarDate } from '../../domain/calendarDate';
import { getPageFormName } from '../../domain/document';
import { formatCount } from '../../domain/text';
import type { DocumentRoutes } from '../../navigation/routes/DocumentRoutes';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { Column, Row } from '../../ui/Layout';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { DocumentPatientRow } from './DocumentPatientRow';
import { FindBar } from './FindBar';
import { NoTextNotice } from './NoTextNotice';
import { PageTextList } from './PageTextList';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentFinder } from './useDocumentFinder';

interface DocumentDetailProps {
  summary: DocumentSummary;
  pageTexts: string[];
  draftNames: string[];
  params: DocumentRoutes['DocumentDetail'];
}

function DocumentHeading({
  summary,
  onChangePatient,
}: {
  summary: DocumentSummary;
  onChangePatient: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const date = formatter.formatDate(parseCalendarDate(summary.documentDate), 'long');
  return (
    <Column gap="md" style={styles.heading}>
      <Column gap="xs" style={styles.title}>
        <Text role="heading" variant="title">
          {summary.fileName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {`${date} · ${formatCount(summary.pageCount, 'page')}`}
        </Text>
      </Column>
      <CardGroup>
        <DocumentPatientRow patientName={summary.patientName} onPress={onChangePatient} />
      </CardGroup>
      {summary.previewText === '' && <NoTextNotice />}
    </Column>
  );
}

function DocumentDetail({ summary, pageTexts, draftNames, params }: DocumentDetailProps): ReactNode {
  const navigation = useNavigation();
  const { documentId } = params;
  const actions = useDocumentActions(summary);
  const [shareDocument, isSharing] = useSingleFlight(actions.shareDocument);
  // A search result without a page matched the file name, which leaves nothing to find in the text.
  const initialQuery = params.pageIndex === undefined ? '' : (params.highlightQuery ?? '');
  const finder = useDocumentFinder(documentId, initialQuery, params.pageIndex);

  function renderPageAction(pageIndex: number): ReactNode {
    return (
      <Row gap="md">
        {draftNames.includes(getPageFormName(pageIndex)) && <Badge label="Draft" tone="warning" />}
        <Button
          label="Edit"
          accessibilityLabel={`Edit page ${pageIndex + 1}`}
          icon={Pencil}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('DocumentPageEditor', { documentId, pageIndex })}
        />
      </Row>
    );
  }

  return (
    <Screen>
      <Header
        // A search scrolls the heading out of view.
        title={finder.status === 'idle' ? 'Document' : summary.fileName}
        onBack={navigation.goBack}
        action={<IconButton label="More actions" icon={Ellipsis} onPress={actions.openMenu} />}
      />
      {summary.previewText !== '' && <FindBar finder={finder} />}
      <PageTextList
        pageTexts={pageTexts}
        header={<DocumentHeading summary={summary} onChangePatient={actions.changePatient} />}
        highlightQuery={finder.query}
        targetPageIndex={finder.currentPageIndex}
        renderPageAction={renderPageAction}
      />
      <ScreenFooter>
        <Row>
          <IconButton
            label="Share PDF"
            icon={Share}
            variant="secondary"
            isSquare
            isDisabled={isSharing}
            onPress={shareDocument}
          />
          <Button
            label="View original"
            icon={FileImage}
            onPress={() => navigation.navigate('DocumentOriginal', { documentId })}
            style={styles.mainAction}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

export function DocumentDetailScreen({ navigation, route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const { documentId } = route.params;
  const query = useDatabaseQuery(['document', documentId], async (database) => ({
    summary: await getDocumentSummary(database, documentId),
    pageTexts: await listPageTexts(database, documentId),
    draftNames: await listDocumentDraftNames(database, documentId),
  }));
  // The reload after a delete fails and keeps `data`, so the screen closes without showing an error.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <DocumentDetail {...query.data} params={route.params} />;
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  title: { marginHorizontal: SPACING.xs, marginTop: SPACING.xs },
  mainAction: { flex: 1 },
});
