import { useEffect, useState } from 'react';

type DeleteFile = () => Promise<void>;

/** Holds the one temporary file that the current step of a flow needs. */
class FileOwner {
  private deleteHeldFile: DeleteFile | null = null;
  private isClosed = false;

  /** Deletes the previous file. A file that arrives after the flow has closed is deleted at once. */
  holdFile(deleteFile: DeleteFile): void {
    this.deleteFile();
    this.deleteHeldFile = deleteFile;
    if (this.isClosed) this.deleteFile();
  }

  /** Gives up the file without deleting it. */
  releaseFile(): void {
    this.deleteHeldFile = null;
  }

  deleteFile(): void {
    // The next launch deletes a file that remains.
    void Promise.allSettled([this.deleteHeldFile?.()]);
    this.releaseFile();
  }

  setClosed(isClosed: boolean): void {
    this.isClosed = isClosed;
    if (isClosed) this.deleteFile();
  }
}

/** Deletes the held file when the calling component unmounts. */
export function useFileOwner(): FileOwner {
  const [owner] = useState(() => new FileOwner());
  useEffect(() => {
    owner.setClosed(false);
    return () => owner.setClosed(true);
  }, [owner]);
  return owner;
}
