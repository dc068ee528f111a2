import { MINUTE_MS, toCalendarDate } from './calendarDate';
import type { Settings } from './settings';

export const MIN_PASSPHRASE_LENGTH = 12;
const REMINDER_DELAY_MS = 14 * 24 * 60 * MINUTE_MS;

export type BackupStatus = Pick<
  Settings,
  'lastBackupAt' | 'firstChangeSinceBackupAt' | 'backupReminderDismissedAt'
>;

export interface PassphraseErrors {
  passphrase?: string;
  confirmation?: string;
}

/**
 * Keyboards differ in whether they compose accents, and React Native cannot turn off the smart punctuation that iOS
 * applies to a revealed passphrase. Part of the backup format, so it can never change.
 */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFC')
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[–—]/g, '--')
    .replace(/…/g, '...');
}

/** Returns null when the passphrase can be used. */
export function validateNewPassphrase(passphrase: string, confirmation: string): PassphraseErrors | null {
  const normalized = normalizePassphrase(passphrase);
  if ([...normalized.trim()].length < MIN_PASSPHRASE_LENGTH)
    return { passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` };
  // SQLCipher ends a key at NUL, and a pasted line break could not be typed again.
  if (/\p{Cc}/u.test(normalized)) return { passphrase: 'Remove the line break or tab.' };
  if (normalized !== normalizePassphrase(confirmation))
    return { confirmation: 'The two passphrases don’t match.' };
  return null;
}

export function createBackupFileName(createdAt: number): string {
  return `practice-backup-${toCalendarDate(createdAt)}.db`;
}

/** The status of data that a backup from `createdAt` contains completely. */
export function createBackedUpStatus(createdAt: number): BackupStatus {
  return { lastBackupAt: createdAt, firstChangeSinceBackupAt: null, backupReminderDismissedAt: null };
}

/** A dismissal starts the delay again. */
export function isBackupReminderDue(status: BackupStatus, now: number): boolean {
  if (status.firstChangeSinceBackupAt === null) return false;
  const delayStartedAt = Math.max(status.firstChangeSinceBackupAt, status.backupReminderDismissedAt ?? 0);
  return now - delayStartedAt > REMINDER_DELAY_MS;
}
