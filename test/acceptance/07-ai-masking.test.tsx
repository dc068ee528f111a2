import { screen } from '@testing-library/react-native';
import { openAiSheet, renderAppWithAi, toggleReviewCheckbox } from '../aiActions';

it('shows the patient’s full name as [patient]', async () => {
  await renderAppWithAi({ notes: 'Helena Duarte slept badly all week.' });

  await openAiSheet();

  expect(screen.getByText('[patient] slept badly all week.')).toBeOnTheScreen();
});

it('keeps Send disabled until the checkbox is checked', async () => {
  await renderAppWithAi();
  await openAiSheet();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await toggleReviewCheckbox();

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
