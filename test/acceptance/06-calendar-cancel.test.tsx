import { waitFor } from '@testing-library/react-native';
import { openTimelineEntry, pressButton, pressControl } from '../actions';
import { renderAppWithSync } from '../calendarSupport';

it('removes the event when its session is cancelled', async () => {
  const { services } = await renderAppWithSync();
  await openTimelineEntry();

  await pressControl('radio', 'Cancelled');
  await pressButton('Save');

  await waitFor(() => expect(services.calendar.events).toEqual([]));
});
