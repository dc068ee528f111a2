import { WordList } from '../text/WordList';

export const PHONE_CUES = new WordList(`
  phone tel telephone cell mobile mob fax landline ext extension whatsapp zap telefone fone celular cel telemovel
  ramal telefono tfno tlf movil`);

export const ID_CUES = new WordList(`
  id ssn mrn nhs ni nino passport license licence policy claim case docket member group account acct ref
  reference auth authorization badge plate reg registration medicare medicaid insurance record chart file
  invoice security card cpf rg cnpj cnh crm crp sus nif utente matricula processo protocolo prontuario
  carteirinha cartao beneficio placa passaporte boletim bo dni nie curp rfc rut cedula nss cuil pasaporte
  expediente poliza historia nhc tarjeta folio afiliado ocorrencia denuncia atestado pis ctps booking`);

/** Words that announce a number of either kind. */
export const NUMBER_CUES = new WordList('number numero num nr ending ends final last ultimos');

/** Words that can stand between a cue and its number. */
export const CUE_FILLERS = new WordList(
  'is was no n o s in e es el de do da dela dele number numero num nr new nuevo novo',
);
