import type { ImportField } from './columnMapping';

// English, Portuguese and Spanish, in lower case and without accents.

export interface FieldVocabulary {
  /** Separated by commas, best first. A header contains every word of one phrase, in any order. */
  phrases: string;
  /** Separated by spaces. Any further word rules a header out, so "Mother's phone" is not a phone column. */
  modifiers?: string;
}

/** Words that any header may contain. */
export const FILLER_WORDS = `a de do da del el la o of the s and e y or ou por per com con
  patient client paciente cliente utente optional opcional required obrigatorio obligatorio`;

/** Words that mark a column as another person's. */
export const RELATIVE_WORDS = `parent guardian mother father spouse partner caregiver relative kin nok emergency
  responsavel encarregado mae pai conjuge familiar emergencia responsable madre padre tutor conyuge acudiente apoderado`;

export const CONTACT_WORDS = 'contact contato contacto';

const DATE_MODIFIERS = 'date data fecha dt f d on at dd mm yy yyyy aa aaaa ddmmyyyy';

export const FIELD_VOCABULARIES: Record<ImportField, FieldVocabulary> = {
  fullName: {
    phrases: `full name, fullname, nome completo, nombre completo, first last name, first last, name surname, nome sobrenome,
      nombre apellido, nombre apellidos, nombres apellidos, name, nome, nombre, names, nomes, display name,
      patientname, clientname, patient, client, paciente, cliente, utente, patients, clients, pacientes, clientes,
      person, pessoa, persona, child name, nome crianca, nombre nino, nombre menor`,
    modifiers: 'legal civil person pessoa persona',
  },
  firstName: {
    phrases: `first name, firstname, given name, first names, given names, forename, fname, first, primeiro nome,
      nome proprio, nomes proprios, prenome, primer nombre, nombre pila, nombres`,
    modifiers: 'legal',
  },
  middleName: {
    phrases: `middle name, middlename, middle, middle initial, mi, additional name, nome meio, segundo nome,
      segundo nombre`,
    modifiers: 'legal',
  },
  lastName: {
    phrases: `last name, lastname, family name, surname, lname, last, sobrenome, sobrenomes, ultimo nome,
      nome familia, apelidos, ultimo apelido, apellido, apellidos`,
    modifiers: 'legal primer segundo paterno materno 1er 2do 1o 2o',
  },
  preferredName: {
    phrases: `preferred name, preferredname, chosen name, nickname, nick name, goes by, known as, nome social,
      nome preferido, nome preferencia, apelido, alcunha, nombre preferido, nombre social, apodo, sobrenombre, alias`,
    modifiers: 'first',
  },
  birthDate: {
    phrases: `birth, birthdate, dateofbirth, dob, born, birthday, bday, nascimento, nasc, dn, nacimiento, nac,
      cumpleanos, aniversario`,
    modifiers: DATE_MODIFIERS,
  },
  phone: {
    phrases: `mobile, cell, cellphone, iphone, celular, cel, movil, telemovel, whatsapp, whats, primary phone, phone,
      phonenumber, telephone, tel, telefone, telefones, fone, telefono, telefonos, tlf, tfno`,
    modifiers: `phone telephone tel telefone fone telefono whatsapp celular number no num numero n value ddd main
      primary preferred personal home work business other principal pessoal particular residencial comercial casa
      trabalho trabajo fixo fijo movel`,
  },
  email: {
    phrases: 'email, mail, emailaddress, correo, correio',
    modifiers: `address endereco direccion electronico eletronico value main primary preferred personal home work
      other principal pessoal`,
  },
  emergencyContact: {
    phrases: 'emergency, emergencia, emergencias, next kin, nok',
    modifiers: `contact contato contacto name first last nome nombre phone mobile number tel telefone telefono celular
      relationship parentesco in case em en caso`,
  },
  fee: {
    phrases: `session fee, valor sessao, valor consulta, fee, fees, rate, price, honorario, honorarios, tarifa, preco,
      precio, valor, cost, custo, costo, coste, importe, arancel, cuota`,
    modifiers: `session sessao sesion consulta standard default hourly hour hr hora amount self pay private combinado
      r us usd brl eur gbp cad aud mxn ars clp cop reais euros pesos`,
  },
  startDate: {
    phrases: `start, started, startdate, inicio, since, desde, first session, first appointment, first visit, first seen,
      first contact, primeira sessao, primeira consulta, 1a sessao, 1a consulta, primeiro atendimento, primera sesion,
      primera consulta, primera cita, primera visita, 1a sesion, 1a cita, 1a visita, intake, admission date, data entrada, data admissao, fecha ingreso, added, joined, created,
      registration date, data cadastro, cadastrado em, data registro, fecha registro, fecha alta`,
    modifiers: `${DATE_MODIFIERS} member therapy treatment terapia tratamento atendimento tratamiento`,
  },
  status: {
    phrases: 'status, situacao, estatus, estado, situacion, active, ativo, activo',
    modifiers: 'is current atual actual',
  },
  isArchived: {
    phrases: 'archived, inactive, discharged, arquivado, inativo, archivado, inactivo',
    modifiers: 'is',
  },
  notes: {
    phrases: `notes, note, comments, comment, remarks, observations, observacoes, observacao, obs, anotacoes, notas,
      nota, comentarios, comentario, observaciones, observacion`,
    modifiers: 'general gerais generales additional admin administrative',
  },
};
