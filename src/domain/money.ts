import { z } from 'zod';
import { listCurrencies } from './currency';
import { collapseWhitespace } from './text';

const MAX_WHOLE_DIGITS = 12;

// Only listed words count as a currency, so that "50 min" and "80 mil" are not read as 50 and 80.
const CURRENCY_WORDS = [
  ...listCurrencies([]).map(({ code }) => code),
  ...['reais', 'euros', 'dollars', 'dólares', 'pesos', 'soles', 'S/', 'kr', 'zł'],
];
const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|(?:${CURRENCY_WORDS.join('|')})\\.?)`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'giu');
// Database exports pad the fraction to four digits or more.
const UNGROUPED_AMOUNT = /^(?<whole>\d+)(?:[.,](?<fraction>\d{0,2}|\d\d0{2,}))?$/;
// Three digits after a separator are a thousands group. The decimal separator differs from the group's.
const GROUPED_AMOUNT =
  /^(?<whole>[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d{1,2}))?$/;

/** Parses a typed amount into hundredths. Returns null when `text` is not a non-negative amount. */
export function parseMoney(text: string): number | null {
  // NFKC turns the full-width digits of a Japanese or Chinese keyboard into ASCII.
  const amountText = collapseWhitespace(text.normalize('NFKC')).replace(CURRENCY_AFFIX, '');
  const groups = (UNGROUPED_AMOUNT.exec(amountText) ?? GROUPED_AMOUNT.exec(amountText))?.groups;
  const wholeDigits = groups?.whole?.replace(/\D/g, '');
  if (wholeDigits === undefined || wholeDigits.length > MAX_WHOLE_DIGITS) return null;
  return Number(wholeDigits) * 100 + Number((groups?.fraction ?? '').padEnd(2, '0').slice(0, 2));
}

/** Validates the text of an optional fee field and outputs hundredths, or null for an empty field. */
export const feeTextSchema = z
  .string()
  .refine((text) => text.trim() === '' || parseMoney(text) !== null, 'Enter an amount such as 140 or 140.50.')
  .transform(parseMoney);

/** The inverse of `parseMoney`, for the initial text of a fee field. */
export function formatFeeText(feeCents: number | null, decimalSeparator: string): string {
  if (feeCents === null) return '';
  return (feeCents / 100).toFixed(feeCents % 100 === 0 ? 0 : 2).replace('.', decimalSeparator);
}
