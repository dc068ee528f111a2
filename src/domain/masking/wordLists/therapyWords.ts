import { WordList } from '../text/WordList';

/** Ordinary words that are capitalized in the names of methods, instruments, diagnoses and programs. */
export const THERAPY_WORDS = new WordList(`
  acceptance activation addiction adult anger angry anxiety assessment attachment awareness behavior behaviour
  behavioral behavioural belief beliefs breathing chair chapter child cluster commitment compassion compassionate
  contemplation coping crisis critic defense depression detached diary disorder distress effectiveness emotion
  emotional exposure focused goal goals grief healthy homework inner interviewing inventory ladder level mind mode
  model module mood motivational opposite pain panic parent parenting part parts personality phase plan
  preparation prevention processing program programme protector questionnaire record recovery regulation
  relaxation response risk safe safety scale session skill skills sleep stage step steps stress syndrome test
  therapy thinking thought thoughts tolerance training trauma treatment triangle values vulnerable week wise worry
  aceitacao aceptacion adulto ansiedad ansiedade apego ativacao activacion cognitiva cognitivo comportamental
  compromiso compromisso conductual crianca depresion depressao entrevista escala esquema esquemas estres
  estresse exposicao exposicion fase habilidades inventario modo modulo motivacional nino panico pensamentos
  pensamientos personalidad personalidade prevencao prevencion programa questionario cuestionario registro
  regulacao regulacion sindrome terapia teste transtorno trastorno treino valores`);
