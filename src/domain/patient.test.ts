import {
  createEmptyPatientFields,
  createPatientSchema,
  toPatientFormValues,
  type PatientFormValues,
} from './patient';

const TODAY = '2027-03-15';

function parsePatient(overrides: Partial<PatientFormValues>) {
  const values = toPatientFormValues({ ...createEmptyPatientFields(TODAY), fullName: 'Helena Duarte' }, '.');
  return createPatientSchema(TODAY).safeParse({ ...values, ...overrides });
}

it.each([
  [{ fullName: '   ' }, 'Enter the patient’s name.'],
  [{ fullName: 'a'.repeat(121) }, 'Use 120 characters or fewer.'],
  [{ email: 'helena@example' }, 'Enter an address such as name@example.com.'],
  [{ email: 'helena duarte@example.com' }, 'Enter an address such as name@example.com.'],
  [{ birthDate: '2027-03-16' }, 'The birth date can’t be in the future.'],
  [{ fee: '-5' }, 'Enter an amount such as 140 or 140.50.'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(parsePatient(overrides).error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

it.each([
  [{ fullName: '𠮷'.repeat(120) }, { fullName: '𠮷'.repeat(120) }],
  [{ fullName: '  Helena   Duarte ' }, { fullName: 'Helena Duarte' }],
  [{ birthDate: TODAY }, { birthDate: TODAY }],
  [{ email: ' lena@example.com ' }, { email: 'lena@example.com' }],
  [{ phone: ' ' }, { phone: null }],
  [{ fee: '' }, { feeCents: null }],
  [{ fee: '0' }, { feeCents: 0 }],
  [{ fee: '140,50' }, { feeCents: 14_050 }],
  [{ notes: 'Dictated\uFFFC text' }, { notes: 'Dictated text' }],
])('accepts %j', (overrides, expectedFields) => {
  expect(parsePatient(overrides).data).toMatchObject(expectedFields);
});
