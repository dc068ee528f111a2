import { test } from '../fixtures';
import { captureState } from './captureState';

test('patient list, search and detail', async ({ preview }) => {
  await preview.openApp();
  await captureState(preview, 'patients');
  await preview.fillField('Search names, notes, documents', 'insomnia');
  await preview.getText(/^\d+ patients$/).waitFor();
  await captureState(preview, 'search');
  await preview.openPatient('Helena Duarte');
  await captureState(preview, 'patient-timeline');
  await preview.getControl('radio', 'Details').click();
  await captureState(preview, 'patient-details');
  await preview.pressButton('Edit');
  await captureState(preview, 'patient-form');
  await preview.pressButton('Delete patient');
  await captureState(preview, 'patient-delete');
});
