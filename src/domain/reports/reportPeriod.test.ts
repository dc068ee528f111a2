import { getPresetRange, setRangeBound } from './reportPeriod';

it.each([
  ['thisMonth', '2027-03-15', '2027-03-01', '2027-03-15'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['last90Days', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['thisYear', '2027-03-15', '2027-01-01', '2027-03-15'],
] as const)('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

it.each([
  ['startDate', '2027-03-05', '2027-03-05', '2027-03-10'],
  ['startDate', '2027-04-01', '2027-04-01', '2027-04-01'],
  ['endDate', '2027-02-01', '2027-02-01', '2027-02-01'],
] as const)('setting %s of March 1 to 10 to %s gives %s to %s', (bound, date, startDate, endDate) => {
  expect(setRangeBound({ startDate: '2027-03-01', endDate: '2027-03-10' }, bound, date)).toEqual({
    startDate,
    endDate,
  });
});
