export type Appearance = 'system' | 'light' | 'dark';
export type CalendarTitleStyle = 'name' | 'initials';
export type AiProvider = 'gemini' | 'openaiCompatible';

export const DEFAULT_AUTO_LOCK_SEC = 60;

export interface Settings {
  appearance: Appearance;
  autoLockSec: number;
  disclaimerAccepted: boolean;
  currencyCode: string;
  calendarSync: boolean;
  calendarId: string | null;
  calendarTitleStyle: CalendarTitleStyle;
  aiProvider: AiProvider | null;
  aiBaseUrl: string;
  aiModel: string;
  practitionerName: string;
  practitionerTitle: string;
  practitionerRegistration: string;
  practitionerAddress: string;
  practitionerContact: string;
  lastBackupAt: number | null;
  /** The time of the oldest change that no backup contains. */
  firstChangeSinceBackupAt: number | null;
  backupReminderDismissedAt: number | null;
}
