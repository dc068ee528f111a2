import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { findDraft } from '../../database/drafts';
import { updateSettings } from '../../database/settings';
import { NO_SUBJECT_ID, type DraftKey } from '../../domain/draft';
import { getProfile, profileSchema, type Profile } from '../../domain/reports/profile';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useToast } from '../../ui/overlay/ToastProvider';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { DraftStatusLabel, RestoredDraftBanner } from '../forms/DraftIndicators';
import { FormTextField } from '../forms/FormTextField';
import { useDraftForm } from '../forms/useDraftForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSettings } from '../storage/StorageContext';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

const DRAFT_KEY: DraftKey = { formName: 'profile', subjectId: NO_SUBJECT_ID, patientId: null };

function ProfileForm({ draft }: { draft: Partial<Profile> | null }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { form, writer, isRestored, validateForm } = useDraftForm({
    draftKey: DRAFT_KEY,
    baseValues: getProfile(useSettings()),
    draft,
    isNew: false,
    schema: profileSchema,
  });
  useLeaveGuard(writer);
  const { control, setFocus } = form;

  const [saveForm] = useSingleFlight(async () => {
    const submission = await validateForm();
    if (!(await submission?.commit((transaction) => updateSettings(transaction, submission.fields)))) return;
    showToast({ message: 'Profile saved' });
    navigation.goBack();
  });

  const header = (
    <Header
      title="Your profile"
      backLabel="Cancel"
      onBack={navigation.goBack}
      action={<Button label="Save" variant="plain" onPress={saveForm} />}
    />
  );
  return (
    <ScrollScreen header={header}>
      {isRestored && <RestoredDraftBanner />}
      <FormTextField
        control={control}
        name="practitionerName"
        label="Name"
        placeholder="As you sign it"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('practitionerTitle')}
      />
      <FormTextField
        control={control}
        name="practitionerTitle"
        label="Title"
        placeholder="Such as Clinical psychologist"
        onNext={() => setFocus('practitionerRegistration')}
      />
      <FormTextField
        control={control}
        name="practitionerRegistration"
        label="Registration number"
        placeholder="Such as License 12345 or CRP 06/12345"
        autoCorrect={false}
        onNext={() => setFocus('practitionerContact')}
      />
      <FormTextField
        control={control}
        name="practitionerContact"
        label="Contact"
        placeholder="Phone, e-mail or both"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('practitionerAddress')}
      />
      <FormTextField
        control={control}
        name="practitionerAddress"
        label="Address"
        placeholder="Of your practice"
        multiline
      />
      <DraftStatusLabel writer={writer} />
      <Text variant="secondary" color="textSecondary" isCentered>
        These appear in the letterhead and under the signature line of your reports, exactly as typed.
      </Text>
    </ScrollScreen>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const query = useDatabaseQuery(['profileDraft'], (database) => findDraft<Profile>(database, DRAFT_KEY));
  if (query.data === undefined) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <ProfileForm draft={query.data} />;
}
