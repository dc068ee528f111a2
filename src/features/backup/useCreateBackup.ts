import { useEffect, useRef, useState } from 'react';
import { classifyBackupError } from '../../database/backup/BackupError';
import { createBackup, type BackupFile } from '../../database/backup/createBackup';
import type { TaskProgress } from '../../database/backup/TaskMonitor';
import { createBackedUpStatus } from '../../domain/backup';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useLock } from '../lock/LockContext';
import { describeBackupFailure } from './backupTexts';
import { useFileOwner } from './useFileOwner';
import { useMonitoredTask } from './useMonitoredTask';
import { useUpdateBackupStatus } from './useUpdateBackupStatus';
import { useWriteListener } from './useWriteListener';

const BACKUP_MIME_TYPE = 'application/octet-stream';

export type BackupStep =
  | { name: 'passphrase'; errorMessage?: string }
  | { name: 'unsaved'; file: BackupFile; errorMessage?: string }
  | { name: 'saved'; file: BackupFile };

interface CreateBackupFlow {
  step: BackupStep;
  progress: TaskProgress | null;
  isSaving: boolean;
  startBackup(passphrase: string): Promise<void>;
  cancelTask(): void;
  clearError(): void;
  saveBackup(file: BackupFile): Promise<void>;
}

export function useCreateBackup(): CreateBackupFlow {
  const services = useServices();
  const { isLocked } = useLock();
  const showToast = useToast();
  const updateBackupStatus = useUpdateBackupStatus();
  const fileOwner = useFileOwner();
  const { progress, runTask, cancelTask } = useMonitoredTask();
  const [step, setStep] = useState<BackupStep>({ name: 'passphrase' });

  // Background work, such as an import, can write after the snapshot.
  const hasChangedSinceSnapshotRef = useRef(false);
  useWriteListener(() => (hasChangedSinceSnapshotRef.current = true));

  const isVisibleRef = useRef(false);
  useEffect(() => {
    isVisibleRef.current = !isLocked;
    return () => void (isVisibleRef.current = false);
  }, [isLocked]);

  async function recordSavedBackup({ createdAt }: BackupFile): Promise<void> {
    const isRecorded = await updateBackupStatus({
      ...createBackedUpStatus(createdAt),
      firstChangeSinceBackupAt: hasChangedSinceSnapshotRef.current ? createdAt : null,
    });
    if (!isRecorded) showToast({ message: 'Saved, but Settings couldn’t note the date' });
  }

  const [saveBackup, isSaving] = useSingleFlight(async (file: BackupFile) => {
    setStep({ name: 'unsaved', file });
    try {
      const { uri, fileName } = file;
      if (!(await services.filePicker.saveFile({ uri, fileName, mimeType: BACKUP_MIME_TYPE }))) return;
    } catch {
      const errorMessage = 'The file wasn’t saved. Choose a place with enough free space.';
      setStep({ name: 'unsaved', file, errorMessage });
      return;
    }
    fileOwner.deleteFile();
    await recordSavedBackup(file);
    setStep({ name: 'saved', file });
  });

  async function prepareBackup(passphrase: string): Promise<void> {
    try {
      hasChangedSinceSnapshotRef.current = false;
      const file = await runTask('copying', (monitor) => createBackup(services, passphrase, monitor));
      fileOwner.holdFile(() => services.files.deleteTemporaryFile(file.uri));
      setStep({ name: 'unsaved', file });
      // The system's dialog would appear above the lock screen.
      if (isVisibleRef.current && services.appLifecycle.getStatus() !== 'background') await saveBackup(file);
    } catch (error) {
      const failure = classifyBackupError(error);
      if (failure !== 'cancelled')
        setStep({ name: 'passphrase', errorMessage: describeBackupFailure(failure) });
    }
  }

  function clearError(): void {
    setStep({ name: 'passphrase' });
  }

  const [startBackup] = useSingleFlight(async (passphrase: string) => {
    clearError();
    const result = await services.authentication.authenticate('Back up your records');
    if (result === 'succeeded') await prepareBackup(passphrase);
    else
      setStep({
        name: 'passphrase',
        errorMessage: 'The phone must confirm it’s you before a backup is made.',
      });
  });

  return { step, progress, isSaving, startBackup, cancelTask, clearError, saveBackup };
}
