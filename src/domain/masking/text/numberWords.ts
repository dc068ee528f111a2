import type { NoteLanguage } from '../../recordReview/detectLanguage';
import { getNextWord, type Token } from './tokenizeText';

export interface ParsedNumber {
  value: number;
  last: Token;
}

// Each entry is a value and its folded spellings.
const CARDINALS: Record<NoteLanguage, string> = {
  en: `0:zero 1:one 2:two 3:three 4:four 5:five 6:six 7:seven 8:eight 9:nine 10:ten 11:eleven 12:twelve
    13:thirteen 14:fourteen 15:fifteen 16:sixteen 17:seventeen 18:eighteen 19:nineteen 20:twenty 30:thirty
    40:forty 50:fifty 60:sixty 70:seventy 80:eighty 90:ninety 100:hundred 1000:thousand`,
  pt: `0:zero 1:um:uma 2:dois:duas 3:tres 4:quatro 5:cinco 6:seis 7:sete 8:oito 9:nove 10:dez 11:onze 12:doze
    13:treze 14:catorze:quatorze 15:quinze 16:dezesseis:dezasseis 17:dezessete:dezassete 18:dezoito
    19:dezenove:dezanove 20:vinte 30:trinta 40:quarenta 50:cinquenta 60:sessenta 70:setenta 80:oitenta
    90:noventa 100:cem:cento 200:duzentos:duzentas 300:trezentos:trezentas 400:quatrocentos 500:quinhentos
    600:seiscentos 700:setecentos 800:oitocentos 900:novecentos 1000:mil`,
  es: `0:cero 1:un:uno:una 2:dos 3:tres 4:cuatro 5:cinco 6:seis 7:siete 8:ocho 9:nueve 10:diez 11:once 12:doce
    13:trece 14:catorce 15:quince 16:dieciseis 17:diecisiete 18:dieciocho 19:diecinueve 20:veinte
    21:veintiuno:veintiun:veintiuna 22:veintidos 23:veintitres 24:veinticuatro 25:veinticinco 26:veintiseis
    27:veintisiete 28:veintiocho 29:veintinueve 30:treinta 40:cuarenta 50:cincuenta 60:sesenta 70:setenta
    80:ochenta 90:noventa 100:cien:ciento 200:doscientos:doscientas 300:trescientos:trescientas
    400:cuatrocientos 500:quinientos 600:seiscientos 700:setecientos 800:ochocientos 900:novecientos 1000:mil`,
};
const ORDINALS: Record<NoteLanguage, string> = {
  en: `1:first 2:second 3:third 4:fourth 5:fifth 6:sixth 7:seventh 8:eighth 9:ninth 10:tenth 11:eleventh
    12:twelfth 13:thirteenth 14:fourteenth 15:fifteenth 16:sixteenth 17:seventeenth 18:eighteenth
    19:nineteenth 20:twentieth 30:thirtieth`,
  pt: `1:primeiro:primeira 2:segunda 3:terceiro:terceira 4:quarto:quarta 5:quinto:quinta 6:sexto:sexta
    7:setimo:setima 8:oitavo:oitava 9:nono:nona 10:decimo:decima`,
  es: `1:primero:primer:primera 2:segunda 3:tercero:tercer:tercera 4:cuarto:cuarta 5:quinto:quinta
    6:sexto:sexta 7:septimo:septima 8:octavo:octava 9:noveno:novena 10:decimo:decima`,
};
const CONJUNCTIONS: Record<NoteLanguage, string> = { en: 'and', pt: 'e', es: 'y' };

const tablesBySource = new Map<string, Map<string, number>>();

function lookUpValue(source: string, word: string): number | undefined {
  let table = tablesBySource.get(source);
  if (!table) {
    table = new Map(
      source.split(/\s+/).flatMap((entry) => {
        const [value, ...spellings] = entry.split(':');
        return spellings.map((spelling) => [spelling, Number(value)] as const);
      }),
    );
    tablesBySource.set(source, table);
  }
  return table.get(word);
}

export function isOrdinalWord(word: string, language: NoteLanguage): boolean {
  return lookUpValue(ORDINALS[language], word) !== undefined;
}

function getWordValue(word: string, language: NoteLanguage): number | undefined {
  return lookUpValue(CARDINALS[language], word) ?? lookUpValue(ORDINALS[language], word);
}

export function isNumberWord(word: string, language: NoteLanguage): boolean {
  return getWordValue(word, language) !== undefined;
}

/** Returns the value of `total` followed by `value`, or null when they are two numbers, as in "five two". */
function combineValues(total: number, value: number, language: NoteLanguage): number | null {
  const belowThousand = total % 1000;
  if (value === 1000) return total > 0 && total < 1000 ? total * 1000 : null;
  if (value === 100 && language === 'en') {
    return belowThousand > 0 && belowThousand < 20 ? total + belowThousand * 99 : null;
  }
  const magnitude = [1000, 100, 10].find((candidate) => total >= 20 && total % candidate === 0) ?? 0;
  return value > 0 && value < magnitude ? total + value : null;
}

/** Parses a run of digits, or the longest number in words that starts at `first`. */
export function parseNumber(first: Token, language: NoteLanguage): ParsedNumber | null {
  if (first.type === 'digits') return { value: Number(first.text), last: first };
  const firstValue = getWordValue(first.folded, language);
  if (firstValue === undefined) return null;
  let parsed: ParsedNumber = { value: firstValue, last: first };
  while (!isOrdinalWord(parsed.last.folded, language)) {
    // English joins with "and" only after a hundred or a thousand.
    const hasConjunction =
      getNextWord(parsed.last) === CONJUNCTIONS[language] && (language !== 'en' || parsed.value >= 100);
    const previous = hasConjunction ? parsed.last.next : parsed.last;
    const value = getWordValue(getNextWord(previous), language);
    const total = value === undefined ? null : combineValues(parsed.value, value, language);
    if (total === null) break;
    parsed = { value: total, last: previous.next };
  }
  return parsed;
}
