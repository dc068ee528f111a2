import { screen } from '@testing-library/react-native';
import type { Database } from '../src/database/Database';
import { updateSettings } from '../src/database/settings';
import { saveAiKey } from '../src/features/ai/aiKey';
import { openTimelineEntry, pressButton, pressControl } from './actions';
import { addPatient, addSession } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp } from './renderApp';

export const NOTES = 'Helena Duarte had two panic episodes and argued with her sister Marta.';
export const MASKED_NOTES = '[patient] had two panic episodes and argued with her sister [person 1].';

export async function configureAi({ secureStore }: TestServices, database: Database) {
  await updateSettings(database, {
    aiProvider: 'openaiCompatible',
    aiBaseUrl: 'https://ai.example/v1',
    aiModel: 'test-model',
  });
  await saveAiKey(secureStore, { host: 'ai.example', apiKey: 'stored-key' });
}

/** Launches the app with AI set up and one session with `notes`. `seeded` is that session's id. */
export function renderAppWithAi({ notes = NOTES, services = createTestServices() } = {}) {
  return renderApp({
    services,
    seed: async (database) => {
      await configureAi(services, database);
      return addSession(database, await addPatient(database), { notes });
    },
  });
}

/** From the session editor. */
export async function pressStructureWithAi() {
  await pressButton('Structure with AI');
  await screen.findByText('Only this text leaves your phone');
}

/** From the Patients tab, for the newest session. */
export async function openAiSheet() {
  await openTimelineEntry();
  await pressStructureWithAi();
}

export function toggleReviewCheckbox() {
  return pressControl('checkbox', 'I removed identifiers');
}

export async function sendText() {
  await toggleReviewCheckbox();
  await pressButton('Send');
}

export function waitForResult() {
  return screen.findByText('AI draft. Read it before you accept.');
}

/** From the Patients tab, up to the unaccepted result. */
export async function generateResult() {
  await openAiSheet();
  await sendText();
  await waitForResult();
}

export async function acceptResult() {
  await pressButton('Accept');
  await screen.findByText('Record saved');
}

/** From the session editor. */
export async function beginManualRecord(templateLabel: string) {
  await pressButton('Write a record by hand');
  await pressButton(new RegExp(`^${templateLabel}`));
  await screen.findByText('Written by you. Nothing is sent.');
}

export async function listRecords(database: Database) {
  const rows = await database.selectFrom('clinical_records').selectAll().execute();
  return rows.map((row) => ({ ...row, sections: JSON.parse(row.sections) }));
}

export async function listDraftFormNames(database: Database) {
  const rows = await database.selectFrom('drafts').select('formName').orderBy('formName').execute();
  return rows.map((row) => row.formName);
}
