import type { IdentifierSpan, MaskingPatient } from '../maskingResult';
import type { Note } from '../text/Note';
import { findPatternSpans } from './spans';

const SUBSCRIBER_DIGIT_COUNT = 7;

/** Finds the stored phone numbers where their grouping or context makes them look like something else. */
export function findStoredPhones(note: Note, { phone, emergencyContact }: MaskingPatient): IdentifierSpan[] {
  const storedNumbers = `${phone ?? ''},${emergencyContact ?? ''}`.match(/\d[\d\s().-]{5,24}\d/g) ?? [];
  return storedNumbers.flatMap((storedNumber) => {
    const digits = [...storedNumber.replace(/\D/g, '')];
    if (digits.length < SUBSCRIBER_DIGIT_COUNT) return [];
    const toPattern = (part: string[]): string => part.join('[^\\da-z]{0,3}');
    const pattern = `${toPattern(digits)}|${toPattern(digits.slice(-SUBSCRIBER_DIGIT_COUNT))}`;
    return findPatternSpans(note, new RegExp(pattern, 'g'), 'phone');
  });
}

/** Finds the stored birth date in forms that are too loose for other dates, such as "17 4 91" or "170491". */
export function findBirthDate(note: Note, { birthDate }: MaskingPatient): IdentifierSpan[] {
  if (birthDate === null) return [];
  const [year = 0, month = 0, day = 0] = birthDate.split('-').map(Number);
  const separator = '[ /.-]?';
  const yearPattern = `(?:${year}|${String(year).slice(2)})`;
  const orders = [
    [`0?${day}`, `0?${month}`, yearPattern],
    [`0?${month}`, `0?${day}`, yearPattern],
    [year, `0?${month}`, `0?${day}`],
  ];
  const alternatives = orders.map((parts) => parts.join(separator)).join('|');
  return findPatternSpans(
    note,
    new RegExp(`(?<!\\d[ .-]?)(?=[\\d /.-]{6})(?:${alternatives})(?![.-]?\\d)`, 'g'),
    'date',
  );
}
