import { WordList } from '../text/WordList';

export const STREET_SUFFIXES = new WordList(`
  street road rd avenue ave boulevard blvd lane ln crescent cres terrace parkway pkwy highway hwy mews`);

/** Street suffixes that are common words in other senses. */
export const AMBIGUOUS_STREET_SUFFIXES = new WordList(`
  st dr drive way close court ct place pl square sq circle gardens grove row walk trail hill park rise view
  loop parade green house mansions towers wharf quay bend pass run path point ridge heights alley plaza cove
  crossing croft gate mount vale meadows fields cottages villas estate ter terr cir trl cl gdns tce pde`);

export const STREET_PREFIXES = new WordList(`
  rua avenida av avda travessa trav alameda praca estrada rodovia largo beco quadra calle carrera cra paseo
  plaza pza camino carretera ctra calzada carrer pasaje pje jiron ronda bulevar condominio urbanizacion
  colonia rue viale vicolo strada piazza ulica`);

/** These count only before a period or a slash, as in "R." and "C/". */
export const SHORT_STREET_PREFIXES = new WordList('r c cl tv');

export const NUMBERED_STREET_PREFIXES = new WordList(
  'calle carrera cra avenida av diagonal transversal rua quadra',
);

/** Words that come before a house, floor or unit number. */
export const NUMBER_LABELS = new WordList(`
  apt apartment flat unit suite ste floor room rm building box ap apto apartamento bloco bl casa andar lote
  conjunto sala piso puerta portal escalera depto dpto departamento interior int numero num n no cep cp zip
  pta esc`);

export const APARTMENT_LABELS = new WordList(`
  ap apto apartamento depto dpto piso bloco apt apartment suite ste`);

export const POSITION_WORDS = new WordList(`
  ne nw se sw north south east west izq izda izquierda dcha derecha esq dto bajo fundos`);

export const RESIDENCE_CUES = new WordList(`
  lives_at living_at address address_is vive_en domicilio_en direccion mora_na mora_no endereco`);

export const POST_BOXES = new WordList('po_box p_o_box caixa_postal apartado_de_correos apartado_postal');
