import fc from 'fast-check';
import { readDateColumn } from './dateColumn';

const OPTIONS = { header: 'Birth date', latestDate: '2027-03-15', chosenOrder: null };

describe('readDateColumn', () => {
  it.each([
    ['25/03/1990', '1978-07-04'],
    ['03/25/1990', '1978-04-07'],
  ])('infers the order from a later %s', (decidingText, expectedDate) => {
    const { results, question } = readDateColumn(['04/07/1978', decidingText], OPTIONS);

    expect(results[0]).toEqual({ status: 'valid', date: expectedDate });
    expect(question).toBeNull();
  });

  it('takes the order from a format in the header', () => {
    const { results } = readDateColumn(['04/07/1978'], { ...OPTIONS, header: 'Nascimento (DD/MM/AAAA)' });

    expect(results).toEqual([{ status: 'valid', date: '1978-07-04' }]);
  });

  it('asks about the first value that has two readings', () => {
    expect(readDateColumn(['05/05/1980', '04/07/1978'], OPTIONS)).toEqual({
      results: [{ status: 'valid', date: '1980-05-05' }, { status: 'ambiguous' }],
      question: { text: '04/07/1978', readings: { 'day-first': '1978-07-04', 'month-first': '1978-04-07' } },
    });
  });

  it('asks when the values disagree about the order', () => {
    expect(readDateColumn(['25/03/1990', '03/25/1990', '04/07/1978'], OPTIONS).question?.text).toBe(
      '04/07/1978',
    );
  });

  it('rejects a value that contradicts chosenOrder', () => {
    const texts = ['25/03/1990', '03/25/1990', '04/07/1978'];

    expect(readDateColumn(texts, { ...OPTIONS, chosenOrder: 'day-first' }).results).toEqual([
      { status: 'valid', date: '1990-03-25' },
      { status: 'invalid' },
      { status: 'valid', date: '1978-07-04' },
    ]);
  });

  it('ignores chosenOrder when the values settle the order', () => {
    const { results } = readDateColumn(['04/07/1978', '25/03/1990'], {
      ...OPTIONS,
      chosenOrder: 'month-first',
    });

    expect(results[0]).toEqual({ status: 'valid', date: '1978-07-04' });
  });

  it('returns the written date or reports ambiguity, for any column in one order', () => {
    const datesArbitrary = fc.array(
      fc.date({ min: new Date('1930-01-01'), max: new Date('2026-12-31'), noInvalidDate: true }),
      { maxLength: 4 },
    );
    const formats = ['en-US', 'pt-BR'].map(
      (locale) => new Intl.DateTimeFormat(locale, { dateStyle: 'short', timeZone: 'UTC' }),
    );

    fc.assert(
      fc.property(datesArbitrary, fc.constantFrom(...formats), (dates, format) => {
        const texts = dates.map((date) => format.format(date));
        const { results } = readDateColumn(texts, OPTIONS);
        for (const [index, date] of dates.entries()) {
          const allowedResults = [
            { status: 'valid', date: date.toISOString().slice(0, 10) },
            { status: 'ambiguous' },
          ];
          expect(allowedResults).toContainEqual(results[index]);
        }
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});
