import { DuplicateIndex } from './DuplicateIndex';

describe('DuplicateIndex', () => {
  it.each([
    ['1990-03-25', '1990-03-25'],
    ['1990-03-25', null],
    [null, '1990-03-25'],
    [null, null],
  ])('finds a namesake born %s for the birthDate %s', (storedBirthDate, birthDate) => {
    const entry = { fullName: 'José Álvarez', birthDate: storedBirthDate };

    expect(new DuplicateIndex([entry]).findDuplicate({ fullName: 'jose  ALVAREZ', birthDate })).toBe(entry);
  });

  it('does not find a namesake with another birthDate', () => {
    const index = new DuplicateIndex([{ fullName: 'Ana Lima', birthDate: '1990-03-25' }]);

    expect(index.findDuplicate({ fullName: 'Ana Lima', birthDate: '1962-08-01' })).toBeUndefined();
  });
});
