import { deleteExportLog, insertExportLog, type SavedExport } from '../../database/exportLogs';
import { DELIVERY_FAILURE_TITLES, useDeliverPdf, type Destination } from '../documents/useDeliverPdf';
import { useWrite } from '../storage/useWrite';

/**
 * Returns a function that logs a PDF and then shares or prints it. The log comes first, so that no PDF leaves without
 * one even if the app is killed behind the share sheet. It is removed again when the PDF did not leave.
 */
export function useDeliverReport(): (report: SavedExport, destination: Destination) => Promise<void> {
  const executeWrite = useWrite();
  const deliverPdf = useDeliverPdf();

  return async (report, destination) => {
    let isNewLog = false;
    const isLogged = await executeWrite(
      async (database) => {
        isNewLog = await insertExportLog(database, report);
      },
      { failureTitle: DELIVERY_FAILURE_TITLES[destination] },
    );
    if (!isLogged) return;
    const isDelivered = await deliverPdf(destination, report.log.fileName, () => report.bytes);
    if (isDelivered || !isNewLog) return;
    await executeWrite((database) => deleteExportLog(database, report.log.id), {
      failureTitle: 'Couldn’t update the list of exports',
    });
  };
}
