import type { PDFPageProxy } from 'pdfjs-dist';

// iOS limits a canvas to 16 megapixels, and ends a page whose canvases together use too much memory.
const MAX_CANVAS_PIXEL_COUNT = 6_000_000;
const A4_SIZE = { width: 210, height: 297 };

/** One page of the viewer: a frame that keeps its size, and a canvas only while the page is near the viewport. */
export class PageView {
  readonly element = document.createElement('div');
  isNearViewport = false;
  private drawnWidth = 0;

  /** `page` is null when pdf.js cannot parse it. */
  constructor(
    private readonly page: PDFPageProxy | null,
    pageIndex: number,
  ) {
    const { width, height } = page?.getViewport({ scale: 1 }) ?? A4_SIZE;
    this.element.className = 'page';
    this.element.style.aspectRatio = `${width} / ${height}`;
    this.element.setAttribute('role', 'img');
    this.element.setAttribute('aria-label', `Page ${pageIndex + 1}`);
  }

  needsDrawing(): boolean {
    return this.isNearViewport && this.drawnWidth !== this.getTargetWidth();
  }

  /** Keeps the previous canvas on screen until the new one is complete. */
  async drawPage(): Promise<void> {
    const targetWidth = this.getTargetWidth();
    const content = await this.renderCanvas(targetWidth).catch(() => 'This page couldn’t be shown.');
    this.releaseCanvas();
    this.element.replaceChildren(content);
    this.drawnWidth = targetWidth;
    if (!this.isNearViewport) this.releasePage();
  }

  releasePage(): void {
    this.releaseCanvas();
    this.element.replaceChildren();
    this.drawnWidth = 0;
    this.page?.cleanup();
  }

  private getTargetWidth(): number {
    const { clientWidth, clientHeight } = this.element;
    const pixelRatio = window.devicePixelRatio * (window.visualViewport?.scale ?? 1);
    const maxPixelRatio = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / Math.max(1, clientWidth * clientHeight));
    return Math.floor(clientWidth * Math.min(pixelRatio, maxPixelRatio));
  }

  private async renderCanvas(width: number): Promise<HTMLCanvasElement> {
    if (!this.page) throw new Error('pdf.js could not parse the page');
    const viewport = this.page.getViewport({ scale: width / this.page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height: Math.ceil(viewport.height),
    });
    await this.page.render({ canvas, viewport }).promise;
    return canvas;
  }

  // Safari frees a detached canvas only at garbage collection, unless its size is zero.
  private releaseCanvas(): void {
    const canvas = this.element.querySelector('canvas');
    if (canvas) canvas.width = canvas.height = 0;
  }
}
