import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Coordinates are in points from the bottom left corner of the page. */
export interface PdfTextItem {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

export interface PdfPage {
  width: number;
  height: number;
  items: PdfTextItem[];
}

export async function parsePdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items
      .flatMap((item) => ('str' in item && item.str.trim() !== '' ? [item] : []))
      .map(({ str, transform: [, , , , left, baseline], width: itemWidth, height: fontSize }) => ({
        text: str,
        left,
        right: left + itemWidth,
        baseline,
        fontSize,
      }));
    pages.push({ width, height, items });
  }
  await pdf.destroy();
  return pages;
}

/** Joins the items that share a baseline, from the top of the page down. */
export function listTextLines(items: PdfTextItem[]) {
  const baselines = [...new Set(items.map((item) => Math.round(item.baseline)))].sort(
    (first, second) => second - first,
  );
  return baselines.map((baseline) =>
    items
      .filter((item) => Math.round(item.baseline) === baseline)
      .map((item) => item.text)
      .join(' '),
  );
}
