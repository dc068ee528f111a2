import { test } from '../fixtures';
import type { Preview } from '../preview';
import { captureState } from './captureState';

async function waitForPages(preview: Preview) {
  await preview.getText(/^Page 1 of \d+$/).waitFor();
}

async function openExport(preview: Preview) {
  await preview.openApp();
  await preview.openPatient('Helena Duarte');
  await preview.pressButton('Export report');
  await waitForPages(preview);
}

test('report export', async ({ preview }) => {
  await openExport(preview);
  await preview.pressButton(/^Details/);
  await captureState(preview, 'report-text-empty');
  await preview.fillField(
    'Summary',
    'Helena began weekly therapy in October for panic attacks with early insomnia. We worked on breathing, a thought record and gradual exposure.\n\nPanic episodes are now rare and brief, and she sleeps about seven hours.',
  );
  await preview.fillField('Recommendations', 'Continue every two weeks, and review the medication in April.');
  await preview.fillField('Recipient', 'Dr. Amara Okafor');
  await preview.fillField('Purpose', 'Update for the referring psychiatrist');
  await captureState(preview, 'report-text');
  await preview.pressButton('Done');
  await preview.pressButton(/^Sections/);
  await preview.getControl('switch', /^Scores/).click();
  await captureState(preview, 'report-sections');
  await preview.pressButton('Done');
  await waitForPages(preview);
  await captureState(preview, 'report-progress');
  await preview.pressButton('Enlarge preview');
  await captureState(preview, 'report-enlarged');
  await preview.pressButton('Reduce preview');
  await preview.pressButton('Share PDF');

  await preview.getControl('radio', 'Session record').click();
  await waitForPages(preview);
  await captureState(preview, 'report-record');
  await preview.getControl('radio', 'Statement').click();
  await preview.pressButton(/^Dates/);
  await captureState(preview, 'report-dates');
  await preview.getControl('radio', 'Custom dates').click();
  await waitForPages(preview);
  await captureState(preview, 'report-statement');
  await preview.pressButton('Print');
  await preview.pickDate(/^To,/, '2020-01-01');
  await captureState(preview, 'report-empty');

  await preview.pressButton('Back');
  await preview.getControl('radio', 'Details').click();
  await preview.getControl('button', /^Progress report/).scrollIntoViewIfNeeded();
  await captureState(preview, 'report-history');
  await preview.pressButton(/^Progress report/);
  await waitForPages(preview);
  await captureState(preview, 'report-saved');
});

test('report faults', async ({ preview, page }) => {
  await openExport(preview);
  await preview.setPanelCheckbox('Disk is full', true);
  await preview.getControl('radio', 'Statement').click();
  await preview.getText('Couldn’t make the PDF').waitFor();
  await captureState(preview, 'report-render-failed');
  await preview.setPanelCheckbox('Disk is full', false);
  // A request that gets no response keeps the rendering state on screen.
  await page.route('**/_preview/pdf', () => undefined);
  await preview.pressButton('Try again');
  await captureState(preview, 'report-rendering');
  await preview.setPanelCheckbox('Reads wait', true);
  await preview.getControl('radio', 'Session record').click();
  await captureState(preview, 'report-loading');
  await preview.setPanelCheckbox('Reads fail', true);
  await preview.setPanelCheckbox('Reads wait', false);
  await preview.getText('Couldn’t load this').waitFor();
  await captureState(preview, 'report-error');
});

test('profile', async ({ preview }) => {
  await preview.openApp();
  await preview.openTab('Settings');
  await captureState(preview, 'profile-row');
  await preview.pressButton(/^Dr. Sofia Marsh/);
  await captureState(preview, 'profile');
  for (const label of ['Name', 'Title', 'Registration number', 'Contact', 'Address'])
    await preview.fillField(label, '');
  await captureState(preview, 'profile-empty');
  await preview.pressButton('Save');
  await preview.openTab('Patients');
  await preview.openPatient('Helena Duarte');
  await preview.pressButton('Export report');
  await waitForPages(preview);
  await captureState(preview, 'report-without-profile');
});
