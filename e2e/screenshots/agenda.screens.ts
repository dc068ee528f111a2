import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/useDoubleTapGuard';
import { test } from '../fixtures';
import { captureState } from './captureState';

test('agenda', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Sessions');
  await captureState(preview, 'agenda');
  await preview.pressButton('Show last plan');
  await captureState(preview, 'agenda-plan');
  await preview.pressButton('Next week');
  await captureState(preview, 'agenda-next-week');
  await preview.pressButton('Today');
  await preview.pressButton(/still needs? a note/);
  await captureState(preview, 'agenda-needs-note');
});

test('sessions awaiting attendance', async ({ preview }) => {
  await preview.openApp();
  await preview.page.clock.setSystemTime(new Date(2027, 0, 13, 8, 30));
  await preview.pressPanelButton('61 s in the background');
  await preview.openTab('Sessions');
  await captureState(preview, 'agenda-next-day');
  await preview.pressButton(/done or missed\?$/);
  await captureState(preview, 'agenda-attendance');
  await preview.pressButton('Done: Maya Thompson');
  await preview.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await preview.pressButton('Missed: Noah Weiss');
  await captureState(preview, 'agenda-attendance-empty');
});

test('a name of 120 characters', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Maya Thompson');
  await preview.pressButton('Edit');
  await preview.fillField('Full name', 'Maria Aparecida Wolfeschlegelsteinhausen '.repeat(3).slice(0, 120));
  await preview.pressButton('Save');
  await preview.getControl('button', 'New session').waitFor();
  await preview.pressButton('Back');
  await preview.openTab('Sessions');
  await captureState(preview, 'agenda-long-name');
  await preview.pressButton('Next week');
  await captureState(preview, 'agenda-long-name-row');
  await preview.pressButton(/Maria Aparecida/);
  await captureState(preview, 'session-long-name');
});

test('agenda without data', async ({ preview }) => {
  await preview.openApp('empty');
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.openTab('Sessions');
  await captureState(preview, 'agenda-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'agenda-error');
  await preview.setPanelCheckbox('Reads fail', false);
  await preview.pressButton('Try again');
  await captureState(preview, 'agenda-empty');
});
