import { fillField, openNewSession, pickDate, pressButton } from '../actions';
import { parseLocalTime } from '../builders';
import { renderAppWithSync, TUESDAY_AT_15, waitForEventCount } from '../calendarSupport';

it('adds a saved future session to the calendar with its time and duration', async () => {
  const { services } = await renderAppWithSync([]);
  await openNewSession();

  await pickDate(/^Date/, TUESDAY_AT_15);
  await pickDate(/^Time/, TUESDAY_AT_15);
  await fillField('Duration in minutes', '80');
  await pressButton('Save');
  await waitForEventCount(services, 1);

  expect(services.calendar.events[0]).toMatchObject({
    title: 'Session – Lena',
    startsAt: parseLocalTime('2027-03-16T15:00'),
    endsAt: parseLocalTime('2027-03-16T16:20'),
  });
});
