import { FakeDisplayService } from '../../dev/FakeDisplayService';
import { parseLocalTime, TEST_NOW } from '../../test/builders';
import { describeInTimeZone } from '../../test/describeInTimeZone';
import {
  formatDayHeading,
  formatUpNextLabel,
  groupByDate,
  listWeekDates,
  suggestSessionStart,
} from './agenda';
import { Formatter } from './formatter';

const formatter = new Formatter(new FakeDisplayService().getLocale());

function buildTime(start: string) {
  return { startsAt: parseLocalTime(start), durationMin: 50 };
}

it.each([
  [0, '2027-03-14'],
  [1, '2027-03-15'],
  [6, '2027-03-13'],
] as const)('starts a week whose firstWeekday is %i on %s', (firstWeekday, expectedDate) => {
  expect(listWeekDates('2027-03-17', firstWeekday)[0]).toBe(expectedDate);
});

describeInTimeZone('America/New_York', () => {
  it('lists seven consecutive days in the week of a daylight-saving change', () => {
    expect(listWeekDates('2027-11-07', 6).map((date) => date.slice(8))).toEqual([
      '06',
      '07',
      '08',
      '09',
      '10',
      '11',
      '12',
    ]);
  });

  it('groups an evening session under its local day', () => {
    expect([...groupByDate([buildTime('2027-03-14T22:00')]).keys()]).toEqual(['2027-03-14']);
  });
});

it.each([
  [[], '2027-03-17T09:00'],
  [['2027-03-17T14:00', '2027-03-17T10:00'], '2027-03-17T15:00'],
  [['2027-03-17T23:00'], '2027-03-17T09:00'],
])('suggests a start for a day with sessions at %j', (starts, expectedStart) => {
  expect(suggestSessionStart('2027-03-17', starts.map(buildTime))).toBe(parseLocalTime(expectedStart));
});

it.each([
  ['2027-03-15', 'Today, March 15'],
  ['2027-03-19', 'Friday, March 19'],
  ['2026-12-18', 'Friday, December 18, 2026'],
])('formats the heading of %s', (date, expectedHeading) => {
  expect(formatDayHeading(date, TEST_NOW, formatter)).toBe(expectedHeading);
});

it.each([
  ['2027-03-15T11:30', 'Now · 20 min left'],
  ['2027-03-15T12:25', 'Up next · in 25 min'],
  ['2027-03-15T17:00', 'Up next · today'],
  ['2027-03-22T09:00', 'Up next · Mar 22'],
])('labels the next session at %s', (start, expectedLabel) => {
  expect(formatUpNextLabel(buildTime(start), TEST_NOW, formatter)).toBe(expectedLabel);
});
