import { createReportFileName } from './exportLog';

it.each([
  ['Helena Maria Duarte', 'Session-record-HD-2027-03-15.pdf'],
  ['Érica Ávila', 'Session-record-EA-2027-03-15.pdf'],
  ['林 明', 'Session-record-2027-03-15.pdf'],
  ['../Ana <b>/Lima', 'Session-record-AB-2027-03-15.pdf'],
])('names the file of %s %s', (patientName, expectedFileName) => {
  expect(createReportFileName('record', patientName, '2027-03-15')).toBe(expectedFileName);
});
