import { screen } from '@testing-library/react-native';
import { openPatient } from '../actions';
import { addPatient, addSession, parseLocalTime } from '../builders';
import { renderApp } from '../renderApp';

it('lists the Mar 10 session before the Mar 3 session', async () => {
  await renderApp({
    seed: async (database) => {
      const patientId = await addPatient(database);
      await addSession(database, patientId, { startsAt: parseLocalTime('2027-03-03T10:00') });
      await addSession(database, patientId, { startsAt: parseLocalTime('2027-03-10T10:00') });
    },
  });

  await openPatient();

  const [firstEntry, secondEntry] = await screen.findAllByTestId('timeline-entry');
  expect(firstEntry).toHaveTextContent(/^10Mar/);
  expect(secondEntry).toHaveTextContent(/^3Mar/);
});
