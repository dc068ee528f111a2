import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDocumentBytes, getDocumentSummary } from '../../database/documentQueries';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { PdfViewer } from './PdfViewer';

export function DocumentOriginalScreen({ navigation, route }: ScreenProps<'DocumentOriginal'>): ReactNode {
  const { documentId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const query = useDatabaseQuery(['documentOriginal', documentId], async (database) => ({
    fileName: (await getDocumentSummary(database, documentId)).fileName,
    bytes: await getDocumentBytes(database, documentId),
  }));
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return (
    <Screen>
      <Header title={query.data.fileName} onBack={navigation.goBack} />
      <Column isFlexible style={{ paddingBottom: bottom }}>
        <PdfViewer bytes={query.data.bytes} label="Original pages" />
      </Column>
    </Screen>
  );
}
