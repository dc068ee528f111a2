export type NoteLanguage = 'en' | 'pt' | 'es';

// Frequent words that the other two languages lack.
const MARKER_WORDS: Record<NoteLanguage, string> = {
  en:
    'the and of to with was is she her his they that this has have had for on at in not but about from week ' +
    'reports said says feels sleep mood next plan denies pt client will it we i anxiety today discussed',
  pt:
    'não nao com uma um em na nas da das do ao aos ela ele dela dele foi muito mais mãe mae pai sessão sessao ' +
    'você voce também tambem já é e os pelo pela sem seu sua disse tem ansiedade sono hoje próxima melhor ' +
    'trabalho relatou nega humor estava pra ainda depois quando até às filho filha',
  es:
    'y el la los las con una un en del al él fue muy más madre padre sesión sesion también tambien ya es ' +
    'sin su sus dice dijo tiene ansiedad sueño hoy mejor trabajo refiere niega estaba pero le lo después ' +
    'cuando hasta hijo hija hay tras',
};

/** Returns the language with the most marker words in `text`, and English on a tie. */
export function detectLanguage(text: string): NoteLanguage {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const countMarkers = (language: NoteLanguage): number => {
    const markers = new Set(MARKER_WORDS[language].split(' '));
    return words.filter((word) => markers.has(word)).length;
  };
  const counts = { en: countMarkers('en'), pt: countMarkers('pt'), es: countMarkers('es') };
  if (counts.en >= Math.max(counts.pt, counts.es)) return 'en';
  return counts.pt >= counts.es ? 'pt' : 'es';
}
