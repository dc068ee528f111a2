import { isDiskFullError } from '../../database/databaseErrors';
import { createPdfFileName } from '../../domain/pdfFileName';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';

/** Resolves false after telling the user about a failure. Never rejects. */
type SharePdf = (name: string, readBytes: () => Uint8Array | Promise<Uint8Array>) => Promise<boolean>;

/** Opens the share sheet. The copy stays until the next launch, because the recipient may read it later. */
export function useSharePdf(): SharePdf {
  const { files, sharing } = useServices();
  const dialogs = useDialogs();

  return async (name, readBytes) => {
    let uri: string | undefined;
    try {
      uri = await files.writeTemporaryFile(createPdfFileName(name), await readBytes());
      await sharing.sharePdf(uri);
      return true;
    } catch (error) {
      if (uri !== undefined) await Promise.allSettled([files.deleteTemporaryFile(uri)]);
      void dialogs.showMessage({
        title: 'Couldn’t share the PDF',
        message: isDiskFullError(error)
          ? 'This phone is out of storage. Free some space, then try again.'
          : 'Nothing was sent. Please try again.',
      });
      return false;
    }
  };
}
