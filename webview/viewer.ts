import type { PDFDocumentProxy } from 'pdfjs-dist';
import { sendEvent } from './bridge';
import { PageView } from './PageView';

// A pinch fires many resize events, and only the last size is worth drawing.
const RESIZE_DELAY_MS = 150;

const pageViews: PageView[] = [];
let currentPageIndex = -1;
let isDrawing = false;
let hasDisplayedPage = false;

/** The current page first. */
function findPageToDraw(): PageView | undefined {
  return [pageViews[currentPageIndex], ...pageViews].find((pageView) => pageView?.needsDrawing());
}

/** Draws one page at a time, so that pages which the user scrolls past are skipped. */
async function drawNearbyPages(): Promise<void> {
  if (isDrawing) return;
  isDrawing = true;
  for (let pageView = findPageToDraw(); pageView; pageView = findPageToDraw()) {
    await pageView.drawPage();
    if (!hasDisplayedPage) sendEvent({ type: 'displayed' });
    hasDisplayedPage = true;
  }
  isDrawing = false;
}

function reportCurrentPage(): void {
  // The reference line moves from the top of the viewport to its bottom, so that the first and last pages count.
  const { scrollHeight } = document.documentElement;
  const referenceY = (window.innerHeight * window.scrollY) / Math.max(1, scrollHeight - window.innerHeight);
  const pageIndex = Math.max(
    0,
    pageViews.findLastIndex(({ element }) => element.getBoundingClientRect().top <= referenceY),
  );
  if (pageIndex === currentPageIndex) return;
  currentPageIndex = pageIndex;
  sendEvent({ type: 'pageChanged', pageIndex, pageCount: pageViews.length });
}

function observePage(pageView: PageView): void {
  const observer = new IntersectionObserver(
    (entries) => {
      pageView.isNearViewport = entries.at(-1)?.isIntersecting === true;
      if (pageView.isNearViewport) void drawNearbyPages();
      else pageView.releasePage();
    },
    { root: document, rootMargin: '100%' },
  );
  observer.observe(pageView.element);
}

export async function showPages(pdf: PDFDocumentProxy): Promise<void> {
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex++) {
    pageViews.push(new PageView(await pdf.getPage(pageIndex + 1).catch(() => null), pageIndex));
  }
  document.body.append(...pageViews.map(({ element }) => element));
  reportCurrentPage();
  pageViews.forEach(observePage);

  let resizeTimer: number | undefined;
  window.visualViewport?.addEventListener('resize', () => {
    window.clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(drawNearbyPages, RESIZE_DELAY_MS);
  });
  window.addEventListener('scroll', reportCurrentPage, { passive: true });
}

/** Sets the page width as a multiple of the viewport's, and keeps the middle of the viewport in place. */
export function setZoom(zoom: number): void {
  const { body, documentElement } = document;
  const halfWidth = documentElement.clientWidth / 2;
  const halfHeight = documentElement.clientHeight / 2;
  const horizontalFraction = (window.scrollX + halfWidth) / body.offsetWidth;
  const verticalFraction = (window.scrollY + halfHeight) / body.offsetHeight;
  body.style.width = `${zoom * 100}%`;
  window.scrollTo(
    horizontalFraction * body.offsetWidth - halfWidth,
    verticalFraction * body.offsetHeight - halfHeight,
  );
  void drawNearbyPages();
}
