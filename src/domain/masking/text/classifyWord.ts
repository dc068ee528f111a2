import type { NoteLanguage } from '../../recordReview/detectLanguage';
import { ALLOWED_TERMS } from '../wordLists/allowedTerms';
import { ENGLISH_WORDS } from '../wordLists/englishWords';
import { EPONYMS } from '../wordLists/eponyms';
import { GIVEN_NAMES } from '../wordLists/givenNames';
import { FUNCTION_WORDS, MONTHS, RELATIVES, ROLES, TITLES, UNITS } from '../wordLists/grammar';
import { PORTUGUESE_WORDS } from '../wordLists/portugueseWords';
import { RARE_ENGLISH_WORDS } from '../wordLists/rareEnglishWords';
import { SPANISH_WORDS } from '../wordLists/spanishWords';
import { SURNAMES } from '../wordLists/surnames';
import { TOWNS } from '../wordLists/towns';
import { identifyMedication } from './medications';
import { isNumberWord } from './numberWords';
import { WordList } from './WordList';

/** An 'ordinary' word can also be a name, such as "hope". A 'name' is a listed name and nothing else. */
export type WordClass = 'function' | 'allowed' | 'eponym' | 'ordinary' | 'name' | 'unknown';

interface Vocabulary {
  words: Pick<WordList, 'has'>;
  inflections: string[];
  /** What an inflection replaces in the base form. */
  baseEndings: string[];
  prefix: RegExp;
  /** Endings that make a word ordinary although it is not listed. */
  derivation: RegExp;
}

// Far more often a name than a noun, unless a determiner precedes.
const NOUN_LIKE_NAMES = new WordList(`
  carol daisy dolly heather holly iris ivy jack jade jasmine kitty laurel lily mason mike opal pearl poppy
  robin rod ruby sherry violet walker willow alba amparo angel aurora azucena candela caridad margarita
  margarida paloma perla piedad rocio rosario salvador violeta leao lobo leon pinto cordeiro cordero teddy
  bobby cooper miller`);
const MIN_STEM_LENGTH = 3;
const MIN_TYPO_LENGTH = 6;
const MAX_TYPO_LENGTH = 16;
const JARGON_ENDING =
  /.{3}(?:[^aeiou]ic|[nrtiu]al|ing|[^e]ed|ish|oid|[ae]n(?:t|ce|cy)|ate|ory|ble|[lsmgx]ias?|sis|[^aeilk]y|[a-z]{5}ian)$/;
const ROMANCE_BASE_ENDINGS = ['', 'o', 'a', 'e', 'ar', 'er', 'ir'];
const ROMANCE_PREFIX = /^(?:auto|des|hiper|hipo|psico|neuro|sobre|anti|pre|re|in|im|ex)(?=.{5})/;

const VOCABULARIES: Record<NoteLanguage, Vocabulary> = {
  en: {
    words: ENGLISH_WORDS,
    inflections: 's es ies ed ied ing ings ly ily ness er ers est ment ments ful less able'.split(' '),
    baseEndings: ['', 'e', 'y'],
    prefix: /^(?:un|re|non|pre|post|over|under|mis|dis|de|co|self|hyper|hypo|anti|psycho|neuro)(?=.{4})/,
    derivation:
      /.{3}(?:tions?|sions?|ness|ments?|ities|ity|isms?|ists?|ives?|ous|ical|ally|i[sz](?:ed?|ing)|ated|ating|olog\w+|osis|itis|phobia|tic)$/,
  },
  pt: {
    words: PORTUGUESE_WORDS,
    inflections: `s es a as o os e ou ei eu iu i am em amos emos imos aram eram iram ava avam ia iam ando endo
      indo ado ada ados adas ido ida idos idas ara era ira aria eria arei aremos asse esse isse ar er ir
      inho inha ante ente dor dora ador adora`.split(/\s+/),
    baseEndings: ROMANCE_BASE_ENDINGS,
    prefix: ROMANCE_PREFIX,
    derivation:
      /.{3}(?:cao|coes|sao|soes|dades?|mente|mentos?|ismos?|istas?|encias?|ancias?|agem|ologi\w+|[ai]vel|veis|iv[oa]s?|tic[oa]s?|os[oa]s|ou|amos|aram|ais|izad[oa]|terapia|fobia|algia|mania|patia|emia|gramas?|olog[oa]|..(?:ic[oa]s?|ad[oa]s?|entes?|ial))$/,
  },
  es: {
    words: SPANISH_WORDS,
    inflections:
      `s es a as o os e io i an en amos emos imos aron ieron aba aban ia ian ando iendo ado ada ados
      adas ido ida idos idas ara era ira are aria eria aremos iera ar er ir arse erse irse arle erle irle arlo
      erlo irlo arla erla irla andose ito ita ante ente dor dora ador adora`.split(/\s+/),
    baseEndings: ROMANCE_BASE_ENDINGS,
    prefix: ROMANCE_PREFIX,
    derivation:
      /.{3}(?:[cs]ion(?:es)?|dad(?:es)?|mente|mi?entos?|ismos?|istas?|encias?|ancias?|aje|ologi\w+|[ai]bles?|iv[oa]s?|tic[oa]s?|os[oa]s|amos|aron|[aei]rse|izad[oa]|terapia|fobia|algia|mania|patia|emia|gram[ao]s?|olog[oa]|..(?:ic[oa]s?|ad[oa]s?|entes?|ial))$/,
  },
};
const LANGUAGES = ['en', 'pt', 'es'] as const;

