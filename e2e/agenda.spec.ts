import { expect } from '@playwright/test';
import { openCalendarSettings, turnOnCalendarSync } from './calendarActions';
import { test } from './fixtures';

test.beforeEach(async ({ preview }) => {
  await preview.openApp();
});

test('marks a session as done and reaches its note in three taps', async ({ preview }) => {
  await preview.openTab('Sessions');
  await preview.pressButton('Done: Noah Weiss');
  await preview.pressButton(/Noah Weiss.*Note due/);

  await expect(preview.phone.getByLabel('Notes', { exact: true })).toBeFocused();
});

test('shows the next week after a swipe on the week strip', async ({ preview }) => {
  await preview.openTab('Sessions');

  await preview.getControl('radio', /January 16/).hover();
  await preview.page.mouse.down();
  const target = (await preview.getControl('radio', /January 12/).boundingBox())!;
  await preview.page.mouse.move(target.x, target.y + target.height / 2, { steps: 10 });
  await preview.page.mouse.up();

  await expect(preview.getControl('radio', /January 19/)).toBeChecked();
});

test('keeps a session in the calendar across a restart', async ({ preview }) => {
  await openCalendarSettings(preview);
  await turnOnCalendarSync(preview);

  await preview.page.reload();
  await preview.openTab('Sessions');
  await preview.phone.getByTestId('up-next').click();

  await expect(preview.getControl('switch', 'Add to calendar')).toBeChecked();
});
