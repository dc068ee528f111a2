import { useLayoutEffect, useRef } from 'react';
import { isDiskFullError } from '../../database/databaseErrors';
import { createPdfFileName } from '../../domain/pdfFileName';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useLock } from '../lock/LockContext';

export type Destination = 'share' | 'print';

export const DELIVERY_FAILURE_TITLES: Record<Destination, string> = {
  share: 'Couldn’t share the PDF',
  print: 'Couldn’t print the PDF',
};

/** Resolves false when the PDF is known not to have left, after telling the user about a failure. Never rejects. */
type DeliverPdf = (
  destination: Destination,
  name: string,
  readBytes: () => Uint8Array | Promise<Uint8Array>,
) => Promise<boolean>;

/** Opens the share sheet or print dialog. The copy stays until the next launch, because its reader may open it later. */
export function useDeliverPdf(): DeliverPdf {
  const { files, sharing, print } = useServices();
  const dialogs = useDialogs();
  const { isLocked } = useLock();
  const isLockedRef = useRef(isLocked);
  useLayoutEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  async function openSystemSheet(destination: Destination, uri: string): Promise<boolean> {
    // The system's sheets render above the lock screen and show the PDF.
    if (isLockedRef.current) return false;
    if (destination === 'print') return (await print.printPdf(uri)) === 'started';
    await sharing.sharePdf(uri);
    return true;
  }

  return async (destination, name, readBytes) => {
    let uri: string | undefined;
    try {
      uri = await files.writeTemporaryFile(createPdfFileName(name), await readBytes());
      if (await openSystemSheet(destination, uri)) return true;
    } catch (error) {
      void dialogs.showMessage({
        title: DELIVERY_FAILURE_TITLES[destination],
        message: isDiskFullError(error)
          ? 'This phone is out of storage. Free some space, then try again.'
          : 'Nothing was sent. Please try again.',
      });
    }
    if (uri !== undefined) await Promise.allSettled([files.deleteTemporaryFile(uri)]);
    return false;
  };
}
