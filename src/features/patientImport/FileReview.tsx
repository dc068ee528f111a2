import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { listExistingPatients } from '../../database/patientImport';
import { matchColumns } from '../../domain/patientImport/matchColumns';
import { promoteFirstRowToHeader, type Spreadsheet } from '../../domain/patientImport/spreadsheet';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';

interface FileReviewProps {
  fileName: string;
  spreadsheet: Spreadsheet;
  onChooseFile: () => void;
}

/** The two steps between a readable file and its import. */
export function FileReview({
  fileName,
  spreadsheet: originalSpreadsheet,
  onChooseFile,
}: FileReviewProps): ReactNode {
  const navigation = useNavigation();
  // Loads while the user checks the columns, so that the preview opens without a spinner.
  const patientsQuery = useDatabaseQuery(['existingPatients'], listExistingPatients);
  const [step, setStep] = useState<'columns' | 'preview'>('columns');
  const [spreadsheet, setSpreadsheet] = useState(originalSpreadsheet);
  const [mapping, setMapping] = useState(() => matchColumns(originalSpreadsheet));

  // A back swipe or the Android back button returns to the columns instead of discarding them.
  usePreventRemove(step === 'preview', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setStep('columns');
    else navigation.dispatch(action);
  });

  function setHasHeader(hasHeader: boolean): void {
    setSpreadsheet(hasHeader ? promoteFirstRowToHeader(originalSpreadsheet) : originalSpreadsheet);
  }

  if (step === 'preview') {
    if (!patientsQuery.data) return <QueryFallbackScreen query={patientsQuery} onBack={navigation.goBack} />;
    return <PreviewStep spreadsheet={spreadsheet} mapping={mapping} existingPatients={patientsQuery.data} />;
  }
  return (
    <ColumnsStep
      fileName={fileName}
      spreadsheet={spreadsheet}
      mapping={mapping}
      onMappingChange={setMapping}
      onHasHeaderChange={originalSpreadsheet.headers === null ? setHasHeader : undefined}
      onChooseFile={onChooseFile}
      onContinue={() => setStep('preview')}
    />
  );
}
