import { formatEventTitle } from './calendarEvent';

it.each([
  ['Helena Duarte', 'Lena', 'name', 'Session – Lena'],
  ['Helena Duarte', null, 'name', 'Session – HD'],
  ['Helena Duarte', 'Lena', 'initials', 'Session – HD'],
  ['?', null, 'initials', 'Session'],
] as const)('titles %s (%s) in style %s as "%s"', (fullName, preferredName, titleStyle, expectedTitle) => {
  expect(formatEventTitle({ fullName, preferredName }, titleStyle)).toBe(expectedTitle);
});
