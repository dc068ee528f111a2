import type { Note } from '../text/Note';
import type { Token } from '../text/tokenize';
import { MONTHS, UNITS } from '../wordLists/grammar';
import { GENERIC_WORDS, ORGANIZATION_PREFIXES, ORGANIZATION_SUFFIXES } from '../wordLists/organizationWords';
import { isRelationWord } from './nameContext';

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
