import { readFileSync } from 'node:fs';
import path from 'node:path';
import expectedPatientsByFile from '../../../test/fixtures/csv/expected.json';
import type { DateOrder } from './dateCell';
import { parsePatientList } from './parsePatientList';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/csv');
const TODAY = '2027-03-15';

function parseList(content: string | Buffer, dateOrder: DateOrder | null = null) {
  return parsePatientList(Buffer.from(content), { today: TODAY, dateOrder });
}

describe('parsePatientList layouts', () => {
  it.each(Object.entries(expectedPatientsByFile))('parses %s', (fileName, expectedPatients) => {
    const result = parseList(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));

    expect(result).toMatchObject({ patients: expectedPatients, validationErrors: [] });
  });

  it('parses Outlook contacts', () => {
    const { patients } = parseList(
      "Title,First Name,Last Name,Assistant's Phone,Home Phone,Mobile Phone,Anniversary,Birthday,Spouse,E-mail Address\n" +
        'Ms.,Ana,Lima,555-0100,555-0101,555-0102,6/20/2015,3/25/1990,Rui,ana@example.com\n' +
        ',Ben,Cole,555-0100,555-0103,,0/0/00,0/0/00,,',
    );

    expect(patients).toMatchObject([
      { fullName: 'Ana Lima', phone: '555-0102', birthDate: '1990-03-25', email: 'ana@example.com' },
      { fullName: 'Ben Cole', phone: '555-0103', birthDate: null, email: null },
    ]);
  });

  it('parses a Spanish spreadsheet with two surnames', () => {
    const { patients } = parseList(
      'Primer apellido;Segundo apellido;Nombre;F. nacimiento;Tarifa;Estado;Teléfono del tutor\n' +
        'García;García;María José;3 de enero de 2012;60,00 €;BAJA;612 345 678',
    );

    expect(patients).toMatchObject([
      {
        fullName: 'María José García García',
        birthDate: '2012-01-03',
        feeCents: 6_000,
        status: 'archived',
        phone: null,
      },
    ]);
  });

  it('leaves out the columns under a guardian’s group header', () => {
    const { patients } = parseList(
      'Guardian,,Patient,\nName,Phone,Name,DOB\nSue Cole,555-0101,Tim Cole,2015-03-25',
    );

    expect(patients).toMatchObject([{ fullName: 'Tim Cole', phone: null, birthDate: '2015-03-25' }]);
  });

  it('does not take a line about the responsible clinician for a group header', () => {
    expect(parseList('Responsável;Dra. Marsh\nNome;Valor\nAna;140').patients).toMatchObject([
      { fullName: 'Ana' },
    ]);
  });

  it.each([
    ['a totals row', 'Total,280'],
    ['a patient count', 'Total de pacientes: 1,'],
    ['a repeated header', 'Name,Fee'],
    ['a ruled line', '-----,-----'],
  ])('leaves out %s without an error', (_, line) => {
    expect(parseList(`Name,Fee\nAna,140\n${line}`)).toMatchObject({
      patients: [{ fullName: 'Ana' }],
      validationErrors: [],
    });
  });

  it.each(['Exported on 2027-01-10', 'Source: front desk', '* pays in cash', 'INATIVOS', 'Soma,140'])(
    'does not import %s as a patient',
    (line) => {
      expect(parseList(`Name,Fee\nAna,140\n${line}`)).toMatchObject({
        patients: [{ fullName: 'Ana' }],
        validationErrors: [{ row: 3, message: 'This looks like a heading or a footnote, not a patient.' }],
      });
    },
  );
});

