import fc from 'fast-check';
import { feeTextSchema, formatFeeText, parseMoney } from './money';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };
const centsArbitrary = fc.integer({ min: 0, max: 999_999_999 });

describe('parseMoney', () => {
  it.each([
    ['140', 14_000],
    ['140.50', 14_050],
    ['140,50', 14_050],
    ['140.5', 14_050],
    ['0', 0],
    ['1,200', 120_000],
    ['1.200', 120_000],
    ['1.200,50', 120_050],
    ['1,200.50', 120_050],
    ['1 200,50', 120_050],
    ['1’200.50', 120_050],
    ['120.5000', 12_050],
    ['１４０．５０', 14_050],
  ])('parses the number %s as %i', (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  it.each(['$140', 'R$ 140,00', '140 €', 'USD 140', '140 brl', '$140 USD', '140 reais', 'S/ 140', '140 kr.'])(
    'ignores the currency in %s',
    (text) => {
      expect(parseMoney(text)).toBe(14_000);
    },
  );

  it.each(['', '$', '-140', '(140)', 'abc', '1,2,3', '1.200.50', '0.125', '100-120', '1e3', '1234567890123'])(
    'rejects %j',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it.each(['50 min', '80 mil', '80 MIL', '2 hrs'])('does not take the unit in %s for a currency', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  it('reads back what Intl formats in any of several locales', () => {
    const formats = [
      ['en-US', 'USD'],
      ['pt-BR', 'BRL'],
      ['es-ES', 'EUR'],
      ['es-MX', 'MXN'],
      ['fr-FR', 'EUR'],
      ['de-CH', 'CHF'],
      ['en-GB', 'CAD'],
    ].map(([locale, currency]) => new Intl.NumberFormat(locale, { style: 'currency', currency }));

    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom(...formats), (cents, format) => {
        expect(parseMoney(format.format(cents / 100))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads back what formatFeeText writes', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom('.', ','), (cents, decimalSeparator) => {
        expect(parseMoney(formatFeeText(cents, decimalSeparator))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or whole non-negative hundredths for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,-$ e') });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(String(parseMoney(text))).toMatch(/^(null|\d+)$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('feeTextSchema', () => {
  it('outputs null for a blank field', () => {
    expect(feeTextSchema.parse('  ')).toBeNull();
  });

  it('explains text that is not an amount', () => {
    expect(feeTextSchema.safeParse('lots').error?.issues[0]?.message).toBe(
      'Enter an amount such as 140 or 140.50.',
    );
  });
});
