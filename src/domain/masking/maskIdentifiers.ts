import { assignPlaceholders } from './assignPlaceholders';
import { findCapitalizedOrganizations } from './detectors/capitalizedOrganizations';
import { findDates } from './detectors/dates';
import { findDictatedInternetAddresses, findWrittenInternetAddresses } from './detectors/internetAddresses';
import { findEmergencyContact, findRepeatedNames } from './detectors/knownNames';
import { findPhoneAndDocumentNumbers } from './detectors/numbers';
import { findPatientNames } from './detectors/patientNames';
import { findPeople } from './detectors/people';
import { findBirthDate, findStoredPhones } from './detectors/storedFields';
import { findStreetAddresses } from './detectors/streetAddresses';
import { findTowns } from './detectors/towns';
import { findUncasedOrganizations } from './detectors/uncasedOrganizations';
import { findCandidates } from './findCandidates';
import type { IdentifierSpan, MaskingPatient, MaskingResult, Replacement } from './maskingResult';
import { maskRemainingNames } from './maskRemainingNames';
import { PATIENT_PLACEHOLDER } from './placeholders';
import { resolveOverlaps } from './resolveOverlaps';
import { Note } from './text/Note';

export type { Candidate, IdentifierKind, MaskingPatient, MaskingResult, Replacement } from './maskingResult';

type Detector = (note: Note, patient: MaskingPatient) => IdentifierSpan[];

/** Where spans overlap, the earlier detector wins. */
const DETECTORS: Detector[] = [
  findDictatedInternetAddresses,
  findWrittenInternetAddresses,
  findDates,
  findBirthDate,
  findStreetAddresses,
  findPhoneAndDocumentNumbers,
  findStoredPhones,
  findPatientNames,
  findCapitalizedOrganizations,
  findUncasedOrganizations,
  findEmergencyContact,
  findTowns,
  findPeople,
];

/** Replaces the identifiers in `text` with placeholders. `maskedText` is in Unicode normalization form C. */
export function maskIdentifiers(text: string, patient: MaskingPatient): MaskingResult {
  const note = new Note(text.normalize('NFC'));
  const detectedSpans = resolveOverlaps(
    note,
    DETECTORS.flatMap((detect) => detect(note, patient)),
  );
  const spans = resolveOverlaps(note, [...detectedSpans, ...findRepeatedNames(note, detectedSpans)]);
  const { maskedText, replacements } = assignPlaceholders(note, spans);

  const { note: maskedNote, maskedNames } = maskRemainingNames(new Note(maskedText, note), patient);
  const recordedNames = new Set(
    replacements.filter(({ kind }) => kind === 'patient').map(({ originalText }) => originalText),
  );
  const lateReplacements = [...new Set(maskedNames)]
    .filter((name) => !recordedNames.has(name))
    .map((originalText): Replacement => ({
      placeholder: PATIENT_PLACEHOLDER,
      originalText,
      kind: 'patient',
    }));
  return {
    maskedText: maskedNote.text,
    replacements: [...replacements, ...lateReplacements],
    candidates: findCandidates(maskedNote),
  };
}