describe('parsePatientList values', () => {
  it.each([
    ['"Duarte, Helena"', 'Helena Duarte'],
    ['"Martin King, Jr."', 'Martin King, Jr.'],
    ['"King, Martin, Jr."', 'Martin King, Jr.'],
    ['"Neto, João"', 'João Neto'],
    ['Nan', 'Nan'],
    ['Soma Das', 'Soma Das'],
    ['李明', '李明'],
  ])('reads the name %s as %s', (cell, expectedName) => {
    expect(parseList(`Name,Fee\n${cell},`).patients).toMatchObject([{ fullName: expectedName }]);
  });

  it.each(['Ana', 'Ana Lima', '"Lima, Ana"'])('reads the patient %s with the surname Lima', (cell) => {
    expect(parseList(`Patient,Surname\n${cell},Lima`).patients).toMatchObject([{ fullName: 'Ana Lima' }]);
  });

  it('does not repeat a last name that the Name column already has', () => {
    expect(parseList('Name,Surname\nAna Lima,Lima').patients).toMatchObject([{ fullName: 'Ana Lima' }]);
  });

  it.each([
    ['Phone', "'+55 11 95555-0101", { phone: '+55 11 95555-0101' }],
    ['Phone', '555-010-0101 / 555-010-0102', { phone: '555-010-0101' }],
    ['Phone', '0101 ::: 555-010-0102', { phone: '0101' }],
    ['Phone', '030/1234567', { phone: '030/1234567' }],
    ['E-mail', 'Ana <ana@example.com>; b@example.org', { email: 'ana@example.com' }],
    ['E-mail', 'N/A', { email: null }],
    ['Birth date', 'não informado', { birthDate: null }],
    ['Fee', '$140/session', { feeCents: 14_000 }],
    ['Fee', 'Pro bono', { feeCents: 0 }],
    ['Fee', 'R$ -', { feeCents: null }],
    ['Active', 'No', { status: 'archived' }],
    ['Archived', 'Yes', { status: 'archived' }],
    ['Archived', 'No', { status: 'active' }],
    ['Start date', '20-Apr-27', { startDate: '2027-04-20' }],
    ['Start date', '', { startDate: TODAY }],
    ['Notes', 'Prefers\u00A0mornings\u0007', { notes: 'Prefers mornings' }],
  ])('reads the %s cell %j', (header, cell, expectedFields) => {
    expect(parseList(`Name,${header}\nAna,"${cell}"`).patients).toMatchObject([expectedFields]);
  });

  it.each([
    ['Baja', 'active'],
    ['Baja\nEva,Activo', 'archived'],
    ['Inativo', 'archived'],
  ])('reads the status Alta above %j as %s', (otherRows, expectedStatus) => {
    expect(parseList(`Nombre,Estado\nAna,Alta\nLuis,${otherRows}`).patients[0].status).toBe(expectedStatus);
  });

  it('joins the emergency contact columns', () => {
    const { patients } = parseList('Name,Emergency contact,Emergency phone\nAna,Marta Lima,555-0177');

    expect(patients).toMatchObject([{ emergencyContact: 'Marta Lima, 555-0177', phone: null }]);
  });

  it.each([
    ['Birthday\nAna,--05-09', 'Row 2: Birth date “--05-09” is incomplete, so it is left out.'],
    [
      'Phone\nAna,5.51196E+12',
      'Row 2: The spreadsheet shortened the phone to “5.51196E+12”, so it is left out.',
    ],
    ['Status\nAna,Waitlist\nRui,Active', 'Row 2: The status “Waitlist” is imported as active.'],
    ['Insurer\nAna,Acme', 'Column “Insurer” is not imported.'],
  ])('warns about %j', (text, expectedWarning) => {
    expect(parseList(`Name,${text}`)).toMatchObject({ validationErrors: [], warnings: [expectedWarning] });
  });
});

describe('parsePatientList errors', () => {
  it.each([
    [
      'E-mail',
      'ana.example.com',
      'email',
      'E-mail “ana.example.com”: Enter an address such as name@example.com.',
    ],
    ['Fee', '-140', 'fee', 'Session fee “-140”: Enter an amount such as 140 or 140.50.'],
    ['DOB', '31/02/1990', 'birthDate', 'Birth date “31/02/1990”: This isn’t a valid date.'],
    ['DOB', '2030-01-01', 'birthDate', 'Birth date “2030-01-01”: The birth date can’t be in the future.'],
  ])('rejects the %s cell %s', (header, cell, field, message) => {
    expect(parseList(`Name,${header}\nAna,${cell}`)).toMatchObject({
      patients: [],
      validationErrors: [{ row: 2, field, message }],
    });
  });

  it('rejects a row without a name and keeps the others', () => {
    expect(parseList('Name,Fee\n,140\nAna,140')).toMatchObject({
      patients: [{ fullName: 'Ana' }],
      validationErrors: [{ row: 2, field: 'fullName', message: 'Enter the patient’s name.' }],
    });
  });

  it('rejects a row that an unquoted decimal comma has shifted', () => {
    expect(parseList('Name,Fee\nAna,140,50')).toMatchObject({
      patients: [],
      validationErrors: [{ row: 2, message: expect.stringContaining('more cells than the header') }],
    });
  });

  it('reports a file without a name column', () => {
    expect(parseList('Phone,Fee\n555-0101,140').validationErrors).toMatchObject([
      { row: null, message: expect.stringContaining('No name column') },
    ]);
  });

  it('reports an ambiguous date order and names the option', () => {
    expect(parseList('Name,DOB\nAna,04/07/1978')).toMatchObject({
      patients: [],
      validationErrors: [
        { row: null, message: expect.stringContaining('--date-order day-first') },
        { row: 2, field: 'birthDate' },
      ],
    });
  });

  it('applies dateOrder to an ambiguous column', () => {
    expect(parseList('Name,DOB\nAna,04/07/1978', 'month-first')).toMatchObject({
      patients: [{ birthDate: '1978-04-07' }],
      validationErrors: [],
    });
  });

  it('reports a row that repeats an earlier one', () => {
    expect(parseList('Name\nJosé Álvarez\nJOSE  ALVAREZ').validationErrors).toEqual([
      { row: 3, field: null, message: 'Same person as row 2.' },
    ]);
  });
});
