import { findMatchRanges } from '../searchText';
import type { MaskingPatient, MaskingResult, Replacement } from './maskingResult';
import { createPlaceholderIssuer, listPlaceholders, PATIENT_PLACEHOLDER } from './placeholders';

export type { Candidate, IdentifierKind, MaskingPatient, MaskingResult, Replacement } from './maskingResult';

export function maskIdentifiers(text: string, patient: MaskingPatient): MaskingResult {
  const issuePlaceholder = createPlaceholderIssuer(listPlaceholders(text));
  const replacements: Replacement[] = [];
  const replace = (originalText: string, kind: Replacement['kind']): string => {
    const existing = replacements.find((replacement) => replacement.originalText === originalText);
    const placeholder = existing?.placeholder ?? issuePlaceholder(kind);
    if (!existing) replacements.push({ placeholder, originalText, kind });
    return placeholder;
  };
  const nameParts = `${patient.fullName} ${patient.preferredName ?? ''}`.trim().split(/\s+/);
  const isNamePart = (word: string): boolean =>
    nameParts.some((part) => part.length === word.length && findMatchRanges(word, part).length > 0);
  const maskedText = text
    .replace(/[\w.+-]+@[\w.-]+\w/g, (email) => replace(email, 'email'))
    .replace(/\+?\(?\d[\d ()-]{7,}\d/g, (phone) => replace(phone, 'phone'))
    .replace(/[\p{L}\p{M}]+/gu, (word) => (isNamePart(word) ? replace(word, 'patient') : word))
    .replace(/\[patient\](?: \[patient\])+/g, PATIENT_PLACEHOLDER)
    .replace(/(?<=\p{Ll} )\p{Lu}\p{Ll}+/gu, (name) => replace(name, 'person'));
  return { maskedText, replacements, candidates: [] };
}
