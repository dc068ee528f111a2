import { screen } from '@testing-library/react-native';
import { createTextPdf } from '../../dev/sample/createSamplePdf';
import { fillField, openPatient, pressButton } from '../actions';
import { addPatient } from '../builders';
import { choosePdfs } from '../documentActions';
import { renderApp } from '../renderApp';

it('finds the patient by a word in an imported PDF, whatever its case', async () => {
  const { services } = await renderApp({
    seed: async (database) => {
      await addPatient(database, { fullName: 'Helena Duarte' });
      await addPatient(database, { fullName: 'Noah Weiss' });
    },
  });
  await openPatient('Helena Duarte');
  await choosePdfs(services, { 'Referral.pdf': await createTextPdf(['Referred for anxiety at work.']) });
  await pressButton('Save');
  await screen.findByText('1 document imported');
  await pressButton('Back');

  await fillField('Search names, notes, documents', 'ANXIETY');

  expect(await screen.findByText('Referred for anxiety at work.')).toBeOnTheScreen();
  expect(screen.getByText('Helena Duarte')).toBeOnTheScreen();
  expect(screen.queryByText('Noah Weiss')).toBeNull();
});
