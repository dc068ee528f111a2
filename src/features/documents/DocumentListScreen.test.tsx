import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../test/actions';
import { addDocument, addPatient } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openDocumentsTab() {
  await renderApp({
    seed: async (database) => {
      await addDocument(database, await addPatient(database), { fileName: 'Referral.pdf' });
      await addDocument(database, null, {
        fileName: 'Letter.pdf',
        pageTexts: ['Dear colleague', 'Queixa de insônia.'],
      });
    },
  });
  await openTab('Documents');
}

it('shows each document with its patient, page count, date and text', async () => {
  await openDocumentsTab();

  expect(await screen.findByText('Helena Duarte · 1 page · Mar 5')).toBeOnTheScreen();
  expect(screen.getByText('Referred for assessment.')).toBeOnTheScreen();
  expect(screen.getByText('Not attached')).toBeOnTheScreen();
});

it('finds an unattached document by its text, without case or accents', async () => {
  await openDocumentsTab();

  await fillField('Search documents', 'INSONIA');

  expect(await screen.findByText('Queixa de insônia.')).toBeOnTheScreen();
  expect(screen.queryByText('Referral.pdf')).toBeNull();
});

it('highlights the match in a document that is opened from a search', async () => {
  await openDocumentsTab();
  await fillField('Search documents', 'insonia');

  await pressButton(/Found on page 2/);

  await screen.findByText('Page 2');
  expect(screen.getByText('insônia')).toHaveStyle({ backgroundColor: '#FBEED5' });
});

it('lists every document again when the search is cleared', async () => {
  await openDocumentsTab();
  await fillField('Search documents', 'zebra');
  await screen.findByText('No documents found');

  await pressButton('Clear search');

  await waitFor(() => expect(screen.getAllByText(/\.pdf$/)).toHaveLength(2));
});
