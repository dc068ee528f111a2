import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { addPatient } from '../../../test/builders';
import { pickPatientList, previewPatientList } from '../../../test/patientImportActions';
import { renderApp } from '../../../test/renderApp';
import { listExistingPatients } from '../../database/patientImport';

const MIXED_LIST = 'Name,E-mail\nAna Lima,ana@example.com\nHELENA DUARTE,\nRui Lopes,rui.example.com';

describe('PatientImportScreen', () => {
  it('imports only the new rows and shows the patient list', async () => {
    const { services, database } = await renderApp({ seed: addPatient });
    await previewPatientList(services, MIXED_LIST);

    await pressButton('Import 1 patient');

    expect(await screen.findByText('2 active')).toBeOnTheScreen();
    expect(await listExistingPatients(database)).toMatchObject([
      { fullName: 'Helena Duarte' },
      { fullName: 'Ana Lima' },
    ]);
  });

  it.each([
    ['1 duplicate', 'Already in your patients.'],
    ['1 invalid', 'E-mail “rui.example.com”: Enter an address such as name@example.com.'],
  ])('gives the reason under %s', async (groupLabel, expectedReason) => {
    const { services } = await renderApp({ seed: addPatient });
    await previewPatientList(services, MIXED_LIST);

    await pressControl('radio', groupLabel);

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });

  it('offers no import when every row is a duplicate', async () => {
    const { services } = await renderApp({ seed: addPatient });

    await previewPatientList(services, 'Name\nHelena Duarte');

    expect(await screen.findByRole('button', { name: 'Close without importing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('applies a column that is corrected after going back from the preview', async () => {
    const { services } = await renderApp({ seed: addPatient });
    await previewPatientList(services, MIXED_LIST);
    await screen.findByText('Ana Lima');

    await pressButton('Back');
    await pressButton(/^E-mail: E-mail/);
    await pressControl('radio', 'Not imported');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Import 2 patients' })).toBeOnTheScreen();
  });

  it('disables Continue until a column holds the names', async () => {
    const { services } = await renderApp();

    await pickPatientList(services, 'Ana Lima,Tuesday\nRui Lopes,Friday');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('leaves out an unknown header when the user marks it', async () => {
    const { services } = await renderApp();
    await pickPatientList(services, 'Nom,Jour\nCamille Roux,Mardi');

    await pressControl('switch', /First row has column names/);
    await pressButton(/^Nom: Not imported/);
    await pressControl('radio', 'Full name');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Import 1 patient' })).toBeOnTheScreen();
  });

  it('disables the import while the date order is open', async () => {
    const { services } = await renderApp();

    await previewPatientList(services, 'Name,DOB\nAna Lima,04/07/1978');

    expect(await screen.findByText('Which date is 04/07/1978?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import patients' })).toBeDisabled();
  });

  it('stores dates in the order that the user chose', async () => {
    const { services, database } = await renderApp();
    await previewPatientList(services, 'Name,DOB\nAna Lima,04/07/1978');

    await pressControl('radio', /July 4, 1978/);
    await pressButton('Import 1 patient');

    await screen.findByText('1 active');
    expect(await listExistingPatients(database)).toMatchObject([{ birthDate: '1978-07-04' }]);
  });

  it('explains how to save a workbook as CSV', async () => {
    const { services } = await renderApp();

    await pickPatientList(services, 'PK\x03\x04');

    expect(await screen.findByText(/Excel: File › Save As › CSV UTF-8/)).toBeOnTheScreen();
  });
});
