export interface SharingService {
  /** Opens the share sheet for a temporary file. The recipient may read the file after this resolves. */
  sharePdf(uri: string): Promise<void>;
}
