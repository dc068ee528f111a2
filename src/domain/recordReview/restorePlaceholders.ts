import type { Replacement } from '../masking/maskingResult';
import { findOriginalText, PATIENT_PLACEHOLDER, PLACEHOLDER_PATTERN } from '../masking/placeholders';
import type { NoteLanguage } from './detectLanguage';

interface PatientWording {
  /** Used when no determiner precedes the placeholder. */
  article: string;
  noun: string;
  /** Determiners, and their contractions with a preposition. */
  determiners: string;
  /** Prepositions that contract with `article`. */
  contractions: Record<string, string>;
}

const PATIENT_WORDINGS: Record<NoteLanguage, PatientWording> = {
  en: { article: 'the', noun: 'patient', determiners: 'the a this my our', contractions: {} },
  pt: {
    article: 'o',
    noun: 'paciente',
    determiners: 'o a do da ao à no na pelo pela pro um uma este esta esse essa meu minha',
    contractions: { de: 'do', em: 'no', por: 'pelo' },
  },
  es: {
    article: 'el',
    noun: 'paciente',
    determiners: 'el la del al un una este esta mi',
    contractions: { de: 'del', a: 'al' },
  },
};

// "Mr. [patient]", "patient [patient]" and "the patient, [patient]," each read as one mention.
const REDUNDANT_PREFIX =
  /(?<![\p{L}[])(?:(?:mrs?|ms|mx|sra?|srta|dra?)\.?|miss|patient|client|pt|paciente) (?=\[patient\])/giu;
const APPOSITION = /(?<![\p{L}[])(?:patient|client|paciente)(?:, \[patient\],?| \(\[patient\]\))/giu;
const PATIENT_MENTION = /(?:(?<!\p{L})(\p{L}+) )?\[patient\]/giu;
const SENTENCE_START = /(?:^|[.!?]["”)]?\s|\n)[\s"“(¿¡*•–-]*$/;
const SENTENCE_START_WINDOW = 12;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function restorePatient(text: string, wording: PatientWording): string {
  const { article, noun, determiners, contractions } = wording;
  return text
    .replace(APPOSITION, PATIENT_PLACEHOLDER)
    .replace(REDUNDANT_PREFIX, '')
    .replace(PATIENT_MENTION, (_match, previousWord: string | undefined, offset: number, source: string) => {
      if (previousWord === undefined) {
        const precedingText = source.slice(Math.max(0, offset - SENTENCE_START_WINDOW), offset);
        return `${SENTENCE_START.test(precedingText) ? capitalizeText(article) : article} ${noun}`;
      }
      const lowerCaseWord = previousWord.toLowerCase();
      if (determiners.split(' ').includes(lowerCaseWord)) return `${previousWord} ${noun}`;
      const contraction = Object.entries(contractions).find(([word]) => word === lowerCaseWord)?.[1];
      if (contraction === undefined) return `${previousWord} ${article} ${noun}`;
      return `${previousWord === lowerCaseWord ? contraction : capitalizeText(contraction)} ${noun}`;
    });
}

/** Puts back the text of each placeholder in `replacements`. An unknown placeholder stays. */
export function restorePlaceholders(
  text: string,
  replacements: readonly Replacement[],
  language: NoteLanguage,
): string {
  return restorePatient(text, PATIENT_WORDINGS[language]).replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => findOriginalText(replacements, placeholder) ?? placeholder,
  );
}
