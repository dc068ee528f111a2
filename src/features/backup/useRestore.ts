import { useState } from 'react';
import { classifyBackupError, type BackupFailure } from '../../database/backup/BackupError';
import { importBackupFile } from '../../database/backup/importBackupFile';
import { stageRestore, type StagedRestore } from '../../database/backup/stageRestore';
import { switchDatabase } from '../../database/backup/switchDatabase';
import type { TaskProgress } from '../../database/backup/TaskMonitor';
import { deleteDatabaseFile } from '../../database/databaseFiles';
import { useServices } from '../../services/ServicesContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useFileOwner } from './useFileOwner';
import { useMonitoredTask } from './useMonitoredTask';
import { useSwitchDatabase } from './useSwitchDatabase';

/** Failures that another passphrase or attempt cannot fix. */
const FILE_FAILURES: BackupFailure[] = ['notBackup', 'damaged', 'newerVersion'];

interface ImportedBackup {
  displayName: string;
  scratchFileName: string;
}

export type RestoreStep =
  | { name: 'chooseFile'; failure?: BackupFailure }
  | { name: 'passphrase'; backup: ImportedBackup; failure?: BackupFailure }
  | { name: 'review'; staged: StagedRestore };

interface RestoreFlowState {
  step: RestoreStep;
  progress: TaskProgress | null;
  isPickingFile: boolean;
  pickBackupFile(): Promise<void>;
  openBackup(backup: ImportedBackup, passphrase: string): Promise<void>;
  cancelTask(): void;
  clearFailure(): void;
  applyRestore(staged: StagedRestore): Promise<void>;
}

export function useRestore(): RestoreFlowState {
  const services = useServices();
  const runSwitch = useSwitchDatabase();
  const fileOwner = useFileOwner();
  const { progress, runTask, cancelTask } = useMonitoredTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'chooseFile' });

  function rejectFile(failure: BackupFailure): void {
    fileOwner.deleteFile();
    setStep({ name: 'chooseFile', failure });
  }

  const [pickBackupFile, isPickingFile] = useSingleFlight(async () => {
    try {
      const [pickedFile] = await services.filePicker.pickFiles({ kind: 'backup', allowsMultiple: false });
      if (!pickedFile) return;
      const scratchFileName = await importBackupFile(services, pickedFile);
      fileOwner.holdFile(() => deleteDatabaseFile(services.sqlite, scratchFileName));
      setStep({ name: 'passphrase', backup: { displayName: pickedFile.name, scratchFileName } });
    } catch (error) {
      rejectFile(classifyBackupError(error));
    }
  });

  const [openBackup] = useSingleFlight(async (backup: ImportedBackup, passphrase: string) => {
    try {
      const staged = await runTask('verifying', (monitor) =>
        stageRestore(services, backup.scratchFileName, passphrase, monitor),
      );
      fileOwner.holdFile(() => deleteDatabaseFile(services.sqlite, staged.file.fileName));
      setStep({ name: 'review', staged });
    } catch (error) {
      const failure = classifyBackupError(error);
      if (FILE_FAILURES.includes(failure)) rejectFile(failure);
      else setStep({ name: 'passphrase', backup, failure });
    }
  });

  const [applyRestore] = useSingleFlight(async (staged: StagedRestore) => {
    // The switch unmounts this flow, which must not delete the file. After a failed switch, reopening does.
    fileOwner.releaseFile();
    await runSwitch(() => switchDatabase(services, staged.file), {
      successMessage: 'Backup restored',
      failureTitle: 'Couldn’t restore',
    });
  });

  function clearFailure(): void {
    if (step.name === 'passphrase' && step.failure) setStep({ ...step, failure: undefined });
  }

  return {
    step,
    progress,
    isPickingFile,
    pickBackupFile,
    openBackup,
    cancelTask,
    clearFailure,
    applyRestore,
  };
}
