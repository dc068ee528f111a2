import type { Note } from '../text/Note';
import { followsPhrase, getPreviousWord, type Token } from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { MONTHS, UNITS } from '../wordLists/grammar';
import {
  EMPLOYER_CUES,
  GENERIC_WORDS,
  OCCUPATIONS,
  ORGANIZATION_PREFIXES,
  ORGANIZATION_SUFFIXES,
} from '../wordLists/organizationWords';
import { isRelationWord } from './nameContext';

const EMPLOYER_PREPOSITIONS = new WordList('at for da do na no del en');

/** Matches the word after "works at" and "motorista da". */
export function followsEmployerCue(token: Token): boolean {
  return (
    followsPhrase(token, EMPLOYER_CUES) ||
    (EMPLOYER_PREPOSITIONS.has(getPreviousWord(token)) && OCCUPATIONS.has(getPreviousWord(token.previous)))
  );
}

export function isOrganizationWord({ folded }: Token): boolean {
  return ORGANIZATION_PREFIXES.has(folded) || ORGANIZATION_SUFFIXES.has(folded);
}

/** True for a word that can tell one organization from another. */
export function isDistinctive(note: Note, token: Token): boolean {
  const word = token.folded;
  return (
    note.isContentWord(token) &&
    note.getWordClass(token) !== 'allowed' &&
    !isOrganizationWord(token) &&
    !isRelationWord(word) &&
    ![GENERIC_WORDS, MONTHS, UNITS].some((list) => list.has(word))
  );
}
