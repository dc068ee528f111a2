import { findPatientNames } from './detectors/patientNames';
import type { MaskingPatient } from './maskingResult';
import { PATIENT_PLACEHOLDER } from './placeholders';
import { resolveOverlaps } from './resolveOverlaps';
import { Note } from './text/Note';
import { replaceRanges } from './text/ranges';

/**
 * Masks the patient's names until none is found. Masking changes the context that tells a name from an ordinary
 * word, so only this fixed point guarantees that the check at Send accepts an unedited result.
 */
export function maskRemainingNames(
  initialNote: Note,
  patient: MaskingPatient,
): { note: Note; maskedNames: string[] } {
  const maskedNames: string[] = [];
  let note = initialNote;
  for (;;) {
    const spans = resolveOverlaps(note, findPatientNames(note, patient)).filter(
      ({ kind }) => kind === 'patient',
    );
    if (spans.length === 0) return { note, maskedNames };
    const currentText = note.text;
    for (const { start, end } of spans) maskedNames.push(currentText.slice(start, end));
    note = new Note(
      replaceRanges(currentText, spans, () => PATIENT_PLACEHOLDER),
      note,
    );
  }
}
