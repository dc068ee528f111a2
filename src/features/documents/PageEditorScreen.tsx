import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getDocumentSummary, getPageText, type DocumentSummary } from '../../database/documentQueries';
import { updatePageText } from '../../database/documents';
import { findDraft } from '../../database/drafts';
import { getPageFormName, pageTextSchema, type PageTextValues } from '../../domain/document';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { DraftStatusLabel, RestoredDraftBanner } from '../forms/DraftIndicators';
import { FormTextField } from '../forms/FormTextField';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

interface PageEditorProps {
  summary: DocumentSummary;
  pageIndex: number;
  text: string;
  draft: Partial<PageTextValues> | null;
}

function PageEditor({ summary, pageIndex, text, draft }: PageEditorProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const documentId = summary.id;
  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey: { formName: getPageFormName(pageIndex), subjectId: documentId, patientId: summary.patientId },
    baseValues: { text },
    draft,
    isNew: false,
    schema: pageTextSchema,
  });
  useLeaveGuard(writer);

  const [savePage] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!submission) return;
    const page = { documentId, pageIndex, text: submission.fields.text };
    if (!(await submission.commit((transaction, now) => updatePageText(transaction, page, now)))) return;
    showToast({ message: 'Page saved' });
    navigation.goBack();
  });

  const header = (
    <Header
      title={`Page ${pageIndex + 1} of ${summary.pageCount}`}
      backLabel="Cancel"
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={savePage} />}
    />
  );
  const footer = (
    <Row isSpread isWrapping style={styles.status}>
      <Text variant="caption" color="textSecondary">
        The PDF itself stays unchanged.
      </Text>
      <DraftStatusLabel writer={writer} />
    </Row>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {isRestored && <RestoredDraftBanner />}
      <FormTextField
        control={form.control}
        name="text"
        label="Page text"
        placeholder="Type this page’s text or a summary"
        multiline
        style={styles.input}
      />
    </ScrollScreen>
  );
}

export function PageEditorScreen({ navigation, route }: ScreenProps<'DocumentPageEditor'>): ReactNode {
  const { documentId, pageIndex } = route.params;
  const query = useDatabaseQuery(['documentPage', documentId, pageIndex], async (database) => ({
    summary: await getDocumentSummary(database, documentId),
    text: await getPageText(database, documentId, pageIndex),
    draft: await findDraft<PageTextValues>(database, {
      formName: getPageFormName(pageIndex),
      subjectId: documentId,
    }),
  }));
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <PageEditor {...query.data} pageIndex={pageIndex} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 360 },
  status: { marginHorizontal: SPACING.xs },
});
