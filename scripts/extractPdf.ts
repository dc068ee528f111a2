import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { checkPdfBytes, hasText, MAX_PDF_BYTE_COUNT, type PdfRefusal } from '../src/domain/pdfFile';
import { PDF_TIMEOUT_MS, type PdfEvent } from '../src/domain/pdfMessages';
import { launchChromium } from './launchChromium';
import { runPdfTask } from './runPdfTask';

interface Extraction {
  outcome: 'text' | 'noText' | 'protected' | 'tooLarge' | 'tooManyPages' | 'unreadable';
  /** 0 when the file could not be opened. */
  pageCount: number;
  text: string;
}

function describeRefusal(refusal: PdfRefusal, pageCount = 0): Extraction {
  const isSpecific = refusal === 'protected' || refusal === 'tooLarge' || refusal === 'tooManyPages';
  return { outcome: isSpecific ? refusal : 'unreadable', pageCount, text: '' };
}

async function runExtraction(browser: Browser, bytes: Uint8Array): Promise<PdfEvent> {
  const page = await browser.newPage({ offline: true });
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`No event within ${PDF_TIMEOUT_MS} ms`)), PDF_TIMEOUT_MS);
      runPdfTask(page, bytes, 'extract', () => timer?.refresh()).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    await page.close();
  }
}

async function extractFile(browser: Browser, filePath: string): Promise<Extraction> {
  if ((await stat(filePath)).size > MAX_PDF_BYTE_COUNT) return describeRefusal('tooLarge');
  const bytes = await readFile(filePath);
  const refusal = checkPdfBytes(bytes);
  if (refusal) return describeRefusal(refusal);

  const event = await runExtraction(browser, bytes);
  if (event.type === 'refused') return describeRefusal(event.refusal, event.pageCount);
  if (event.type !== 'extracted') throw new Error(`Received event '${event.type}', expected 'extracted'`);
  const { pageTexts } = event.content;
  const text = pageTexts.filter(hasText).join('\n\n');
  return { outcome: hasText(text) ? 'text' : 'noText', pageCount: pageTexts.length, text };
}

/** Prints one JSON line per file. A file that cannot be read is 'unreadable', with the reason on stderr. */
async function printExtractions(filePaths: string[]): Promise<void> {
  // npm runs scripts in the project root, and INIT_CWD is where the user typed the command.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const browser = await launchChromium();
  try {
    for (const filePath of filePaths) {
      const extraction = await extractFile(browser, path.resolve(workingDirectory, filePath)).catch(
        (error) => {
          console.error(`${filePath}: ${String(error)}`);
          return describeRefusal('damaged');
        },
      );
      console.log(JSON.stringify({ filePath, ...extraction }));
    }
  } finally {
    await browser.close();
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent extract:pdf -- FILE...');
  process.exitCode = 2;
} else {
  void printExtractions(filePaths);
}
