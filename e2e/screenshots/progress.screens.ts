import { test } from '../fixtures';
import type { Preview } from '../preview';
import { captureState } from './captureState';

async function openProgress(preview: Preview, fullName: string) {
  await preview.openPatient(fullName);
  await preview.getControl('radio', 'Progress').click();
  await preview.getControl('button', 'Add a score').waitFor();
}

test('progress: chart and score form', async ({ preview }) => {
  await preview.openApp();
  await openProgress(preview, 'Helena Duarte');
  await captureState(preview, 'progress');
  await preview.pressButton('Add a score');
  await captureState(preview, 'score-new');
  await preview.fillField('Total', '28');
  await preview.pressButton('Save score');
  await captureState(preview, 'score-invalid');
  await preview.pressButton('Cancel');
  await preview.pressButton('Discard changes');
  await preview.getControl('button', /^PHQ-9, 18/).scrollIntoViewIfNeeded();
  await captureState(preview, 'progress-history');
  await preview.pressButton(/^PHQ-9, 18/);
  await captureState(preview, 'score-edit');
  await preview.pressButton('Delete score');
  await captureState(preview, 'score-delete');
});

test('progress: no score, one score and two scales', async ({ preview }) => {
  await preview.openApp();
  for (const [fullName, stateName] of [
    ['Daniel Park', 'progress-empty'],
    ['José Álvarez', 'progress-one-score'],
    ['Maya Thompson', 'progress-two-scales'],
  ] as const) {
    await openProgress(preview, fullName);
    await captureState(preview, stateName);
    await preview.pressButton('Back');
  }
});

test('progress: loading and error', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.getControl('radio', 'Progress').waitFor();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.getControl('radio', 'Progress').click();
  await captureState(preview, 'progress-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'progress-error');
});
