import { act, screen } from '@testing-library/react-native';
import { fillField, openTimelineEntry, pressButton } from '../actions';
import { openAiSheet, pressStructureWithAi, renderAppWithAi, toggleReviewCheckbox } from '../aiActions';

it('disables Send with an offline message', async () => {
  const { services } = await renderAppWithAi();
  services.network.setOnline(false);

  await openAiSheet();
  await toggleReviewCheckbox();

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('leaves the draft notes unchanged', async () => {
  const { services, database } = await renderAppWithAi();
  services.network.setOnline(false);
  await openTimelineEntry();
  await fillField('Notes', 'Helena Duarte slept badly all week.');

  await pressStructureWithAi();
  await pressButton('Cancel');

  const drafts = await database.selectFrom('drafts').select('content').execute();
  expect(drafts).toEqual([{ content: '{"notes":"Helena Duarte slept badly all week."}' }]);
});

it('enables Send when the connection returns', async () => {
  const { services } = await renderAppWithAi();
  services.network.setOnline(false);
  await openAiSheet();
  await toggleReviewCheckbox();

  await act(async () => services.network.setOnline(true));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
