import { screen } from '@testing-library/react-native';
import { enterPasscode, fillField, lockApp, pressButton } from '../actions';
import { addPatient } from '../builders';
import { openProgress } from '../progressActions';
import { renderApp } from '../renderApp';

describe('progress faults', () => {
  it('keeps the typed total when the disk is full', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openProgress();
    await pressButton('Add a score');
    await fillField('Total', '12');
    services.sqliteFaults.isDiskFull = true;

    await pressButton('Save score');
    await screen.findByText(/This phone is out of storage/);
    await pressButton('OK');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12');
  });

  it('keeps the typed total through a lock', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await openProgress();
    await pressButton('Add a score');
    await fillField('Total', '12');

    await lockApp(services);
    await enterPasscode(services);

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12');
  });
});
