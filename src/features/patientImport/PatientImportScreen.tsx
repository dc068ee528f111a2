import { useState, type ReactNode } from 'react';
import { isDiskFullError } from '../../database/databaseErrors';
import type { FileRefusal, Spreadsheet } from '../../domain/patientImport/spreadsheet';
import { useServices } from '../../services/ServicesContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { FileReview } from './FileReview';
import { FileStep } from './FileStep';
import { readPickedSpreadsheet } from './readPickedSpreadsheet';

type FileState =
  | { status: 'none' }
  | { status: 'reading' }
  | { status: 'refused'; refusal: FileRefusal }
  | { status: 'read'; fileId: string; fileName: string; spreadsheet: Spreadsheet };

function describeReadFailure(error: unknown): FileRefusal {
  return {
    title: 'Couldn’t open this file',
    message: isDiskFullError(error)
      ? 'This phone is out of storage. Free some space, then try again.'
      : 'If it is stored in the cloud, download it to this phone first. Also check that the phone has free storage.',
  };
}

export function PatientImportScreen(): ReactNode {
  const { filePicker, files, random } = useServices();
  const [state, setState] = useState<FileState>({ status: 'none' });

  const [chooseFile] = useSingleFlight(async () => {
    try {
      const [file] = await filePicker.pickFiles({ kind: 'spreadsheet', allowsMultiple: false });
      if (!file) return;
      setState({ status: 'reading' });
      const result = await readPickedSpreadsheet(files, file);
      setState(
        result.status === 'read' ? { ...result, fileId: random.createId(), fileName: file.name } : result,
      );
    } catch (error) {
      setState({ status: 'refused', refusal: describeReadFailure(error) });
    }
  });

  if (state.status === 'read') {
    return (
      <FileReview
        key={state.fileId}
        fileName={state.fileName}
        spreadsheet={state.spreadsheet}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <FileStep
      refusal={state.status === 'refused' ? state.refusal : null}
      isReading={state.status === 'reading'}
      onChooseFile={chooseFile}
    />
  );
}
