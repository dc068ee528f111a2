import type { IdentifierSpan } from '../maskingResult';
import type { Note } from '../text/Note';
import { isNumberWord } from '../text/numberWords';
import {
  followsPhrase,
  getNextWord,
  getPreviousWord,
  listPrecedingTokens,
  type Token,
} from '../text/tokenizeText';
import { WordList } from '../text/WordList';
import { createSpan, extendRun, findPatternSpans, scanTokens } from './spans';

// A spaced or bracketed "at" needs a full domain, since "back @ work" is shorthand.
const EMAIL_PATTERN =
  /(?<![\w.%+'-])[\w.%+'-]{1,64}(?:@(?!\d{1,4}(?:[ap]m)?\b)|(?: @ | ?[[(]at[\])] ?)(?=[\w-]{1,40}\.[a-z]{2}))[a-z0-9](?:[\w.-]{0,80}[a-z0-9])?/g;
const URL_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]{0,500}[^\s<>".,;:!?)\]]/g;
const DOMAIN_PATTERN =
  /(?<![\w.-])(?:[a-z0-9-]{2,40}\.){1,4}(?:(?:com|org|net|edu|gov|io|example|co\.uk|nhs\.uk|ac\.uk)(?:\.[a-z]{2})?\b|[a-z]{2,4}(?=\/[\w@]{3}))(?:\/[^\s<>"]{0,200}[^\s<>".,;:!?)\]])?/g;
const HANDLE_PATTERN =
  /(?<![\w@.])(?:(?:@(?!(?:home|work|school|night)(?!\.?\w))|u\/)[a-z_][\w.]{1,40}\w|[a-z][a-z\d.]{1,30}(?:_(?:[\w.]{0,30}\w)?|#\d{4}\b))/g;

const AT_WORDS = new WordList('at arroba');
const DOT_WORDS = new WordList('dot ponto punto');
const SYMBOL_WORDS = new WordList(
  'dot ponto punto underscore underline dash hyphen hifen traco guion bajo slash barra',
);
const TOP_LEVEL_DOMAINS = new WordList(
  'com org net edu gov io co uk br pt es mx ar cl ie ca au nz me info example',
);
const MAIL_PROVIDERS = new WordList('gmail hotmail outlook yahoo icloud aol protonmail uol bol sapo');
const HANDLE_CUES = new WordList('handle_is username_is username user_name_is usuario arroba');
const MAX_DOMAIN_TOKEN_COUNT = 7;
const MAX_PART_TOKEN_COUNT = 10;

export function findWrittenInternetAddresses(note: Note): IdentifierSpan[] {
  return [
    ...findPatternSpans(note, EMAIL_PATTERN, 'email'),
    ...[URL_PATTERN, DOMAIN_PATTERN, HANDLE_PATTERN].flatMap((pattern) =>
      findPatternSpans(note, pattern, 'link'),
    ),
  ];
}

/** True for a token that is unlikely to be part of the sentence around a dictated address. */
function isAddressFragment(note: Note, token: Token): boolean {
  return (
    token.type === 'digits' ||
    SYMBOL_WORDS.has(token.folded) ||
    isNumberWord(token.folded, note.language) ||
    note.isUncommonWord(token) ||
    (token.type === 'word' && token.folded.length === 1 && !/^[aeiosy]$/.test(token.folded))
  );
}

function isJoinedToPrevious(token: Token): boolean {
  return token.previous.type !== 'boundary' && /^[._-]?$/.test(token.separator);
}

function findPartStart(note: Note, last: Token): Token {
  return extendRun(last, MAX_PART_TOKEN_COUNT, (current) => {
    if (isJoinedToPrevious(current)) return current.previous;
    if (!current.isAdjacent) return null;
    const needsWord =
      SYMBOL_WORDS.has(current.folded) ||
      current.type === 'digits' ||
      isNumberWord(current.folded, note.language) ||
      SYMBOL_WORDS.has(getPreviousWord(current.previous));
    return needsWord || isAddressFragment(note, current.previous) ? current.previous : null;
  });
}

function findPartEnd(note: Note, first: Token): Token {
  return extendRun(first, MAX_PART_TOKEN_COUNT, ({ next }) => {
    if (next.type === 'boundary') return null;
    if (isJoinedToPrevious(next)) return next;
    if (!next.isAdjacent) return null;
    if (SYMBOL_WORDS.has(next.folded) && next.next.isAdjacent) return next.next;
    return next.type === 'digits' || isNumberWord(next.folded, note.language) ? next : null;
  });
}

function matchDictatedAddress(note: Note, token: Token): IdentifierSpan | null {
  const isProvider = MAIL_PROVIDERS.has(token.folded) && AT_WORDS.has(getPreviousWord(token));
  const hasSpokenDot = DOT_WORDS.has(getPreviousWord(token));
  const endsDomain = TOP_LEVEL_DOMAINS.has(token.folded) && (hasSpokenDot || token.separator === '.');
  if (!isProvider && !endsDomain) return null;
  const last = findPartEnd(note, token);
  const domainStart = endsDomain ? token.previous : token;
  const atWord = listPrecedingTokens(domainStart, MAX_DOMAIN_TOKEN_COUNT).find(({ folded }) =>
    AT_WORDS.has(folded),
  );
  if (atWord?.isAdjacent) {
    const first = findPartStart(note, atWord.previous);
    // "look at example.com" is a link.
    const isEmail = isProvider || hasSpokenDot || first !== atWord.previous || note.isUncommonWord(first);
    if (isEmail) return createSpan(first, last, 'email');
  }
  // "ponto com" is also "point with", so a dictated link needs an unusual word or "www".
  const first = findPartStart(note, token);
  const isLink = hasSpokenDot && (note.language === 'en' || note.isUncommonWord(first));
  return isLink ? createSpan(first, last, 'link') : null;
}

/** Matches "ann dot lee at gmail dot com", "www ponto exemplo ponto com" and "username is ann underscore 9". */
export function findDictatedInternetAddresses(note: Note): IdentifierSpan[] {
  const handles = scanTokens(note.words, (word) => {
    const isHandle = followsPhrase(word, HANDLE_CUES) || getNextWord(word) === 'underscore';
    return isHandle && note.isContentWord(word) ? createSpan(word, findPartEnd(note, word), 'link') : null;
  });
  return [...scanTokens(note.words, (word) => matchDictatedAddress(note, word)), ...handles];
}
