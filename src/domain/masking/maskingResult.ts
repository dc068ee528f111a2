import type { PatientFields } from '../patient';
import type { TextRange } from '../text';

/** Each kind is also the label in its placeholder: `[patient]`, `[person 1]`, `[date 2]`. */
export const IDENTIFIER_KINDS = [
  'patient',
  'person',
  'phone',
  'email',
  'link',
  'address',
  'id',
  'date',
  'organization',
  'place',
] as const;
export type IdentifierKind = (typeof IDENTIFIER_KINDS)[number];

export type MaskingPatient = Pick<
  PatientFields,
  'fullName' | 'preferredName' | 'birthDate' | 'phone' | 'email' | 'emergencyContact'
>;

export interface IdentifierSpan extends TextRange {
  kind: IdentifierKind;
}

export interface Replacement {
  placeholder: string;
  originalText: string;
  kind: IdentifierKind;
}

/** A possible identifier that is still in `maskedText`. */
export interface Candidate {
  text: string;
  kind: IdentifierKind;
}

export interface MaskingResult {
  maskedText: string;
  /** One entry per distinct pair of `placeholder` and `originalText`, in order of first use. */
  replacements: Replacement[];
  candidates: Candidate[];
}
