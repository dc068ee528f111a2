import { WordList } from '../text/WordList';

/** Terms, programs and holidays whose words, taken singly, look like names or organizations. */
export const ALLOWED_PHRASES = new WordList(`
  al_anon alcoholicos_anonimos alcoolicos_anonimos ano_novo ano_nuevo black_friday bolsa_familia boston_naming
  boxing_day circle_of_security conselho_tutelar dia_das_maes dia_de_muertos dia_dos_namorados dia_dos_pais
  five_facet four_horsemen good_friday grooved_pegboard internal_family_systems johari_window labor_day
  lunar_new_year memorial_day mini_mental narcoticos_anonimos new_year prader_willi red_bull reyes_magos
  rosh_hashanah santa_claus seguridad_social semana_santa smart_recovery social_security st_john_s_wort tai_chi
  torre_de_hanoi torre_de_londres tower_of_hanoi tower_of_london trail_making universal_credit valentine_s_day
  weight_watchers wim_hof wise_mind yom_kippur`);
