export interface LinkingService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
}
