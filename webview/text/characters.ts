import type { Fragment } from './fragments';

export const LOWER_CASE_START = /^\p{Ll}/u;

const COMBINING_MARKS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '^': '\u0302',
  '˜': '\u0303',
  '~': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030A',
  '˝': '\u030B',
  ˇ: '\u030C',
  '¸': '\u0327',
  '˛': '\u0328',
};

// Kangxi radicals, ligatures, vertical punctuation and Arabic letter shapes. NFKC on all text would also turn "1º" into "1o".
const PRESENTATION_FORMS = /[\u2F00-\u2FD5\uFB00-\uFDFF\uFE10-\uFE19\uFE30-\uFE48\uFE70-\uFEFC]+/g;
const CONTROL_CHARACTERS = /[\0-\x08\x0B-\x1F\x7F-\x9F\u00AD\uFEFF]/g;
// Word writes the bullets of the Symbol and Wingdings fonts as private-use characters.
const PRIVATE_USE_BULLETS = /[\uF0A7\uF0B7\uF0D8]/g;
// pdf.js reverses the two letters of a lam-alef ligature. After an alef that is evident, as no word has two in a row.
const REVERSED_LAM_ALEF = /\u0627([\u0622\u0623\u0625\u0627])\u0644/g;
const UNSPACED_CHARACTER = /^[\u2E80-\u9FFF\uF900-\uFAFF\uFE10-\uFE48\uFF00-\uFFEF]$/;
const MIN_ACCENT_OVERLAP_EM = 0.1;

/** True for one character of Chinese or Japanese, which are written without spaces. */
export function isUnspacedCharacter(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

export function normalizeCharacters(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(PRIVATE_USE_BULLETS, '•')
    .replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'))
    .normalize('NFC')
    .replace(REVERSED_LAM_ALEF, '\u0627\u0644$1');
}

/** TeX draws an accent and then moves back to draw its letter, or the reverse. This joins the two. */
export function attachAccent(previous: Fragment, next: Fragment): void {
  if (previous.right - next.left < MIN_ACCENT_OVERLAP_EM * next.fontSize) return;
  const leadingMark = COMBINING_MARKS[previous.text.slice(-1)];
  const trailingMark = COMBINING_MARKS[next.text.charAt(0)];
  if (leadingMark && /^\p{L}/u.test(next.text)) {
    previous.text = previous.text.slice(0, -1);
    next.text = next.text.charAt(0).replace('ı', 'i') + leadingMark + next.text.slice(1);
  } else if (trailingMark && /\p{L}$/u.test(previous.text)) {
    previous.text = previous.text.replace(/ı$/, 'i') + trailingMark;
    next.text = next.text.slice(1);
  }
}
