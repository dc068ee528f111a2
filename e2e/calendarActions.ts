import type { Preview } from './preview';

export async function openCalendarSettings(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Calendar/);
}

/** From the calendar settings of the sample practice. */
export async function turnOnCalendarSync(preview: Preview) {
  await preview.pressButton('Allow calendar access');
  await preview.pressButton('Choose a calendar');
  await preview.getControl('radio', /^Practice/).click();
  await preview.pressButton('Turn on calendar sync');
  await preview.pressButton('Add to calendar');
  await preview.getText('Your calendar is up to date').waitFor();
}
