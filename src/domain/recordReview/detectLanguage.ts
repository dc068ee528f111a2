import { PLACEHOLDER_PATTERN } from '../masking/placeholders';
import { WordList } from '../masking/text/WordList';

export type NoteLanguage = 'en' | 'pt' | 'es';

interface LanguageMarkers {
  /** Frequent words that the other two languages lack. */
  words: WordList;
  /** Spellings that the other two languages lack, for notes too terse to hold those words. */
  spelling: RegExp;
}

const MARKERS: Record<NoteLanguage, LanguageMarkers> = {
  en: {
    words: new WordList(`
      the and of to with was is she her his they that this have had for on at in not but about from week
      reports said says feels sleep mood next denies pt client will it we i anxiety today discussed`),
    spelling: /..(?:ing|tion|ness|ly|[^aei]ed)$/,
  },
  pt: {
    words: new WordList(`
      não nao com uma um em na nas da das ao aos ela ele dela dele foi muito mais mae pai sessao você voce
      também tambem já é e os pelo pela sem seu sua disse tem sono hoje melhor nega pra ainda depois quando
      até às`),
    spelling: /[ãõ]|ç[aou]|.lh[aeo]|.dade$|..[^y]ou$/,
  },
  es: {
    words: new WordList(`
      y el la los las con una un en del al él fue muy más madre padre sesion también tambien ya es sin su sus
      dice dijo tiene hoy mejor trabajo refiere niega estaba pero le lo después cuando hasta hijo hija hay tras
      acude`),
    spelling: /ñ|ión$|..dad$|miento$|[^v]ó$/,
  },
};

/** Returns the language with the most markers in `text`, and English on a tie. Placeholders do not count. */
export function detectLanguage(text: string): NoteLanguage {
  const words =
    text
      .replace(PLACEHOLDER_PATTERN, ' ')
      .normalize('NFC')
      .toLowerCase()
      .match(/[a-zà-ü]+/g) ?? [];
  const countMarkers = (language: NoteLanguage): number => {
    const markers = MARKERS[language];
    return words.filter((word) => markers.words.has(word) || markers.spelling.test(word)).length;
  };
  const counts = { en: countMarkers('en'), pt: countMarkers('pt'), es: countMarkers('es') };
  if (counts.en >= Math.max(counts.pt, counts.es)) return 'en';
  return counts.pt >= counts.es ? 'pt' : 'es';
}
