import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RECORD_TEMPLATES, TEMPLATE_LABELS, type RecordTemplate } from '../../../domain/clinicalRecord';
import type { Patient } from '../../../domain/patient';
import { cleanText, prepareOutgoingText } from '../../../domain/structuring/outgoingText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useDialogs } from '../../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import type { AiSetup } from '../../ai/useAiSetup';
import type { RequestFailure } from '../../ai/useStructuringRequest';
import { RestoredDraftBanner } from '../../forms/DraftIndicators';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { MaskingLists } from './MaskingLists';
import { OutgoingTextCard } from './OutgoingTextCard';
import { RequestFailureCard } from './RequestFailureCard';
import { SendFooter } from './SendFooter';
import type { SheetForm } from './sheetForm';

const TEMPLATE_OPTIONS = RECORD_TEMPLATES.map((value) => ({ value, label: TEMPLATE_LABELS[value] }));

interface ReviewStepProps {
  patient: Patient;
  sheetForm: SheetForm;
  setup: AiSetup;
  template: RecordTemplate;
  failure: RequestFailure | null;
  onTemplateChange: (template: RecordTemplate) => void;
  /** Null when the session has no unaccepted record. */
  onOpenUnfinishedRecord: (() => void) | null;
  onOpenSettings: () => void;
  onSend: (reviewedText: string) => Promise<void>;
}

export function ReviewStep({
  patient,
  sheetForm,
  setup,
  template,
  failure,
  onTemplateChange,
  onOpenUnfinishedRecord,
  onOpenSettings,
  onSend,
}: ReviewStepProps): ReactNode {
  const { form, writer, updateMasking } = sheetForm;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [isEditing, setIsEditing] = useState(() => cleanText(form.getValues('maskedText')) === '');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useLeaveGuard(writer);

  const [sendText] = useSingleFlight(async () => {
    const { text, needsReview } = prepareOutgoingText(form.getValues('maskedText'), patient);
    setIsEditing(false);
    if (!needsReview) return onSend(text);
    updateMasking({ maskedText: text });
    await dialogs.showMessage({
      title: 'Nothing was sent',
      message:
        'The patient’s name was in the text, and is now hidden. Read the text again, then tick the box.',
    });
  });

  // Above the keyboard of a small phone, the whole footer would leave no room for the text.
  const footer =
    isEditing && isKeyboardVisible ? (
      <Button label="Done" variant="secondary" isCompact onPress={() => setIsEditing(false)} />
    ) : (
      <SendFooter sheetForm={sheetForm} setup={setup} onSend={sendText} onOpenSettings={onOpenSettings} />
    );
  return (
    <ScrollScreen
      header={<Header title="Structure with AI" backLabel="Cancel" onBack={navigation.goBack} />}
      footer={footer}
    >
      {failure && <RequestFailureCard failure={failure} onOpenSettings={onOpenSettings} />}
      {onOpenUnfinishedRecord && (
        <Banner
          tone="info"
          icon={ClipboardList}
          message="Open the unfinished record"
          onPress={onOpenUnfinishedRecord}
        />
      )}
      {sheetForm.isRestored && <RestoredDraftBanner />}
      {sheetForm.wasDraftStale && (
        <Banner
          tone="info"
          icon={RefreshCw}
          message="Your notes changed, so this text was made from them again."
        />
      )}
      <SegmentedControl
        label="Template"
        options={TEMPLATE_OPTIONS}
        value={template}
        onChange={onTemplateChange}
      />
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message="Remove names, documents and other identifiers before sending."
      />
      <OutgoingTextCard
        sheetForm={sheetForm}
        host={setup.host}
        isEditing={isEditing}
        onEditingChange={setIsEditing}
      />
      {!isEditing && <MaskingLists sheetForm={sheetForm} />}
    </ScrollScreen>
  );
}
