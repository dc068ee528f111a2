import { z } from 'zod';

const MAX_WHOLE_DIGITS = 12;

// A currency symbol or code, such as "$", "R$", "€" or "USD", before or after the number.
const CURRENCY_AFFIX = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})\s*|\s*(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})$/giu;
const UNGROUPED_AMOUNT = /^(?<whole>\d+)(?:[.,](?<fraction>\d{0,2}))?$/;
// Three digits after a separator are a thousands group. The decimal separator differs from the group's.
const GROUPED_AMOUNT =
  /^(?<whole>[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d{1,2}))?$/;

/** Parses a typed amount into hundredths. Returns null when `text` is not a non-negative amount. */
export function parseMoney(text: string): number | null {
  const amountText = text.trim().replace(CURRENCY_AFFIX, '');
  const groups = (UNGROUPED_AMOUNT.exec(amountText) ?? GROUPED_AMOUNT.exec(amountText))?.groups;
  const wholeDigits = groups?.whole?.replace(/\D/g, '');
  if (wholeDigits === undefined || wholeDigits.length > MAX_WHOLE_DIGITS) return null;
  return Number(wholeDigits) * 100 + Number((groups?.fraction ?? '').padEnd(2, '0'));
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
