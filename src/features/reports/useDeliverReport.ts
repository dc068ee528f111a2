import { useLayoutEffect, useRef } from 'react';
import { isDiskFullError } from '../../database/databaseErrors';
import { deleteExportLog, insertExportLog, type SavedExport } from '../../database/exportLogs';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useLock } from '../lock/LockContext';
import { describeWriteFailure, useWrite } from '../storage/useWrite';

export type Destination = 'share' | 'print';

const FAILURE_TITLES: Record<Destination, string> = {
  share: 'Couldn’t share the PDF',
  print: 'Couldn’t print the PDF',
};

/** Returns a function that logs a PDF, unless it is logged already, and then shares or prints it. It never rejects. */
export function useDeliverReport(): (report: SavedExport, destination: Destination) => Promise<void> {
  const { files, sharing, print } = useServices();
  const executeWrite = useWrite();
  const dialogs = useDialogs();
  const { isLocked } = useLock();
  const isLockedRef = useRef(isLocked);
  useLayoutEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  async function openSystemSheet(uri: string, destination: Destination): Promise<boolean> {
    // The system's sheets render above the lock screen and show the PDF.
    if (isLockedRef.current) return false;
    if (destination === 'print') return (await print.printPdf(uri)) === 'started';
    await sharing.sharePdf(uri);
    return true;
  }

  /** A delivered file stays until the next launch, because its recipient may read it later. */
  async function deliverFile({ log, bytes }: SavedExport, destination: Destination): Promise<boolean> {
    let uri: string | undefined;
    try {
      uri = await files.writeTemporaryFile(log.fileName, bytes);
      if (await openSystemSheet(uri, destination)) return true;
    } catch (error) {
      const message = isDiskFullError(error)
        ? describeWriteFailure(error)
        : 'Nothing was sent. Please try again.';
      void dialogs.showMessage({ title: FAILURE_TITLES[destination], message });
    }
    if (uri !== undefined) await Promise.allSettled([files.deleteTemporaryFile(uri)]);
    return false;
  }

  // The log comes first, so that no PDF leaves without one, even if the app is killed behind the share sheet.
  return async (report, destination) => {
    let isNewLog = false;
    const isLogged = await executeWrite(
      async (database) => (isNewLog = await insertExportLog(database, report)),
      {
        failureTitle: FAILURE_TITLES[destination],
      },
    );
    if (!isLogged || (await deliverFile(report, destination)) || !isNewLog) return;
    await executeWrite((database) => deleteExportLog(database, report.log.id), {
      failureTitle: 'Couldn’t update the list of exports',
    });
  };
}
