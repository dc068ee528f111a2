import { expect } from '@playwright/test';
import { test } from './fixtures';

test('adds a score to the chart', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.getControl('radio', 'Progress').click();

  await preview.pressButton('Add a score');
  await preview.fillField('Total', '4');
  await preview.pressButton('Save score');

  await expect(preview.getText(/^14 lower since/)).toBeVisible();
  await expect(preview.getControl('img', /^PHQ-9 chart with 7 scores/).locator('circle')).toHaveCount(7);
});
