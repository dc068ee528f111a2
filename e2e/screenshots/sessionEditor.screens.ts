import { test } from '../fixtures';
import { captureState } from './captureState';

test('session editor', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton(/Session 14/);
  await captureState(preview, 'session-editor');
});
