import { test } from '../fixtures';
import { chooseCsvFile, openPatientImport } from '../patientImportActions';
import { captureState } from './captureState';

const MIXED_LIST = `Name,Birth date,Mobile,E-mail,Fee,Status,Guardian phone
"Oliveira, Clara",25/03/1990,(555) 010-0201,clara@example.com,140,Active,
Tomás Herrera,04/07/2013,(555) 010-0202,,120.50,Active,(555) 010-0290
Priya Raman,--05-09,,priya@example.org,,Inactive,
Maria Eduarda de Albuquerque Cavalcanti Figueiredo e Vasconcelos,19/11/1978,(555) 010-0203,maria.eduarda.albuquerque@example.com,140,Active,
Helena Duarte,14/05/1992,,,,Active,
Clara Oliveira,,,,,Active,
Owen Brandt,31/02/1985,,owen.example.com,,Active,
,02/02/1970,(555) 010-0204,,,Active,`;

test('patient import: file and columns', async ({ preview }) => {
  await preview.openApp();
  await openPatientImport(preview);
  await captureState(preview, 'import-start');
  await chooseCsvFile(preview, 'patients.xlsx', 'PK\x03\x04');
  await preview.getText('Save it as CSV first').waitFor();
  await captureState(preview, 'import-refused');
  await chooseCsvFile(preview, 'no-header.csv', 'Clara Oliveira,1990-03-25\nTomás Herrera,2013-07-04');
  await preview.getText('Match the columns').waitFor();
  await captureState(preview, 'import-no-header');
  await chooseCsvFile(preview, 'My patients 2026.csv', MIXED_LIST);
  await preview.getText('8 rows').waitFor();
  await captureState(preview, 'import-columns');
  await preview.pressButton(/^Guardian phone/);
  await captureState(preview, 'import-column-choice');
});

test('patient import: preview', async ({ preview }) => {
  await preview.openApp();
  await openPatientImport(preview);
  await preview.setPanelCheckbox('Reads wait', true);
  await chooseCsvFile(preview, 'My patients 2026.csv', MIXED_LIST);
  await preview.pressButton('Continue');
  await captureState(preview, 'import-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'import-error');
  await preview.setPanelCheckbox('Reads fail', false);
  await preview.pressButton('Try again');
  await captureState(preview, 'import-new');
  await preview.getControl('radio', '2 duplicate').click();
  await captureState(preview, 'import-duplicates');
  await preview.getControl('radio', '2 invalid').click();
  await captureState(preview, 'import-invalid');
  await preview.setPanelCheckbox('Disk is full', true);
  await preview.pressButton('Import 4 patients');
  await captureState(preview, 'import-disk-full');
});

test('patient import: ambiguous dates', async ({ preview }) => {
  await preview.openApp();
  await openPatientImport(preview);
  await chooseCsvFile(
    preview,
    'pacientes.csv',
    'Nome;Nascimento\nInês Araújo;04/07/1978\nRui Lopes;01/02/1990',
  );
  await preview.pressButton('Continue');
  await captureState(preview, 'import-date-question');
  await preview.getControl('radio', /Day first/).click();
  await captureState(preview, 'import-date-answered');
});
