import { WordList } from '../text/WordList';

/** Words that come before the name of an organization. */
export const ORGANIZATION_PREFIXES = new WordList(`
  university universidade universidad faculdade facultad colegio escola escuela instituto institut ies ceip
  emef emei creche guarderia liceo academia hospital clinica ubs upa caps centro empresa firma loja tienda
  mercado supermercado padaria panaderia restaurante hotel bar farmacia banco construtora constructora
  transportadora transportes talleres taller fabrica metalurgica grupo agencia escritorio bufete gestoria
  fundacao fundacion associacao asociacion cooperativa igreja iglesia paroquia parroquia residencia lar
  prefeitura ayuntamiento laboratorio distribuidora editora editorial oficina posto club clube mineradora
  usina frigorifico imobiliaria inmobiliaria seguradora seguros industria industrias auto drogaria loterica
  lanchonete cafeteria peluqueria ferreteria maquila maquiladora planta almacenes confecciones viacao prepa
  preparatoria secundaria cursinho minera aseguradora concessionaria concesionario sanatorio`);

/** Words that end the name of an organization. */
export const ORGANIZATION_SUFFIXES = new WordList(`
  school high middle elementary primary secondary academy college university uni prep grammar nursery
  preschool daycare institute state tech hospital infirmary clinic surgery practice medical health
  healthcare dental pharmacy hospice memorial general center centre house lodge church chapel temple mosque
  synagogue inc llc llp ltd plc corp corporation company co group holdings partners associates solicitors
  bank insurance financial capital logistics freight transport airlines motors auto construction engineering
  electric plumbing roofing industries manufacturing steel tool foods farms bakery brewery cafe diner grill
  restaurant hotel inn market stores supply systems solutions software technologies labs media consulting
  services realty council county trust foundation agency warehouse factory plant mill studio studios salon
  fitness club library ltda sl transit civil energy bus rail service care homes advogados associados
  engenharia alimentos seguros transportes abogados asociados consultores hermanos housing`);

export const EMPLOYER_CUES = new WordList(`
  work_at works_at worked_at working_at work_for works_for worked_for working_for job_at job_with shift_at
  shifts_at employed_at employed_by hired_by hired_at fired_from redundant_from laid_off_from laid_off_by
  resigned_from retired_from signed_off_from leave_from interview_at interview_with internship_at
  placement_at position_at role_at promoted_at started_at starts_at starting_at manager_at boss_at
  supervisor_at nurse_at teacher_at teaches_at engineer_at driver_at cashier_at volunteers_at
  volunteering_at student_at studies_at studying_at enrolled_at freshman_at sophomore_at junior_at senior_at
  grade_at year_at expelled_from suspended_from graduated_from employer employer_is offer_from trabalha_na
  trabalha_no trabalhava_na trabalhava_no trabalhou_na trabalhou_no trabalhando_na trabalhando_no
  trabalho_na trabalho_no trabalhar_na trabalhar_no emprego_na emprego_no estagio_na estagio_no vaga_na
  vaga_no estuda_na estuda_no demitido_da demitida_da demitido_do demitida_do demissao_da demissao_do
  afastado_da afastada_da afastado_do afastada_do entrevista_na entrevista_no gerente_na gerente_no chefe_na
  chefe_no trabaja_para despido_de despedido_de despedida_de despidieron_de trabaja_en trabajaba_en
  trabajo_en trabajando_en trabajar_en practicas_en estudia_en empleo_en contrato_en entrevista_en
  drives_for practica_en trabaja_en_la trabaja_en_el sacaron_de corrieron_de echaron_de botaron_de baja_en
  servico_na servico_no turno_na turno_no turno_en plantao_no plantao_na renuncio_a dropped_out_of labura_en
  faltou_na faculdade_na embora_da embora_do estudia_en_la estudia_en_el`);

/** With a preposition, these introduce an employer: "driver for", "caixa do". */
export const OCCUPATIONS = new WordList(`
  accountant analyst assistant barista cashier chef clerk cook designer developer driver engineer guard intern
  mechanic nurse paralegal pilot receptionist server technician waiter waitress analista atendente auxiliar
  caixa contador contadora enfermeira enfermeiro engenheira engenheiro estagiaria estagiario funcionaria
  funcionario motorista operador operadora porteiro professor professora recepcionista servidor servidora
  vendedor vendedora vigilante cajera cajero camarera camarero chofer conductor dependienta empleada empleado
  enfermera enfermero ingeniera ingeniero maestra maestro operaria operario profesor profesora repartidor`);

/** Words that describe a workplace or a school without naming it. */
export const GENERIC_WORDS = new WordList(`
  home work night nights weekends present moment times time first least risk new old local private public
  community online virtual special mental physical sexual support family crisis day boarding summer law grad
  graduate nursing art trade sunday peer self full part regular different current previous former good bad
  big small large urgent emergency inpatient outpatient psychiatric veterans social children adult casa
  noite noche novo nova nuevo nueva publico publica particular privado privada municipal estadual federal
  infantil saude salud terapeutico psiquiatrico apoio apoyo student occupational behavioral behavioural
  residential intensive palliative customer reading bath ease peace rest`);

export const SAINTS = new WordList('st saint san santa santo sao');

export const ENGLISH_SAINTS = new WordList('st saint');

export const LARGE_EMPLOYERS = new WordList(`
  amazon walmart costco starbucks mcdonalds mcdonald kroger walgreens cvs fedex usps boeing microsoft
  deloitte kpmg pwc accenture tesco sainsburys sainsbury asda aldi lidl morrisons waitrose primark ikea
  barclays hsbc natwest woolworths coles petrobras itau bradesco santander nubank ambev embraer correios
  carrefour renner usp unicamp ufrj ufmg puc senai mercadona inditex telefonica movistar bbva caixabank
  iberdrola repsol renfe pemex oxxo cemex unam harvard ucla nyu uba ufba ufpe ufrgs unesp unb tec
  banco_do_brasil caixa_economica casas_bahia magazine_luiza pao_de_acucar corte_ingles el_corte_ingles
  home_depot whole_foods wells_fargo bank_of_america best_buy burger_king taco_bell dollar_general
  royal_mail british_airways british_gas john_lewis marks_and_spencer`);
