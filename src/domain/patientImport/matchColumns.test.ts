import { assignColumn, findColumnField } from './columnMapping';
import { matchColumns } from './matchColumns';

/** Returns the field of each column. Without `cells`, every column has a value that fits a name or a phone. */
function matchFields(headers: string[], cells = headers.map(() => 'Ana 555')) {
  const mapping = matchColumns({ headers, rows: [{ rowNumber: 2, cells }] });
  return headers.map((_, columnIndex) => findColumnField(mapping, columnIndex));
}

describe('matchColumns', () => {
  it.each([
    ["Patient's Full Name", 'fullName'],
    ['NOME DO PACIENTE', 'fullName'],
    ['Apellidos y nombre', 'fullName'],
    ['Last, First', 'fullName'],
    ["Child's name", 'fullName'],
    ['Nome da criança', 'fullName'],
    ['M.I.', 'middleName'],
    ['Self-pay rate', 'fee'],
    ['client_first_name', 'firstName'],
    ['Apellido materno', 'lastName'],
    ['Nome social', 'preferredName'],
    ['D.O.B.', 'birthDate'],
    ['DateOfBirth', 'birthDate'],
    ['Dt. Nasc. (dd/mm/aaaa)', 'birthDate'],
    ['Phone #', 'phone'],
    ['Celular/WhatsApp', 'phone'],
    ['Teléfono de contacto', 'phone'],
    ['Contact number', 'phone'],
    ['Correo electrónico', 'email'],
    ['E-mail 2 Address', 'email'],
    ['Contato de emergência', 'emergencyContact'],
    ['Valor da sessão (R$)', 'fee'],
    ['Client since', 'startDate'],
    ['1ª consulta', 'startDate'],
    ['1.ª consulta', 'startDate'],
    ['NOK phone', 'emergencyContact'],
    ['Apelidos', 'lastName'],
    ['Observaciones', 'notes'],
  ])('matches %s as %s', (header, expectedField) => {
    expect(matchFields([header])).toEqual([expectedField]);
  });

  it.each([
    "Mother's phone",
    'Phone (guardian)',
    'Parent First Name',
    'Nome do responsável',
    'Correo del tutor',
    "Assistant's Phone",
    'Business Fax',
    'E-mail Display Name',
    'Therapist name',
    'Client ID',
    'Client #',
    'Anniversary',
    'Local de nascimento',
    'Last session',
    'Valor total',
    'Estado civil',
  ])('does not match %s', (header) => {
    expect(matchFields([header])).toEqual([null]);
  });

  it('matches Name as the first name next to a last name column', () => {
    expect(matchFields(['Nome', 'Sobrenome'])).toEqual(['firstName', 'lastName']);
  });

  it.each([
    ['Nome próprio', 'Maria João'],
    ['Nome', 'Inês'],
  ])('matches Apelido as the last name next to the given names of %s', (header, name) => {
    expect(matchFields([header, 'Apelido'], [name, 'Costa'])).toEqual(['firstName', 'lastName']);
  });

  it('matches Apelido as the preferred name next to full names', () => {
    expect(matchFields(['Nome', 'Apelido'], ['José Nunes', 'Zeca'])).toEqual(['fullName', 'preferredName']);
  });

  it('matches Apelido as the preferred name next to a last name column', () => {
    expect(matchFields(['Nome', 'Sobrenome', 'Apelido'], ['José', 'Nunes', 'Zeca'])).toEqual([
      'firstName',
      'lastName',
      'preferredName',
    ]);
  });

  it.each(['Contact name', 'Persona de contacto'])('leaves out the contact phone next to %s', (header) => {
    expect(matchFields(['Client', header, 'Contact phone'])).toEqual(['fullName', null, null]);
  });

  it('leaves out the contact phone when a bare Contact column holds names', () => {
    const headers = ['Paciente', 'Contato', 'Telefone do contato'];

    expect(matchFields(headers, ['Ana', 'Marta', '95555-0101'])).toEqual(['fullName', null, null]);
  });

  it('matches the contact columns when the contact is the only person', () => {
    expect(matchFields(['Contact name', 'Contact phone'])).toEqual(['fullName', 'phone']);
  });

  it('matches a bare Contact column of addresses as the e-mail', () => {
    expect(matchFields(['Name', 'Contact'], ['Ana', 'ana@example.com'])).toEqual(['fullName', 'email']);
  });

  it('leaves out a second phone that follows a relative', () => {
    expect(matchFields(['Name', 'Phone', 'Guardian', 'Mobile'])).toEqual(['fullName', 'phone', null, null]);
  });

  it('leaves out the second of two equal headers', () => {
    expect(matchFields(['Name', 'Phone', 'Name', 'Phone'])).toEqual(['fullName', 'phone', null, null]);
  });

  it('matches only the best of several notes columns', () => {
    expect(matchFields(['Remarks', 'Notes'])).toEqual([null, 'notes']);
  });

  it('does not take a state of Brazil for a status', () => {
    expect(matchFields(['Nome', 'Estado'], ['Ana', 'SP'])).toEqual(['fullName', null]);
  });

  it('does not take a client code for a name', () => {
    expect(matchFields(['Client', 'First name'], ['C-104', 'Ana'])).toEqual([null, 'firstName']);
  });
});

describe('assignColumn', () => {
  it('takes a single-column field away from its previous column', () => {
    expect(assignColumn([{ columnIndex: 0, field: 'fullName' }], 1, 'fullName')).toEqual([
      { columnIndex: 1, field: 'fullName' },
    ]);
  });

  it('prefers the newly assigned column of a multi-column field', () => {
    expect(assignColumn([{ columnIndex: 0, field: 'phone' }], 1, 'phone')).toEqual([
      { columnIndex: 1, field: 'phone' },
      { columnIndex: 0, field: 'phone' },
    ]);
  });

  it('removes the column for a null field', () => {
    expect(assignColumn([{ columnIndex: 0, field: 'phone' }], 0, null)).toEqual([]);
  });
});
