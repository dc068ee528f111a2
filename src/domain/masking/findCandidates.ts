import { isClinicalUse } from './detectors/clinicalContext';
import { createSpan, extendRun, scanTokens } from './detectors/spans';
import type { Candidate } from './maskingResult';
import type { Note } from './text/Note';
import { foldWord, hasNameCasing, type Token } from './text/tokenizeText';
import { MONTHS, RELATIVES, ROLES, TITLES } from './wordLists/grammar';
import { ORGANIZATION_PREFIXES } from './wordLists/organizationWords';
import { THERAPY_WORDS } from './wordLists/therapyWords';

const MAX_CANDIDATE_COUNT = 12;
const MAX_CANDIDATE_WORD_COUNT = 3;
const MIN_WORD_LENGTH = 4;

function isPossibleName(note: Note, token: Token): boolean {
  const word = token.folded;
  if (
    isClinicalUse(note, token) ||
    [MONTHS, ORGANIZATION_PREFIXES, RELATIVES, ROLES, THERAPY_WORDS, TITLES].some((list) => list.has(word))
  ) {
    return false;
  }
  if (note.getWordClass(token) === 'ordinary') return hasNameCasing(token);
  // In a typed note, an unknown lower-case word is far more often a typo or jargon than a name.
  return (
    note.isUncommonWord(token) &&
    word.length >= MIN_WORD_LENGTH &&
    (token.isCapitalized || !note.isCased || (token.isUpperCase && token.isAdjacent))
  );
}

/** Returns unusual words that are left in `maskedNote`. Masking them all would remove too much content. */
export function findCandidates(maskedNote: Note): Candidate[] {
  const spans = scanTokens(maskedNote.words, (word) => {
    if (!isPossibleName(maskedNote, word)) return null;
    const last = extendRun(word, MAX_CANDIDATE_WORD_COUNT, ({ next }) =>
      next.isAdjacent && isPossibleName(maskedNote, next) ? next : null,
    );
    return createSpan(word, last, 'person');
  });
  const candidates = spans.map(({ start, end, kind }) => ({ text: maskedNote.text.slice(start, end), kind }));
  const candidatesByKey = new Map(candidates.map((candidate) => [foldWord(candidate.text), candidate]));
  return [...candidatesByKey.values()].slice(0, MAX_CANDIDATE_COUNT);
}
