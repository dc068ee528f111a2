import { screen } from '@testing-library/react-native';
import { fillField } from '../actions';
import { acceptResult, generateResult, listRecords, MASKED_NOTES, renderAppWithAi } from '../aiActions';
import { TEST_NOW } from '../builders';

it('shows four editable sections for the SOAP template', async () => {
  await renderAppWithAi();

  await generateResult();

  expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Reports poor sleep this week');
  expect(screen.getByLabelText('Objective')).toHaveDisplayValue('Calm, organized speech');
  expect(screen.getByLabelText('Assessment')).toHaveDisplayValue('Mild improvement in mood');
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Continue weekly; sleep diary');
});

it('saves the edited sections as a record of the session on Accept', async () => {
  const { database, seeded: sessionId } = await renderAppWithAi();
  await generateResult();

  await fillField('Plan', 'Begin exposure.');
  await acceptResult();

  expect(await listRecords(database)).toEqual([
    {
      id: expect.any(String),
      sessionId,
      template: 'SOAP',
      sections: {
        Subjective: 'Reports poor sleep this week',
        Objective: 'Calm, organized speech',
        Assessment: 'Mild improvement in mood',
        Plan: 'Begin exposure.',
      },
      sourceText: MASKED_NOTES,
      model: 'FakeStructuringService',
      generatedAt: TEST_NOW,
      editedAt: null,
    },
  ]);
});
