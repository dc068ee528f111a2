import { screen } from '@testing-library/react-native';
import { fillField, openNewSession, openPatient, pickDate, pressButton, pressControl } from './actions';
import { addPatient } from './builders';
import { describeInTimeZone } from './describeInTimeZone';
import { renderApp } from './renderApp';

const ZONES = [
  { timeZone: 'Pacific/Pago_Pago', eveningInstant: '2027-03-11T08:30:00.000Z' },
  { timeZone: 'America/Sao_Paulo', eveningInstant: '2027-03-11T00:30:00.000Z' },
  { timeZone: 'Pacific/Tongatapu', eveningInstant: '2027-03-10T08:30:00.000Z' },
];

async function saveEveningSession() {
  await openNewSession();
  await pickDate(/^Date/, new Date(2027, 2, 10));
  await pickDate(/^Time/, new Date(2027, 2, 10, 21, 30));
  await pressButton('Save');
  await screen.findByText('Session saved');
}

ZONES.forEach(({ timeZone, eveningInstant }) =>
  describeInTimeZone(timeZone, () => {
    it('keeps the day of a birth date', async () => {
      await renderApp();
      await pressButton('Add patient');
      await fillField('Full name', 'Helena Duarte');
      await pickDate(/^Birth date/, new Date(1992, 4, 14));
      await pressButton('Save');

      await openPatient();
      await pressControl('radio', 'Details');

      expect(await screen.findByText('May 14, 1992')).toBeOnTheScreen();
    });

    it('keeps the day of a 21:30 session', async () => {
      const { database } = await renderApp({ seed: addPatient });

      await saveEveningSession();

      const { startsAt } = await database.selectFrom('sessions').select('startsAt').executeTakeFirstOrThrow();
      expect(new Date(startsAt).toISOString()).toBe(eveningInstant);
      expect(await screen.findByTestId('timeline-entry')).toHaveTextContent(/^10Mar/);
    });
  }),
);
