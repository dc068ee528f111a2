import { PDFDateString, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_PDF_PAGE_COUNT } from '../src/domain/pdfFile';
import { sendEvent } from './bridge';
import { readTextItems } from './readTextItems';
import type { Annotation } from './text/annotations';
import { composePageText } from './text/composePageText';

const YIELD_INTERVAL_MS = 50;

/** pdf.js runs on microtasks, which would hold back the progress events. A hidden page's timers are throttled. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = resolve;
    channel.port2.postMessage(null);
  });
}

async function readPageText(pdf: PDFDocumentProxy, pageIndex: number): Promise<string> {
  const page = await pdf.getPage(pageIndex + 1);
  const [items, annotations] = await Promise.all([readTextItems(page), page.getAnnotations()]);
  return composePageText(items, annotations as Annotation[]);
}

async function readCreationTime(pdf: PDFDocumentProxy): Promise<number | null> {
  const { CreationDate = '' } = (await pdf.getMetadata()).info as { CreationDate?: string };
  return PDFDateString.toDateObject(CreationDate)?.getTime() ?? null;
}

/** A page that cannot be parsed gets no text. The file is refused only when that is true of every page. */
export async function extractContent(pdf: PDFDocumentProxy): Promise<void> {
  const pageCount = pdf.numPages;
  if (pageCount > MAX_PDF_PAGE_COUNT)
    return sendEvent({ type: 'refused', refusal: 'tooManyPages', pageCount });

  const pageTexts: (string | null)[] = [];
  let lastYieldMs = performance.now();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    sendEvent({ type: 'pageChanged', pageIndex, pageCount });
    if (performance.now() - lastYieldMs > YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    pageTexts.push(await readPageText(pdf, pageIndex).catch(() => null));
  }
  if (pageTexts.every((text) => text === null)) return sendEvent({ type: 'refused', refusal: 'damaged' });

  const createdAt = await readCreationTime(pdf).catch(() => null);
  sendEvent({ type: 'extracted', content: { pageTexts: pageTexts.map((text) => text ?? ''), createdAt } });
}
