import { detectLanguage } from './detectLanguage';

it.each([
  ['[patient] says she slept badly.', 'en'],
  ['Ella and Al met in LA with the family.', 'en'],
  ['[patient] disse que não dormiu bem.', 'pt'],
  ['PACIENTE RELATA INSONIA E NAO SAI DE CASA', 'pt'],
  ['Paciente relata piora do quadro, queixa de cansaço.', 'pt'],
  ['[patient] dice que no duerme por la noche.', 'es'],
  ['Paciente acude por insomnio e irritabilidad.', 'es'],
  ['[patient] saiu da [organization 1].', 'pt'],
  ['PHQ-9 14', 'en'],
])('detects the language of "%s" as %s', (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});
