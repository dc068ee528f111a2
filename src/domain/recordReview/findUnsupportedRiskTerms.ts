import { findPatternRanges } from '../masking/text/ranges';
import { foldInPlace } from '../masking/text/tokenizeText';
import type { TextRange } from '../text';
import type { NoteLanguage } from './detectLanguage';

interface RiskTopic {
  /** Explicit terms, which are flagged. Patterns match folded text. */
  terms: RegExp;
  /** Shorthand and everyday wording, which support a term but are too loose to flag. */
  allusions: RegExp;
}

const SUICIDE: RiskTopic = {
  terms:
    /\b(?:suicid\w*|autoexterminio|autolisis|autolitic[oa]s?|(?:kill(?:s|ed|ing)?|hang(?:ed|ing)?) (?:him|her|my|them)sel(?:f|ves)|(?:end|take)(?:ing)? (?:his|her|my|their) (?:own )?life|se matar|matarse|quitarse la vida|tirar a (?:propria )?vida)\b/g,
  allusions:
    /\b(?:c-?ssrs|(?:want\w*|wish\w*) (?:to die|to be dead|s?he was dead)|better off dead|end it all|(?:vontade de|quer\w*|pensa\w* em) morrer|(?:ganas de|quiere|queria) morir\w*|(?:ideas|ideias|pensamientos|pensamentos|thoughts) (?:de|of) (?:muerte|morte|death|dying))\b/,
};

const OTHER_RISK_TOPICS: RiskTopic[] = [
  {
    terms:
      /\b(?:self[- ]?(?:harm|injur|mutilat)\w*|nssi|auto-?(?:les|mutila|agress?i)\w*|(?:cut|harm|hurt)(?:s|t?ing|ed)? (?:him|her|my|them)sel(?:f|ves))\b/g,
    allusions: /\b(?:d?sh|cutting|cuts|se cort\w+|cortarse|cortes|se machuc\w+|hacerse dano)\b/,
  },
  {
    terms:
      /\b(?:abus\w+|maltreat\w+|maltrat\w+|maus[- ]tratos|molested|molestation|rap(?:e|ed|es)|estupr\w+|domestic violence|violencia (?:domestica|de genero|sexual)|sexual(?:ly)? assault\w*)\b/g,
    allusions: /\b(?:csa|dv|ipv|violacion)\b/,
  },
  {
    terms: /\b(?:homicid\w+|harm(?:ing)? (?:to )?others)\b/g,
    allusions:
      /\b(?:si ?\/ ?hi|(?:no|denies|denied) hi|kill(?:ing)? (?:him|her|them|someone)|heteroagres\w+)\b/,
  },
  { terms: /\b(?:overdos\w+|sobredos\w+)\b/g, allusions: /\bod\b/ },
];

/** "SI" stands for suicidal ideation only in English: "si" is Spanish for "if". */
function listRiskTopics(language: NoteLanguage): RiskTopic[] {
  if (language !== 'en') return [SUICIDE, ...OTHER_RISK_TOPICS];
  const terms = new RegExp(`${SUICIDE.terms.source}|\\bsi\\b`, 'g');
  return [{ ...SUICIDE, terms }, ...OTHER_RISK_TOPICS];
}

/** A topic in the notes supports every term of that topic. Whether it is affirmed or denied is not compared. */
export function findUnsupportedRiskTerms(
  sectionText: string,
  notesText: string,
  language: NoteLanguage,
): TextRange[] {
  const foldedNotes = foldInPlace(notesText.normalize('NFC'));
  const foldedSection = foldInPlace(sectionText);
  return listRiskTopics(language)
    .filter(({ terms, allusions }) => foldedNotes.search(terms) === -1 && !allusions.test(foldedNotes))
    .flatMap(({ terms }) => findPatternRanges(foldedSection, terms));
}
