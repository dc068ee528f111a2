import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteClinicalRecord } from '../../database/clinicalRecords';
import { formatSections, getRecordTitle } from '../../domain/clinicalRecord';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { Column, Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useWrite } from '../storage/useWrite';
import { RecordByline } from './RecordByline';
import type { SavedRecordSource } from './recordSources';
import { SavedRecordLoader } from './SavedRecordLoader';
import { SectionCard } from './SectionCard';

function RecordDetail({ record, patient, sessionStartsAt, notesText, draft }: SavedRecordSource): ReactNode {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const showToast = useToast();
  const executeWrite = useWrite();
  const title = getRecordTitle(record.template);

  function openEditor(): void {
    navigation.navigate('EditRecord', { recordId: record.id });
  }

  async function copyRecord(): Promise<void> {
    try {
      await clipboard.copyText(formatSections(record.sections));
      showToast({ message: 'Record copied' });
    } catch {
      await dialogs.showMessage({ title: 'Couldn’t copy', message: 'Please try again.' });
    }
  }

  async function deleteAndClose(): Promise<void> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this record?',
      message: 'The session and its notes stay. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await executeWrite((database) => deleteClinicalRecord(database, record.id), {
      failureTitle: 'Couldn’t delete',
    });
    if (!isDeleted) return;
    showToast({ message: 'Record deleted' });
    navigation.goBack();
  }

  const header = (
    <Header
      title={title}
      onBack={navigation.goBack}
      action={<Button label="Edit" variant="plain" onPress={openEditor} />}
    />
  );
  const footer = (
    <Row>
      <Button label="Copy as text" icon={Copy} variant="secondary" onPress={copyRecord} style={styles.copy} />
      <IconButton
        label="Delete record"
        icon={Trash}
        variant="neutral"
        color="danger"
        isSquare
        onPress={deleteAndClose}
      />
    </Row>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <Column style={styles.inset}>
        <Text variant="title">{patient.fullName}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatter.formatDate(sessionStartsAt, 'full')} · {formatter.formatTime(sessionStartsAt)}
        </Text>
      </Column>
      {draft && (
        <Banner tone="info" icon={History} message="Continue your unsaved changes" onPress={openEditor} />
      )}
      <RecordByline
        message={record.model === null ? 'Written by you' : `Drafted by ${record.model}`}
        notesText={notesText}
        sourceText={record.sourceText}
      />
      {Object.entries(record.sections).map(([label, text]) => (
        <SectionCard key={label} label={label}>
          <Text variant="notes" color={text === '' ? 'textSecondary' : 'text'}>
            {text === '' ? 'Nothing recorded' : text}
          </Text>
        </SectionCard>
      ))}
      <Text variant="caption" color="textSecondary" isCentered>
        Saved {formatter.formatDate(record.generatedAt, 'medium')}
        {record.editedAt !== null && ` · Edited ${formatter.formatDate(record.editedAt, 'medium')}`}
      </Text>
    </ScrollScreen>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>): ReactNode {
  return <SavedRecordLoader route={route} Content={RecordDetail} />;
}

const styles = StyleSheet.create({
  copy: { flex: 1 },
  inset: { marginHorizontal: SPACING.xs },
});
