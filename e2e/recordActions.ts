import type { Preview } from './preview';

/** From any tab. */
export async function openAiSettings(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^AI structuring/);
}

export async function fillAiSettings(preview: Preview) {
  await preview.getControl('radio', 'Google Gemini').click();
  await preview.fillField('AI key', 'preview-key');
}

/** From any tab. Ends on the Patients tab. */
export async function configureAi(preview: Preview) {
  await openAiSettings(preview);
  await fillAiSettings(preview);
  await preview.pressButton('Save');
  await preview.openTab('Patients');
}

/** From the Patients tab. Uses a saved session, because a new one overlaps the sample's at some hours. */
export async function writeSessionNotes(preview: Preview, notes: string) {
  await preview.openPatient('Helena Duarte');
  await preview.pressButton(/Session 14/);
  await preview.fillField('Notes', notes);
}

/** From the AI sheet. */
export async function sendText(preview: Preview) {
  await preview.getControl('checkbox', 'I removed identifiers').click();
  await preview.pressButton('Send');
}
