import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getReportText } from '../../database/reports';
import { REPORT_TYPE_LABELS, type ReportType } from '../../domain/reports/reportOptions';
import {
  createReportDraftKey,
  EMPTY_REPORT_TEXT,
  reportTextSchema,
  type ReportText,
} from '../../domain/reports/reportText';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DraftStatusLabel } from '../forms/DraftIndicators';
import { FormTextField } from '../forms/FormTextField';
import { useDraftForm } from '../forms/useDraftForm';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useFlushOnLeave } from './useFlushOnLeave';

const PURPOSE_PLACEHOLDERS: Record<ReportType, string> = {
  record: 'Such as Transfer of care',
  progress: 'Such as Update for the referring doctor',
  statement: 'Such as Absence from work',
};

interface ReportTextFormProps {
  patientId: string;
  type: ReportType;
  text: ReportText;
}

function ReportTextForm({ patientId, type, text }: ReportTextFormProps): ReactNode {
  const navigation = useNavigation();
  const { form, writer } = useDraftForm({
    draftKey: createReportDraftKey(patientId, type),
    baseValues: EMPTY_REPORT_TEXT,
    draft: text,
    isNew: false,
    schema: reportTextSchema,
  });
  useFlushOnLeave(writer);
  const { control, setFocus } = form;
  const isStatement = type === 'statement';

  const header = (
    <Header
      title={REPORT_TYPE_LABELS[type]}
      onBack={navigation.goBack}
      action={<Button label="Done" variant="plain" onPress={navigation.goBack} />}
    />
  );
  return (
    <ScrollScreen header={header}>
      {type === 'progress' && (
        <>
          <FormTextField
            control={control}
            name="summary"
            label="Summary"
            placeholder="Reason for care, work done and progress so far"
            multiline
            style={styles.summary}
          />
          <FormTextField
            control={control}
            name="recommendations"
            label="Recommendations"
            placeholder="What you suggest next"
            multiline
          />
        </>
      )}
      <FormTextField
        control={control}
        name="recipient"
        label="Recipient"
        placeholder="Who receives it"
        autoCapitalize="words"
        onNext={() => setFocus('purpose')}
      />
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder={PURPOSE_PLACEHOLDERS[type]}
        hint={isStatement ? 'The recipient reads this. Leave out symptoms and diagnoses.' : undefined}
        onNext={isStatement ? () => setFocus('location') : undefined}
      />
      {isStatement && (
        <FormTextField
          control={control}
          name="location"
          label="Location"
          placeholder="The city where you practice"
          autoCapitalize="words"
        />
      )}
      <DraftStatusLabel writer={writer} />
      <Text variant="secondary" color="textSecondary" isCentered>
        All optional. What you write is printed, and kept for this patient’s next{' '}
        {REPORT_TYPE_LABELS[type].toLowerCase()}.
      </Text>
    </ScrollScreen>
  );
}

export function ReportTextScreen({ navigation, route }: ScreenProps<'ReportText'>): ReactNode {
  const { patientId, type } = route.params;
  const query = useDatabaseQuery(['reportTextForm', patientId, type], (database) =>
    getReportText(database, patientId, type),
  );
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <ReportTextForm patientId={patientId} type={type} text={query.data} />;
}

const styles = StyleSheet.create({ summary: { minHeight: 200 } });
