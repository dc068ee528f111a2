import { maskPatientNames } from '../masking/editMasking';
import type { MaskingPatient } from '../masking/maskingResult';
import { removeDictationPlaceholders } from '../text';

export const MIN_TEXT_LENGTH = 20;
export const MAX_TEXT_LENGTH = 8000;

/** Removes only characters that the sheet does not show. */
export function cleanText(text: string): string {
  return removeDictationPlaceholders(text).trim();
}

export interface OutgoingText {
  text: string;
  /** True when a name of the patient had to be masked, so `text` is not what the user reviewed. */
  needsReview: boolean;
}

/** The last check before sending: an edit can bring the patient's name back. */
export function prepareOutgoingText(reviewedText: string, patient: MaskingPatient): OutgoingText {
  const cleanedText = cleanText(reviewedText);
  const text = maskPatientNames(cleanedText, patient);
  return { text, needsReview: text !== cleanedText };
}
