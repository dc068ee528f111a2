import { zodResolver } from '@hookform/resolvers/zod';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { findDocumentByHash, type DocumentSummary } from '../../../database/documentQueries';
import { insertDocument } from '../../../database/documents';
import { getPatient } from '../../../database/patients';
import { toCalendarDate } from '../../../domain/calendarDate';
import { documentDetailsSchema, suggestDocumentDate, type DocumentDetails } from '../../../domain/document';
import { hasText } from '../../../domain/pdfFile';
import type { PdfContent } from '../../../domain/pdfMessages';
import { useServices } from '../../../services/ServicesContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { CardGroup, SectionTitle } from '../../../ui/Card';
import { Field } from '../../../ui/Field';
import { Column, Row } from '../../../ui/Layout';
import { QueryFallback } from '../../../ui/QueryFallback';
import { ScreenFooter } from '../../../ui/Screen';
import { SPACING } from '../../../ui/theme/tokens';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import type { PickedPatient } from '../../patients/usePatientPicker';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { useWrite } from '../../storage/useWrite';
import { DocumentDetailsFields } from '../DocumentDetailsFields';
import { DocumentPatientRow } from '../DocumentPatientRow';
import { NoTextNotice } from '../NoTextNotice';
import { PageTextList } from '../PageTextList';
import { PdfViewer } from '../PdfViewer';
import { useChooseDocumentPatient } from '../useChooseDocumentPatient';
import type { LoadedPdf } from './loadPickedPdf';

interface ImportReviewProps {
  fileName: string;
  pdf: LoadedPdf;
  content: PdfContent;
  patientId: string | undefined;
  skipLabel: string;
  onFinish: (outcome: 'saved' | 'skipped') => void;
}

interface ReviewFormProps extends ImportReviewProps {
  initialPatient: PickedPatient | null;
  duplicate: DocumentSummary | null;
}

function describeDuplicate({ fileName, patientName }: DocumentSummary): string {
  return `You already imported this file as ${fileName}${patientName === null ? '' : ` for ${patientName}`}.`;
}

function describePreview(pageTexts: readonly string[]): string {
  const textPageCount = pageTexts.filter(hasText).length;
  if (textPageCount === 0) return 'Pages';
  return textPageCount === pageTexts.length
    ? 'Text preview'
    : `Text found on ${textPageCount} of ${pageTexts.length} pages`;
}

function ReviewForm(props: ReviewFormProps): ReactNode {
  const { fileName, pdf, content, skipLabel, onFinish } = props;
  const { pageTexts, createdAt } = content;
  const { clock, display, random } = useServices();
  const executeWrite = useWrite();
  const chooseDocumentPatient = useChooseDocumentPatient();
  const [patient, setPatient] = useState(props.initialPatient);
  // Kept from the first render: after the save, the reloaded query finds this file itself.
  const [duplicate] = useState(props.duplicate);
  const form = useForm<DocumentDetails, unknown, DocumentDetails>({
    defaultValues: {
      fileName,
      documentDate: suggestDocumentDate(createdAt, toCalendarDate(clock.getTime())),
    },
    resolver: zodResolver(documentDetailsSchema),
  });

  async function changePatient(): Promise<void> {
    const choice = await chooseDocumentPatient(patient?.id ?? null);
    if (choice) setPatient(choice.patient);
  }

  async function saveDocument(details: DocumentDetails): Promise<void> {
    const newDocument = {
      id: random.createId(),
      patientId: patient?.id ?? null,
      ...details,
      bytes: pdf.bytes,
      contentHash: pdf.contentHash,
      pageTexts,
    };
    if (!(await executeWrite((database, now) => insertDocument(database, newDocument, now)))) return;
    display.playSuccessHaptic();
    onFinish('saved');
  }
  const [submitForm, isSaving] = useSingleFlight(() => form.handleSubmit(saveDocument)());

  const hasAnyText = pageTexts.some(hasText);
  const header = (
    <Column gap="md" style={styles.header}>
      {duplicate && <Banner tone="warning" icon={Copy} message={describeDuplicate(duplicate)} />}
      {!hasAnyText && <NoTextNotice />}
      <DocumentDetailsFields control={form.control} />
      <Field label="Patient (optional)">
        <CardGroup>
          <DocumentPatientRow patientName={patient?.fullName ?? null} onPress={changePatient} />
        </CardGroup>
      </Field>
      <SectionTitle>{describePreview(pageTexts)}</SectionTitle>
      {!hasAnyText && (
        <Column style={styles.scanPreview}>
          <PdfViewer bytes={pdf.bytes} label="Scanned pages" />
        </Column>
      )}
    </Column>
  );
  return (
    <>
      <PageTextList pageTexts={hasAnyText ? pageTexts : []} header={header} />
      <ScreenFooter>
        <Row>
          <Button
            label={skipLabel}
            variant="neutral"
            isDisabled={isSaving}
            onPress={() => onFinish('skipped')}
          />
          <Button
            label={duplicate ? 'Save anyway' : 'Save'}
            isBusy={isSaving}
            onPress={submitForm}
            style={styles.mainAction}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

/** Shows the extracted text with the name, date and patient to save it under. */
export function ImportReview(props: ImportReviewProps): ReactNode {
  const { patientId, pdf } = props;
  const query = useDatabaseQuery(['importReview', patientId, pdf.contentHash], async (database) => ({
    initialPatient: patientId === undefined ? null : await getPatient(database, patientId),
    duplicate: await findDocumentByHash(database, pdf.contentHash),
  }));
  if (!query.data) return <QueryFallback query={query} />;
  return <ReviewForm {...props} {...query.data} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  // The viewer has its own gutters.
  scanPreview: { height: 420, marginHorizontal: -SPACING.lg },
  mainAction: { flex: 1 },
});
