import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getDocumentSummary, type DocumentSummary } from '../../database/documentQueries';
import { updateDocument } from '../../database/documents';
import { findDraft } from '../../database/drafts';
import { documentDetailsSchema, type DocumentDetails } from '../../domain/document';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { RestoredDraftBanner } from '../forms/DraftIndicators';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { DocumentDetailsFields } from './DocumentDetailsFields';

const FORM_NAME = 'documentDetails';

interface DocumentFormProps {
  summary: DocumentSummary;
  draft: Partial<DocumentDetails> | null;
}

function DocumentForm({
  summary: { id, patientId, fileName, documentDate },
  draft,
}: DocumentFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey: { formName: FORM_NAME, subjectId: id, patientId },
    baseValues: { fileName, documentDate },
    draft,
    isNew: false,
    schema: documentDetailsSchema,
  });
  useLeaveGuard(writer);

  const [saveDetails] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (
      !(await submission?.commit((transaction, now) =>
        updateDocument(transaction, id, submission.fields, now),
      ))
    )
      return;
    showToast({ message: 'Document saved' });
    navigation.goBack();
  });

  const saveButton = <Button label="Save" variant="plain" onPress={saveDetails} />;
  return (
    <ScrollScreen
      header={
        <Header title="Name and date" backLabel="Cancel" onBack={navigation.goBack} action={saveButton} />
      }
    >
      {isRestored && <RestoredDraftBanner />}
      <DocumentDetailsFields control={form.control} />
    </ScrollScreen>
  );
}

export function DocumentFormScreen({ navigation, route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { documentId } = route.params;
  const query = useDatabaseQuery(['documentForm', documentId], async (database) => ({
    summary: await getDocumentSummary(database, documentId),
    draft: await findDraft<DocumentDetails>(database, { formName: FORM_NAME, subjectId: documentId }),
  }));
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <DocumentForm {...query.data} />;
}
