import fc from 'fast-check';
import { describeInTimeZone } from '../../../test/describeInTimeZone';
import { parseDateCell } from './dateCell';

const TODAY = '2027-03-15';
const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };

function createCell(dayFirstDate: string | null, monthFirstDate = dayFirstDate) {
  return { kind: 'complete', readings: { 'day-first': dayFirstDate, 'month-first': monthFirstDate } };
}

const dateArbitrary = fc.date({ min: new Date('1900-01-01'), max: new Date(TODAY), noInvalidDate: true });

describe('parseDateCell', () => {
  it.each([
    '1990-03-05',
    '1990/3/5',
    '19900305',
    '1990-03-05T23:30:00-03:00',
    '1990-03-05 00:00:00',
    'March 5th, 1990',
    'Monday, March 5, 1990',
    '5-Mar-90',
    '05MAR1990',
    '5 de março de 1990',
    '5 de marzo del 1990',
    '32937',
  ])('reads %s the same under both orders', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual(createCell('1990-03-05'));
  });

  it.each(['04/07/1978', '4.7.1978', '04-07-78', '04071978', '4/7/1978 10:00 AM'])(
    'gives both readings of %s',
    (text) => {
      expect(parseDateCell(text, TODAY)).toEqual(createCell('1978-07-04', '1978-04-07'));
    },
  );

  it('gives one reading when the day is above 12', () => {
    expect(parseDateCell('25/03/1990', TODAY)).toEqual(createCell('1990-03-25', null));
  });

  it.each([
    ['15-Mar-27', '2027-03-15'],
    ['16-Mar-27', '1927-03-16'],
    ['29-Feb-00', '2000-02-29'],
  ])('puts the two-digit year of %s at or before latestDate', (text, expectedDate) => {
    expect(parseDateCell(text, TODAY)).toEqual(createCell(expectedDate));
  });

  it.each(['--05-09', '1604-05-09', 'May 9', '03/1990', '1990'])('reports %s as incomplete', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual({ kind: 'incomplete' });
  });

  it.each(['', '0/0/00', '0000-00-00'])('reports %j as empty', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual({ kind: 'empty' });
  });

  it.each([
    '31/02/1990',
    '2023-02-29',
    '13/13/1990',
    '1/1/199',
    '1850-01-01',
    'soon',
    '34',
    '34 years',
    '1/2/3/4',
  ])('gives no reading of %s', (text) => {
    expect(parseDateCell(text, TODAY)).toEqual(createCell(null));
  });

  it('reads back any date that Intl writes with a month name', () => {
    const formats = ['en-US', 'en-GB', 'pt-BR', 'es-ES'].flatMap((locale) =>
      (['medium', 'long', 'full'] as const).map(
        (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' }),
      ),
    );

    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom(...formats), (date, format) => {
        expect(parseDateCell(format.format(date), TODAY)).toEqual(
          createCell(date.toISOString().slice(0, 10)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['en-US', 'month-first'],
    ['pt-BR', 'day-first'],
    ['de-DE', 'day-first'],
  ])('reads back any numeric %s date as %s', (locale, order) => {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' });

    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(parseDateCell(format.format(date), TODAY)).toMatchObject({
          readings: { [order]: date.toISOString().slice(0, 10) },
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  describeInTimeZone('America/Sao_Paulo', () => {
    it('keeps a day whose midnight was skipped by daylight saving time', () => {
      expect(parseDateCell('2017-10-15', TODAY)).toEqual(createCell('2017-10-15'));
    });
  });
});
