import '../src/device/PdfWebView';
import { loadPdfPage } from '../src/device/loadPdfPage';
import { maskIdentifiers } from '../src/domain/masking/maskIdentifiers';
import { previewPatientList } from './patientImportActions';
import { addPatient, buildPatient } from './builders';
import { renderApp } from './renderApp';
import { GIVEN_NAMES } from '../src/domain/masking/wordLists/givenNames';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

// Each test first shows that startup did not evaluate the module, then that its first use does.

function isEvaluated(moduleName: string) {
  return require.resolve(moduleName) in require.cache;
}

it('evaluates the PDF page on first use', async () => {
  await renderApp({ seed: addPatient });
  expect(isEvaluated('../webview/generated/pdfPage.json')).toBe(false);

  loadPdfPage();

  expect(isEvaluated('../webview/generated/pdfPage.json')).toBe(true);
});

it('evaluates the CSV libraries on first use', async () => {
  const { services } = await renderApp({ seed: addPatient });
  expect(['papaparse', 'chardet'].map(isEvaluated)).toEqual([false, false]);

  await previewPatientList(services, 'Name\nAna Lima');

  expect(['papaparse', 'chardet'].map(isEvaluated)).toEqual([true, true]);
});

it('parses a word list on first use', async () => {
  await renderApp({ seed: addPatient });
  expect(GIVEN_NAMES['entries']).toBeNull();

  maskIdentifiers('Argued with Marta.', buildPatient());

  expect(GIVEN_NAMES['entries']).not.toBeNull();
});
