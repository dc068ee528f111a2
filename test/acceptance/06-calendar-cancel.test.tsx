import { screen, waitFor } from '@testing-library/react-native';
import { openTab, openTimelineEntry, pressButton, pressControl } from '../actions';
import { addPatient } from '../builders';
import { seedCalendarSettings, renderAppWithSync, waitForEventCount } from '../calendarSupport';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { addSeries, formatLocalTime } from '../seriesBuilders';

it('removes the event when its session is cancelled', async () => {
  const { services } = await renderAppWithSync();
  await openTimelineEntry();

  await pressControl('radio', 'Cancelled');
  await pressButton('Save');

  await waitFor(() => expect(services.calendar.events).toEqual([]));
});

it('removes only the event of week 3 when that occurrence is cancelled', async () => {
  const services = createTestServices();
  services.calendar.setPermission('granted');
  const { user } = await renderApp({
    services,
    seed: async (database) => {
      await seedCalendarSettings(database);
      await addSeries(database, await addPatient(database), { isCalendarEnabled: true });
    },
  });
  await waitForEventCount(services, 4);
  await openTab('Sessions');
  await pressButton('Next week');
  await pressButton('Next week');
  await screen.findByText('Tuesday, March 30');
  await user.press(screen.getByTestId('agenda-session'));

  await pressControl('radio', 'Cancelled');
  await pressButton('Save');
  await pressButton('This session');
  await waitForEventCount(services, 3);

  expect(services.calendar.events.map(({ id, startsAt }) => [id, formatLocalTime(startsAt)])).toEqual([
    ['event-1', '2027-03-16T15:00'],
    ['event-2', '2027-03-23T15:00'],
    ['event-4', '2027-04-06T15:00'],
  ]);
});
