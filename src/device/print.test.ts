import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { print } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const HTML = '<!DOCTYPE html><html><head></head><body>Text</body></html>';
const FILE = { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
const { signal } = new AbortController();

async function getPrintOptions(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  await print.renderPdf(HTML, signal);
  return jest.mocked(printToFileAsync).mock.calls[0][0];
}

function holdNextRender() {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => undefined));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue(FILE);
});

afterEach(() => jest.useRealTimers());

it.each(['ios', 'android'] as const)('asks %s for A4, not its default of US Letter', async (platform) => {
  expect(await getPrintOptions(platform)).toMatchObject({ width: 595, height: 842 });
});

it('gives iOS 20 mm margins as an option, with no @page rule to double them', async () => {
  const options = await getPrintOptions('ios');

  const margin = expect.closeTo(56.69);
  expect(options?.margins).toEqual({ top: margin, right: margin, bottom: margin, left: margin });
  expect(options?.html).not.toContain('@page');
});

it('gives Android 20 mm margins as an @page rule', async () => {
  expect((await getPrintOptions('android'))?.html).toContain('@page { margin: 20mm; }');
});

it('keeps the system text size out of an Android PDF', async () => {
  expect((await getPrintOptions('android'))?.textZoom).toBe(100);
});

it.each([
  ['ios', 0.8],
  ['android', 0.75],
] as const)('sets 10 pt type on %s, which prints a pixel as %d pt', async (platform, pointsPerPixel) => {
  const fontSizePx = /html \{ font-size: ([\d.]+)px/.exec((await getPrintOptions(platform))?.html ?? '')?.[1];

  expect(Number(fontSizePx) * pointsPerPixel).toBeCloseTo(10);
});

it('rejects a render that does not settle within 120 s', async () => {
  holdNextRender();

  const rejection = expect(print.renderPdf(HTML, signal)).rejects.toThrow('did not settle within 120000 ms');
  await jest.advanceTimersByTimeAsync(120_000);

  await rejection;
});

it('starts a render only after the one before it has ended', async () => {
  holdNextRender();
  const renders = Promise.allSettled([print.renderPdf(HTML, signal), print.renderPdf(HTML, signal)]);

  await jest.advanceTimersByTimeAsync(119_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1_000);
  expect((await renders)[1]).toEqual({ status: 'fulfilled', value: FILE.uri });
});

it('skips a render that was aborted while it waited', async () => {
  const controller = new AbortController();
  const render = print.renderPdf(HTML, controller.signal);

  controller.abort();

  await expect(render).rejects.toThrow('aborted');
  expect(printToFileAsync).not.toHaveBeenCalled();
});

it('prints the finished file, so that its footers are on paper too', async () => {
  expect(await print.printPdf(FILE.uri)).toBe('started');
  expect(printAsync).toHaveBeenCalledWith({ uri: FILE.uri });
});

it('reports a closed iOS print dialog as cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  expect(await print.printPdf(FILE.uri)).toBe('cancelled');
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(print.printPdf(FILE.uri)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
