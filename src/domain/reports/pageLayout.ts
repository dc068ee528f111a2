/** A4 in points, rounded because Android takes whole numbers. */
export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;

const PAGE_MARGIN_MM = 20;
export const PAGE_MARGIN_PT = (PAGE_MARGIN_MM * 72) / 25.4;

/** Every length in a report is in `rem`, so this value sets the physical size of all of them. */
const ROOT_FONT_SIZE_PT = 10;

/** iOS prints with WebKit. Android and the browser preview print with Blink. */
export type PrintEngine = 'webkit' | 'blink';

const ENGINES: Record<PrintEngine, { pointsPerPixel: number; pageRule: string }> = {
  // iOS takes its margins as a print option, and from iOS 18.2 an @page rule could add to them.
  webkit: { pointsPerPixel: 0.8, pageRule: '' },
  blink: { pointsPerPixel: 0.75, pageRule: `@page { margin: ${PAGE_MARGIN_MM}mm; }` },
};

/** Adds the rules that give `html` the same margins and physical type size in both engines. */
export function addPageStyle(html: string, engine: PrintEngine): string {
  const { pointsPerPixel, pageRule } = ENGINES[engine];
  const fontSizePx = (ROOT_FONT_SIZE_PT / pointsPerPixel).toFixed(3);
  return html.replace('</head>', `<style>html { font-size: ${fontSizePx}px; }${pageRule}</style></head>`);
}
