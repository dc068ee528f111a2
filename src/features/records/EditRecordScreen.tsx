import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { saveClinicalRecord } from '../../database/clinicalRecords';
import { formatSections, getRecordTitle } from '../../domain/clinicalRecord';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { ScrollScreen } from '../../ui/Screen';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { DraftStatusLabel, RestoredDraftBanner } from '../forms/DraftIndicators';
import { RecordByline } from './RecordByline';
import type { SavedRecordSource } from './recordSources';
import { SavedRecordLoader } from './SavedRecordLoader';
import { SectionEditors } from './SectionEditor';
import { useRecordForm } from './useRecordForm';

function SavedRecordEditor({ record, patient, notesText, draftKey, draft }: SavedRecordSource): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { form, writer, isRestored, validateForm } = useRecordForm({
    draftKey,
    baseValues: { template: record.template, sections: record.sections, generation: null },
    draft,
    isNew: false,
  });

  const [saveForm] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!submission) return;
    const { sections } = submission.fields;
    const isEdited = formatSections(sections) !== formatSections(record.sections);
    const isSaved = await submission.commit((transaction, now) =>
      saveClinicalRecord(transaction, { ...record, sections, editedAt: isEdited ? now : record.editedAt }),
    );
    if (!isSaved) return;
    showToast({ message: 'Record saved' });
    navigation.goBack();
  });

  const header = (
    <Header
      title={getRecordTitle(record.template)}
      backLabel="Cancel"
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={saveForm} />}
    />
  );
  return (
    <ScrollScreen header={header}>
      {isRestored && <RestoredDraftBanner />}
      <RecordByline message={patient.fullName} notesText={notesText} sourceText={record.sourceText} />
      <SectionEditors form={form} />
      <DraftStatusLabel writer={writer} />
    </ScrollScreen>
  );
}

export function EditRecordScreen({ route }: ScreenProps<'EditRecord'>): ReactNode {
  return <SavedRecordLoader route={route} Content={SavedRecordEditor} />;
}
