import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { listSessionRecords } from '../../database/clinicalRecords';
import { findDraft } from '../../database/drafts';
import {
  getRecordTitle,
  RECORD_TEMPLATES,
  TEMPLATE_LABELS,
  TEMPLATE_SECTIONS,
  type ClinicalRecord,
  type RecordTemplate,
} from '../../domain/clinicalRecord';
import { AI_SHEET_FORM_NAME } from '../../domain/draft';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { CardGroup, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { IconTile } from '../../ui/Icon';
import { ICON_ROW_INSET, ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { loadNewRecordSource } from './recordSources';

const TEMPLATE_OPTIONS = RECORD_TEMPLATES.map((value) => ({
  value,
  label: TEMPLATE_LABELS[value],
  description: value === 'FREE' ? 'One short narrative' : TEMPLATE_SECTIONS[value].join(', '),
}));

const DRAFT_BADGE = <Badge label="Draft" tone="warning" />;

interface SessionRecordsProps {
  patientId: string;
  sessionId: string;
  /** Stores the session form as a draft. Resolves false when the form is invalid or cannot be stored. */
  prepareForRecord: () => Promise<boolean>;
}

function SavedRecordRow({ record }: { record: ClinicalRecord & { hasDraft: boolean } }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { editedAt, generatedAt, model } = record;
  const dateText = formatter.formatRelativeDate(editedAt ?? generatedAt, now);
  return (
    <ListRow
      leading={<IconTile glyph={ClipboardList} tone="violet" />}
      title={getRecordTitle(record.template)}
      subtitle={`${model === null ? 'By hand' : 'With AI'} · ${editedAt === null ? 'saved' : 'edited'} ${dateText}`}
      value={record.hasDraft ? DRAFT_BADGE : undefined}
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    />
  );
}

/** The session editor's list of saved and unfinished records. */
export function SessionRecords({ patientId, sessionId, prepareForRecord }: SessionRecordsProps): ReactNode {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const ids = { patientId, sessionId };
  const query = useDatabaseQuery(['sessionRecords', patientId, sessionId], async (database) => ({
    records: await listSessionRecords(database, sessionId),
    recordDraft: (await loadNewRecordSource(database, ids)).draft,
    hasSheetDraft:
      (await findDraft(database, { formName: AI_SHEET_FORM_NAME, subjectId: sessionId })) !== null,
  }));

  async function openNewRecord(template: RecordTemplate): Promise<void> {
    if (await prepareForRecord()) navigation.navigate('NewRecord', { ...ids, template });
  }

  async function openAiSheet(): Promise<void> {
    if (await prepareForRecord()) navigation.navigate('AiSheet', ids);
  }

  async function chooseTemplate(): Promise<void> {
    const template = await dialogs.askOption({ title: 'Choose a template', options: TEMPLATE_OPTIONS });
    if (template) await openNewRecord(template);
  }

  if (query.isError) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message="Couldn’t load the records. Try again."
        onPress={() => query.refetch()}
      />
    );
  }
  if (!query.data) return null;
  const { records, recordDraft, hasSheetDraft } = query.data;
  return (
    <>
      <SectionTitle>Records</SectionTitle>
      <CardGroup dividerInset={ICON_ROW_INSET}>
        {recordDraft && (
          <ListRow
            leading={<IconTile glyph={recordDraft.generation ? Sparkles : PenLine} tone="warning" />}
            title={getRecordTitle(recordDraft.template)}
            subtitle={recordDraft.generation ? 'Not accepted yet' : 'Not saved yet'}
            value={DRAFT_BADGE}
            onPress={() => openNewRecord(recordDraft.template)}
          />
        )}
        {hasSheetDraft && (
          <ListRow
            leading={<IconTile glyph={Sparkles} tone="warning" />}
            title="Text for AI"
            subtitle="Your edits are kept"
            value={DRAFT_BADGE}
            onPress={openAiSheet}
          />
        )}
        {records.map((record) => (
          <SavedRecordRow key={record.id} record={record} />
        ))}
        {!recordDraft && (
          <ListRow
            leading={<IconTile glyph={PenLine} />}
            title="Write a record by hand"
            titleColor="primary"
            trailing={null}
            onPress={chooseTemplate}
          />
        )}
      </CardGroup>
    </>
  );
}
