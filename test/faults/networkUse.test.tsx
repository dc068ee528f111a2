import { Socket } from 'node:net';
import { screen } from '@testing-library/react-native';
import { createTextPdf } from '../../dev/sample/createSamplePdf';
import { createHttpStructuringService } from '../../src/device/structuring/createHttpStructuringService';
import { fillField, openNewSession, openTab, pickDate, pressButton, pressControl } from '../actions';
import {
  acceptResult,
  configureAi,
  NOTES,
  pressStructureWithAi,
  sendText,
  waitForResult,
} from '../aiActions';
import { confirmRestore, fillNewPassphrase, submitBackupFile } from '../backup/backupActions';
import { seedCalendarSettings, TUESDAY_AT_15, waitForEventCount } from '../calendarSupport';
import { createTestServices, type TestServices } from '../createTestServices';
import { choosePdfs } from '../documentActions';
import { previewPatientList } from '../patientImportActions';
import { renderApp } from '../renderApp';
import { deliverPdf } from '../reportActions';

const AI_REPLY = {
  choices: [
    {
      finish_reason: 'stop',
      message: { content: '{"Subjective":"Slept well.","Objective":"","Assessment":"","Plan":""}' },
    },
  ],
};

/** Replaces every way to reach a network, and gives the real AI adapter a `fetch` that answers from memory. */
function recordNetworkUse(services: TestServices) {
  const destinations: unknown[] = [];
  function refuseRequest(destination?: unknown): never {
    destinations.push(destination);
    throw new Error('Unexpected network use');
  }
  Object.assign(globalThis, {
    fetch: refuseRequest,
    XMLHttpRequest: refuseRequest,
    WebSocket: refuseRequest,
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(refuseRequest);

  async function fetchAiReply(url: string) {
    destinations.push(url);
    return { ok: true, status: 200, text: async () => JSON.stringify(AI_REPLY) };
  }
  Object.assign(services, {
    createStructuringService: (connection: never) =>
      createHttpStructuringService(connection, { fetch: fetchAiReply }),
  });
  return destinations;
}

async function importPatient(services: TestServices) {
  await previewPatientList(services, 'Name,Fee\nHelena Duarte,140');
  await pressButton('Import 1 patient');
  await screen.findByText('1 active');
}

async function writeSessionWithAiRecord() {
  await openNewSession();
  await fillField('Notes', NOTES);
  await pressStructureWithAi();
  await sendText();
  await waitForResult();
  await acceptResult();
  await pressButton('Back');
}

async function scheduleSeries(services: TestServices) {
  await pressButton('New session');
  await pickDate(/^Date/, TUESDAY_AT_15);
  await pressButton(/^Repeat/);
  await pressControl('radio', 'Weekly');
  await fillField('Number of sessions', '3');
  await pressButton('Save');
  await waitForEventCount(services, 3);
}

async function recordPaymentAndScore() {
  await pressButton('Mark all paid');
  await pressControl('radio', 'Progress');
  await pressButton('Add a score');
  await fillField('Total', '12');
  await pressButton('Save score');
}

async function importPdfAndExportReport(services: TestServices) {
  await choosePdfs(services, { 'Referral.pdf': await createTextPdf(['Referred for anxiety.']) });
  await pressButton('Save');
  await screen.findByText('1 document imported');
  await pressButton('Export report');
  await deliverPdf(services);
  await pressButton('Back');
  await pressButton('Back');
}

async function searchAndOpenAgenda() {
  await fillField('Search names, notes, documents', 'anxiety');
  await screen.findByText('Referred for anxiety.');
  await openTab('Sessions');
  await screen.findByText(/^Up next/);
}

async function backUpAndRestore(services: TestServices) {
  await fillNewPassphrase();
  await pressButton('Create backup');
  await pressButton('Done');
  await pressButton('Restore a backup');
  await submitBackupFile(services, services.externalFiles.receivedFiles.at(-1)!.bytes);
  await confirmRestore();
}

afterEach(() => jest.restoreAllMocks());

it('makes no network request in any feature except the one AI request', async () => {
  const services = createTestServices();
  services.calendar.setPermission('granted');
  const destinations = recordNetworkUse(services);
  await renderApp({
    services,
    seed: (database) => Promise.all([configureAi(services, database), seedCalendarSettings(database)]),
  });

  await importPatient(services);
  await writeSessionWithAiRecord();
  await scheduleSeries(services);
  await recordPaymentAndScore();
  await importPdfAndExportReport(services);
  await searchAndOpenAgenda();
  await backUpAndRestore(services);

  expect(destinations).toEqual(['https://ai.example/v1/chat/completions']);
});