function isInflectedForm(word: string, { words, inflections, baseEndings }: Vocabulary): boolean {
  if (words.has(word)) return true;
  return inflections.some((inflection) => {
    if (!word.endsWith(inflection) || word.length - inflection.length < MIN_STEM_LENGTH) return false;
    const stem = word.slice(0, -inflection.length);
    const hasDoubledConsonant = stem.at(-1) === stem.at(-2) && words.has(stem.slice(0, -1));
    return hasDoubledConsonant || baseEndings.some((ending) => words.has(stem + ending));
  });
}

function isDerivedForm(word: string, vocabulary: Vocabulary): boolean {
  return (
    isInflectedForm(word, vocabulary) ||
    vocabulary.derivation.test(word) ||
    (vocabulary.prefix.test(word) && isInflectedForm(word.replace(vocabulary.prefix, ''), vocabulary))
  );
}

/** True for an unlisted word that looks like jargon, or like a typo of a listed word. */
export function resemblesEnglishWord(word: string): boolean {
  if (JARGON_ENDING.test(word) || isInflectedForm(word, { ...VOCABULARIES.en, words: RARE_ENGLISH_WORDS }))
    return true;
  if (word.length < MIN_TYPO_LENGTH || word.length > MAX_TYPO_LENGTH) return false;
  // The first and last letters are left alone, since changing them turns many names into words.
  for (let index = 1; index < word.length - 1; index++) {
    const [head, letter, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    const corrections = [
      head + tail,
      head + letter + letter + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
    ];
    if (corrections.some((correction) => isInflectedForm(correction, VOCABULARIES.en))) return true;
  }
  return false;
}

/** True for a listed name that is a noun after a determiner, such as "angel" or "barrios". */
export function isNounLikeName(word: string, language: NoteLanguage): boolean {
  return (
    NOUN_LIKE_NAMES.has(word) || (word.endsWith('s') && VOCABULARIES[language].words.has(word.slice(0, -1)))
  );
}

/** Stricter than `classifyWord`, whose guesses from word endings must never excuse a known name. */
export function canBeOrdinaryWord(word: string, language: NoteLanguage): boolean {
  return (
    [VOCABULARIES[language].words, ALLOWED_TERMS, MONTHS, RELATIVES, UNITS].some((list) => list.has(word)) ||
    isNumberWord(word, language) ||
    isNounLikeName(word, language)
  );
}

function isListedName(word: string): boolean {
  return GIVEN_NAMES.has(word) || SURNAMES.has(word) || TOWNS.has(word);
}

/** Classifies a folded word. Notes quote other languages, so an unlisted word is looked up in those too. */
export function classifyWord(word: string, language: NoteLanguage): WordClass {
  if (FUNCTION_WORDS[language].has(word) || word.length === 1) return 'function';
  if (ALLOWED_TERMS.has(word)) return 'allowed';
  if (VOCABULARIES[language].words.has(word) || isNumberWord(word, language)) return 'ordinary';
  if (EPONYMS.has(word)) return 'eponym';
  if (isListedName(word)) return MONTHS.has(word) && language === 'en' ? 'ordinary' : 'name';
  if (identifyMedication(word) !== null || ALLOWED_TERMS.has(word.replace(/s$/, ''))) return 'allowed';
  const isOrdinary =
    [MONTHS, RELATIVES, ROLES, TITLES, UNITS].some((list) => list.has(word)) ||
    isDerivedForm(word, VOCABULARIES[language]) ||
    (language !== 'en' &&
      isInflectedForm(word, {
        ...VOCABULARIES[language],
        words: language === 'pt' ? SPANISH_WORDS : PORTUGUESE_WORDS,
      })) ||
    LANGUAGES.some((other) => FUNCTION_WORDS[other].has(word) || VOCABULARIES[other].words.has(word));
  return isOrdinary ? 'ordinary' : 'unknown';
}
