import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { BackupFailure } from '../../database/backup/BackupError';
import type { Formatter } from '../../domain/formatter';

const MAX_RELATIVE_DAY_COUNT = 30;

export const RESTORE_FAILURE_MESSAGES: Record<BackupFailure, string | undefined> = {
  cancelled: undefined,
  wrongPassphrase: 'This passphrase doesn’t open the file. Check it, and check that the file is your backup.',
  notBackup: 'This file isn’t a backup from this app, or it’s incomplete. Nothing was changed.',
  damaged: 'This backup is damaged or incomplete. Nothing was changed. Try another copy.',
  newerVersion: 'This backup was made by a newer version. Update the app to restore it. Nothing was changed.',
  diskFull: 'This phone is out of storage. Nothing was changed. Free some space, then try again.',
  unknown:
    'The backup couldn’t be read. Nothing was changed. Check the phone’s free storage, then try again.',
};

export function describeBackupFailure(failure: BackupFailure): string {
  return failure === 'diskFull'
    ? 'This phone is out of storage, so no backup was made. Free some space, then try again.'
    : 'The backup couldn’t be made. Your records weren’t changed. Please try again.';
}

export function formatDateTime(formatter: Formatter, instant: number): string {
  return `${formatter.formatDate(instant, 'medium')} at ${formatter.formatTime(instant)}`;
}

/** Returns "Today", "Yesterday", "3 days ago", or the date. */
export function formatBackupAge(formatter: Formatter, backupAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, backupAt);
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) return formatter.formatShortDate(backupAt, now);
  return ['Today', 'Yesterday'][dayCount] ?? `${dayCount} days ago`;
}
