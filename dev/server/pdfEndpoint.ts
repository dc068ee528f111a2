import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Browser } from '@playwright/test';
import { launchChromium } from '../../scripts/launchChromium';
import { isPreviewRequest } from './isPreviewRequest';
import { PDF_ENDPOINT_PATH } from './pdfEndpointPath';
import { renderChromiumPdf } from './renderChromiumPdf';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

let browserLaunch: Promise<Browser> | null = null;

/** Launches Chromium on first use, and again after it exits or fails to launch. */
function getBrowser(): Promise<Browser> {
  browserLaunch ??= launchChromium().then(
    (browser) => browser.on('disconnected', () => (browserLaunch = null)),
    (error: unknown) => {
      browserLaunch = null;
      throw error;
    },
  );
  return browserLaunch;
}

async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const html = await text(request);
    const bytes = await renderChromiumPdf(await getBrowser(), html);
    response.writeHead(200, { 'Content-Type': 'application/pdf', 'Cache-Control': 'no-store' }).end(bytes);
  } catch (error) {
    console.error(`POST ${PDF_ENDPOINT_PATH} failed: ${String(error)}`);
    response.writeHead(500).end();
  }
}

/** Adds an endpoint that takes HTML and returns a PDF. */
export function addPdfEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.url !== PDF_ENDPOINT_PATH) metroMiddleware(request, response, next);
    else if (request.method === 'POST' && isPreviewRequest(request)) void respondWithPdf(request, response);
    else response.writeHead(403).end();
  };
}
