import { MEDICATION_NAMES } from '../wordLists/medicationNames';

// Stems of international nonproprietary names, which cover drugs that the list lacks.
const GENERIC_NAME_ENDING =
  /.{2}(?:azepam|zolam|oxetin|faxin|triptilin|pramin|[ztn]apin|tiapin|peridon|peridol|prazol|azin|olol|pril|sartan|statin|barbital|codon|glutid|cilin|triptan|afil)$/;
const NON_MEDICATION_KEY = /^(?:magazin|amazin)$/;

let entriesByName: Map<string, string> | null = null;

/** Reduces "sertraline" and "sertralina" to one key. */
function getSpellingKey(foldedWord: string): string {
  return foldedWord
    .replace(/ph/g, 'f')
    .replace(/([tc])h/g, '$1')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/(?<=.{5})[aeo]$/, '');
}

/** Only a generic name has spelling variants: the key of "Concerta" would match "concert". */
function indexEntries(): Map<string, string> {
  return new Map(
    MEDICATION_NAMES.trim()
      .split(/\s+/)
      .flatMap((entry) => {
        const [genericName = '', ...otherNames] = entry.split('/');
        return [getSpellingKey(genericName), ...otherNames].map((name) => [name, entry] as const);
      }),
  );
}

/** Returns one value for all generic, brand and translated names of a medication, or null for another word. */
export function identifyMedication(foldedWord: string): string | null {
  entriesByName ??= indexEntries();
  const key = getSpellingKey(foldedWord);
  const isGenericName = GENERIC_NAME_ENDING.test(key) && !NON_MEDICATION_KEY.test(key);
  return entriesByName.get(foldedWord) ?? entriesByName.get(key) ?? (isGenericName ? key : null);
}
