import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a weekly series is created, then moved with its following sessions', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Daniel Park');
  await preview.pressButton('New session');
  await preview.pickDate(/^Date/, '2040-03-06');
  await preview.pressButton(/^Repeat/);
  await preview.getControl('radio', 'Weekly').click();
  await preview.fillField('Number of sessions', '3');
  await preview.pressButton('Save');

  await preview.pressButton(/Tuesday.*Scheduled/);
  await expect(preview.getText('Weekly until Mar 20, 2040')).toBeVisible();
  await preview.pickDate(/^Date/, '2040-03-08');
  await preview.pressButton('Save');
  await preview.pressButton('This and following');

  await preview.pressButton(/Thursday.*Scheduled/);
  await expect(preview.getText('Weekly until Mar 22, 2040')).toBeVisible();
});

test('marking all paid clears the patient’s total, and Undo brings it back', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');

  await preview.pressButton('Mark all paid');
  await expect(preview.getText(/ unpaid$/)).toBeHidden();
  await preview.pressButton('Undo');

  await expect(preview.getText('$280 unpaid')).toBeVisible();
});
