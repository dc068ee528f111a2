import { test } from '../fixtures';
import { captureState } from './captureState';

const SEARCH_LABEL = 'Search names, notes, documents';
const LONGEST_NAME =
  'Maria da Conceição Wolfeschlegelsteinhausenbergerdorff de Albuquerque Cavalcanti e Vasconcelos Bittencourt Montenegro Sá';

test('patient list, search and detail', async ({ preview }) => {
  await preview.openApp();
  await captureState(preview, 'patients');
  await preview.fillField(SEARCH_LABEL, 'xylophone');
  await preview.getText('No matches').waitFor();
  await captureState(preview, 'search-empty');
  await preview.fillField(SEARCH_LABEL, 'insomnia');
  await preview.getText(/^[1-9] patients$/).waitFor();
  await captureState(preview, 'search');
  await preview.openPatient('Helena Duarte');
  await captureState(preview, 'patient-timeline');
  await preview.getControl('radio', 'Details').click();
  await captureState(preview, 'patient-details');
  await preview.pressButton('Edit');
  await captureState(preview, 'patient-form');
  await preview.pressButton('Delete patient');
  await captureState(preview, 'patient-delete');
  await preview.pressButton('Delete permanently');
  await captureState(preview, 'patient-delete-typed');
});

test('first patient, with the longest name', async ({ preview }) => {
  await preview.openApp('empty');
  await captureState(preview, 'patients-empty');
  await preview.pressButton('Add patient');
  await preview.pressButton('Save');
  await captureState(preview, 'patient-form-error');
  await preview.fillField('Full name', LONGEST_NAME);
  await preview.pressButton('Cancel');
  await captureState(preview, 'leave-form');
  await preview.pressButton('Keep editing');
  await preview.pressButton('Save');
  await captureState(preview, 'patients-long-name');
  await preview.openPatient('Maria');
  await captureState(preview, 'patient-empty');
});

test('patient loading and error', async ({ preview }) => {
  await preview.openApp();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.openPatient('Helena Duarte');
  await captureState(preview, 'patient-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'patient-error');
  await preview.pressButton('Back');
  await preview.getControl('switch', 'Show archived').click();
  await captureState(preview, 'patients-error');
});

test('restored draft and failed reload', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton('Edit');
  await preview.fillField('Preferred name', 'Leninha');
  await preview.pressButton('Cancel');
  await preview.pressButton('Keep as draft');
  await preview.pressButton('Edit');
  await preview.getText('Your unsaved changes were restored.').waitFor();
  await captureState(preview, 'patient-form-restored');
  await preview.pressButton('Cancel');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.pressButton('Keep as draft');
  await captureState(preview, 'patient-reload-error');
  await preview.pressButton('Back');
  await captureState(preview, 'patients-reload-error');
});
