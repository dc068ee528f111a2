import { isBackupReminderDue, normalizePassphrase, validateNewPassphrase } from './backup';

const DAY_MS = 86_400_000;

describe('normalizePassphrase', () => {
  it.each([
    ['‘it’s’', "'it's'"],
    ['“quiet” „ruhig“ «calmo»', '"quiet" "ruhig" "calmo"'],
    ['maple—river', 'maple--river'],
    ['lantern…', 'lantern...'],
  ])('turns the smart punctuation of %s into the keys that were pressed', (passphrase, expectedKey) => {
    expect(normalizePassphrase(passphrase)).toBe(expectedKey);
  });
});

describe('validateNewPassphrase', () => {
  it.each([
    ['11 characters', 'abcdefghijk'],
    ['6 emoji, which are 12 UTF-16 units', '🌙🌙🌙🌙🌙🌙'],
    ['6 letters with combining accents', 'e\u0301'.repeat(6)],
    ['only spaces', ' '.repeat(12)],
  ])('rejects %s as too short', (_name, passphrase) => {
    expect(validateNewPassphrase(passphrase, passphrase)).toEqual({
      passphrase: 'Use at least 12 characters.',
    });
  });

  it('rejects a control character', () => {
    expect(validateNewPassphrase('abcdefghijkl\n', 'abcdefghijkl\n')).toEqual({
      passphrase: 'Remove the line break or tab.',
    });
  });

  it('rejects a confirmation that differs', () => {
    expect(validateNewPassphrase('abcdefghijkl', 'abcdefghijkl ')).toEqual({
      confirmation: 'The two passphrases don’t match.',
    });
  });

  it('accepts 12 characters whose accents are composed differently', () => {
    expect(validateNewPassphrase('abcdefghijk\u00e9', 'abcdefghijke\u0301')).toBeNull();
  });
});

describe('isBackupReminderDue', () => {
  it.each([
    ['without changes', null, null, 100 * DAY_MS, false],
    ['14 days after a change', DAY_MS, null, 15 * DAY_MS, false],
    ['more than 14 days after a change', DAY_MS, null, 15 * DAY_MS + 1, true],
    ['14 days after a dismissal', DAY_MS, 20 * DAY_MS, 34 * DAY_MS, false],
    ['more than 14 days after a dismissal', DAY_MS, 20 * DAY_MS, 34 * DAY_MS + 1, true],
  ])('%s', (_name, firstChangeSinceBackupAt, backupReminderDismissedAt, now, expected) => {
    const status = { lastBackupAt: null, firstChangeSinceBackupAt, backupReminderDismissedAt };

    expect(isBackupReminderDue(status, now)).toBe(expected);
  });
});
