import { describeInTimeZone } from '../../test/describeInTimeZone';
import { calculateAge, toTimeRange } from './calendarDate';

it.each([
  ['2027-05-13', 34],
  ['2027-05-14', 35],
])('gives someone born on 1992-05-14 the right age on %s', (today, expectedAge) => {
  expect(calculateAge('1992-05-14', today)).toBe(expectedAge);
});

describeInTimeZone('America/New_York', () => {
  it('spans the 23 hours of a day that starts daylight-saving time', () => {
    expect(toTimeRange({ startDate: '2027-03-14', endDate: '2027-03-14' })).toEqual({
      startsAt: Date.parse('2027-03-14T05:00Z'),
      endsAt: Date.parse('2027-03-15T04:00Z'),
    });
  });
});
