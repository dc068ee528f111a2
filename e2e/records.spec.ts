import { expect } from '@playwright/test';
import { test } from './fixtures';
import { configureAi, sendText, writeSessionNotes } from './recordActions';

const NOTES = 'Helena argued with her sister Marta. She was calm today.';

test('turns notes into a record with the names restored', async ({ preview }) => {
  await preview.openApp();
  await configureAi(preview);
  await preview.selectPanelOption('AI reply', 'Echo of the notes');
  await writeSessionNotes(preview, NOTES);

  await preview.pressButton('Structure with AI');
  await expect(
    preview.getText('[patient] argued with her sister [person 1]. She was calm today.'),
  ).toBeVisible();
  await sendText(preview);
  await preview.pressButton('Accept');
  await preview.pressButton(/With AI/);

  await expect(preview.getText('The patient argued with her sister Marta.')).toBeVisible();
});

test('clears a flag when the flagged text is corrected', async ({ preview }) => {
  await preview.openApp();
  await configureAi(preview);
  await preview.selectPanelOption('AI reply', 'Invented content');
  await writeSessionNotes(preview, NOTES);
  await preview.pressButton('Structure with AI');
  await sendText(preview);
  await expect(preview.getText('“3” is not in your notes')).toBeVisible();

  await preview.pressButton('Edit Subjective');
  await preview.fillField('Subjective', 'Reports nightmares.');

  await expect(preview.getText('“3” is not in your notes')).toBeHidden();
});
