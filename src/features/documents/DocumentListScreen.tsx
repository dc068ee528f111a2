import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listDocumentSummaries, type DocumentSummary } from '../../database/documentQueries';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/tokens';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { DOCUMENT_ROW_INSET, DocumentRow } from './DocumentRow';
import { useDocumentSearch } from './useDocumentSearch';
import { useStartPdfImport } from './useStartPdfImport';

function DocumentList({ summaries, query }: { summaries: DocumentSummary[]; query: string }): ReactNode {
  const now = useCurrentTime();
  const searchQuery = useDocumentSearch(query, summaries);
  if (searchQuery.isError || searchQuery.isLoading) return <QueryFallback query={searchQuery} />;

  const search = searchQuery.data;
  const matchingIds = new Set(search?.matchingIds);
  const rows = search ? summaries.filter(({ id }) => matchingIds.has(id)) : summaries;
  if (rows.length === 0) {
    return (
      <EmptyState
        isInline
        icon={SearchX}
        tone="neutral"
        title="No documents found"
        message="Try fewer words. A scan without text is found by its name only."
      />
    );
  }
  return (
    <List
      // A new list for each query, so that its results start at the top.
      key={search?.query}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={DOCUMENT_ROW_INSET}
        >
          <DocumentRow summary={item} query={search?.query ?? ''} now={now} />
        </CardSegment>
      )}
    />
  );
}

function DocumentListContent({ onImport }: { onImport: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const summariesQuery = useDatabaseQuery(['documentSummaries'], listDocumentSummaries);
  if (!summariesQuery.isSuccess) return <QueryFallback query={summariesQuery} />;
  if (summariesQuery.data.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        tone="info"
        title="No documents yet"
        message="Import referrals, reports and old notes as PDFs. You can then read, correct and search their text."
      >
        <Button label="Choose PDFs" icon={FileUp} onPress={onImport} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column style={styles.search}>
        <SearchField label="Search documents" value={query} onChangeText={setQuery} />
      </Column>
      <DocumentList summaries={summariesQuery.data} query={query} />
    </>
  );
}

export function DocumentListScreen(): ReactNode {
  const startPdfImport = useStartPdfImport();
  return (
    <Screen>
      <TabHeader title="Documents" addAction={{ label: 'Import PDF', onPress: () => startPdfImport() }} />
      <DocumentListContent onImport={() => startPdfImport()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
