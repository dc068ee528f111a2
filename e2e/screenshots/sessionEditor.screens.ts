import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/useDoubleTapGuard';
import { test } from '../fixtures';
import type { Preview } from '../preview';
import { captureState } from './captureState';

async function openDoneSession(preview: Preview) {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton(/Session 14/);
}

async function openUnpaidList(preview: Preview) {
  await preview.openApp();
  await preview.openTab('Sessions');
  await preview.pressButton(/unpaid sessions$/);
}

test('a done session and its fee', async ({ preview }) => {
  await openDoneSession(preview);
  await captureState(preview, 'session-editor');
  await preview.pressButton('Change amount');
  await preview.fillField('Amount for this session', '1x');
  await preview.pressButton('Save');
  await preview.getText('Move to another patient').scrollIntoViewIfNeeded();
  await captureState(preview, 'session-fee-error');
  await preview.fillField('Amount for this session', '70');
  await preview.pressButton('Change amount');
  await preview.getControl('radio', 'Missed').click();
  await preview.getControl('switch', 'Charge for this session').waitFor();
  await preview.getText('Move to another patient').scrollIntoViewIfNeeded();
  await captureState(preview, 'session-missed');
});

test('the questions of a saved session', async ({ preview }) => {
  await openDoneSession(preview);
  await preview.pressButton('Delete session');
  await captureState(preview, 'session-delete');
  await preview.pressButton('Cancel');
  await preview.pickDate(/^Date/, '2020-01-07');
  await preview.getControl('radio', 'Scheduled').click();
  await preview.pressButton('Save');
  await captureState(preview, 'session-attendance');
  await preview.pressButton('Decide later');
  await captureState(preview, 'session-scope');
});

test('a new series', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Noah Weiss');
  await preview.pressButton('New session');
  await captureState(preview, 'session-today-exists');
  await preview.pressButton('Add another session');
  await preview.pickDate(/^Time/, '10:00');
  await captureState(preview, 'session-new');
  await preview.pressButton(/^Repeat/);
  await preview.getControl('radio', 'Weekly').click();
  await captureState(preview, 'session-repeat');
  await preview.fillField('Number of sessions', '99');
  await captureState(preview, 'session-repeat-error');
  await preview.fillField('Number of sessions', '8');
  await preview.pressButton('Save');
  await captureState(preview, 'session-overlap');
});

test('a new session while another is unsaved', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Daniel Park');
  await preview.pressButton('New session');
  await preview.pickDate(/^Date/, '2020-01-07');
  await preview.pressButton('Back');
  await preview.pressButton('Keep as draft');
  await preview.pressButton('New session');
  await captureState(preview, 'session-unsaved-exists');
  await preview.pressButton('Open the draft');
  await captureState(preview, 'session-restored');
  await preview.pressButton('Add tag');
  await preview.fillField('New tag', 's');
  await captureState(preview, 'session-tags');
});

test('a series near its end', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('José Álvarez');
  await captureState(preview, 'series-ending');
  await preview.pressButton(/Scheduled/);
  await captureState(preview, 'session-series');
});

test('the editor while loading and after a failed read', async ({ preview }) => {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.getText(/^Session 14/).waitFor();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.pressButton(/Session 14/);
  await captureState(preview, 'session-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'session-error');
});

test('the unpaid list', async ({ preview }) => {
  await openUnpaidList(preview);
  await captureState(preview, 'unpaid');
  const markPaidButtons = preview.getControl('button', /^Mark paid/);
  for (let count = await markPaidButtons.count(); count > 0; count--) {
    await markPaidButtons.first().click();
    await markPaidButtons.nth(count - 1).waitFor({ state: 'hidden' });
    await preview.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
  await captureState(preview, 'unpaid-empty');
});

test('the unpaid list while loading and after a failed read', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Sessions');
  await preview.getText(/unpaid sessions$/).waitFor();
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.pressButton(/unpaid sessions$/);
  await captureState(preview, 'unpaid-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await captureState(preview, 'unpaid-error');
});

test('the currency setting', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Settings');
  await preview.pressButton(/^Currency/);
  await captureState(preview, 'currency');
});
