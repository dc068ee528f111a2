import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

/** `getTextContent` iterates its stream with `for await`, which Safari does not implement. */
export async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  const items: TextItem[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    for (const item of result.value.items) if ('str' in item) items.push(item);
  }
  return items;
}
