import { test } from '../fixtures';
import { configureAi, fillAiSettings, openAiSettings, sendText, writeSessionNotes } from '../recordActions';
import { captureState } from './captureState';

const NOTES =
  'Lena sleeping better w/ fixed wake time, about 6.5 h. Two panic episodes at work, both shorter. ' +
  'Argued with her sister Marta on Sunday.\n\n' +
  'Calm, organized speech. Kept the diary all week. Plan: interoceptive exposure, keep diary.';

test('AI settings', async ({ preview }) => {
  await preview.openApp();
  await openAiSettings(preview);
  await captureState(preview, 'ai-settings-empty');
  await preview.pressButton('Save');
  await captureState(preview, 'ai-settings-invalid');
  await fillAiSettings(preview);
  await preview.pressButton('Save');
  await preview.pressButton(/^AI structuring/);
  await captureState(preview, 'ai-settings-saved');
  await preview.pressButton('Test connection');
  await captureState(preview, 'ai-settings-tested');
  await preview.pressButton('OK');
  await preview.selectPanelOption('AI failure', 'Wrong model or address');
  await preview.pressButton('Test connection');
  await captureState(preview, 'ai-settings-failed');
});

test('AI sheet without a key or notes', async ({ preview }) => {
  await preview.openApp();
  await writeSessionNotes(preview, '');
  await preview.pressButton('Structure with AI');
  await captureState(preview, 'ai-sheet-empty');
});

test('AI sheet', async ({ preview }) => {
  await preview.openApp();
  await configureAi(preview);
  await writeSessionNotes(preview, NOTES);
  await preview.pressButton('Structure with AI');
  await captureState(preview, 'ai-sheet-review');
  await preview.pressButton('Undo [person 1]');
  await preview.setPanelCheckbox('Offline', true);
  await captureState(preview, 'ai-sheet-offline');
  await preview.setPanelCheckbox('Offline', false);
  await preview.pressButton('Hide Marta');
  await preview.setPanelCheckbox('AI replies wait', true);
  await sendText(preview);
  await captureState(preview, 'ai-sheet-sending');
  await preview.selectPanelOption('AI failure', 'Server error or timeout');
  await preview.setPanelCheckbox('AI replies wait', false);
  await captureState(preview, 'ai-sheet-failed');
});

test('AI sheet with long content', async ({ preview }) => {
  await preview.openApp();
  await configureAi(preview);
  await writeSessionNotes(
    preview,
    'Lena gave me a.very.long.address.for.her.sister@subdomain.example.org. ' +
      'She now works at Northfield Community Learning Trust.',
  );
  await preview.pressButton('Structure with AI');
  await preview.getControl('button', 'Undo [organization 1]').scrollIntoViewIfNeeded();
  await captureState(preview, 'ai-sheet-hidden');
  await preview.pressButton('Edit text');
  await preview.fillField('Text to send', 'Lena slept badly all week.');
  await captureState(preview, 'ai-sheet-editing');
  await sendText(preview);
  await captureState(preview, 'ai-sheet-name-typed');
});

test('AI result', async ({ preview }) => {
  await preview.openApp();
  await configureAi(preview);
  await preview.selectPanelOption('AI reply', 'Invented content');
  await writeSessionNotes(preview, NOTES);
  await preview.pressButton('Structure with AI');
  await sendText(preview);
  await preview.getControl('button', 'Accept').waitFor();
  await captureState(preview, 'record-result');
  await preview.pressButton('My notes');
  await captureState(preview, 'record-notes');
  await preview.pressButton('Close');
  await preview.pressButton('Accept');
  await captureState(preview, 'record-flag-confirmation');
  await preview.pressButton('Accept anyway');
  await preview.pressButton(/With AI/);
  await captureState(preview, 'record-detail');
  await preview.pressButton('Edit');
  await captureState(preview, 'record-edit');
});

test('record by hand', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton(/Session 14/);
  await preview.pressButton('Write a record by hand');
  await captureState(preview, 'record-templates');
  await preview.pressButton(/^BIRP/);
  await captureState(preview, 'record-manual');
  await preview.fillField('Behavior', 'Arrived on time.');
  await preview.pressButton('Back');
  await preview.pressButton('Keep as draft');
  await preview.getControl('button', /^SOAP record/).scrollIntoViewIfNeeded();
  await captureState(preview, 'record-list');
});

test('record loading and error', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton(/Session 14/);
  await preview.getControl('button', /^SOAP record/).waitFor();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.pressButton(/^SOAP record/);
  await captureState(preview, 'record-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'record-error');
});
