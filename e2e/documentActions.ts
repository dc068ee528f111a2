import type { Preview } from './preview';

/** Presses `buttonName` and answers the browser's file input with `bytesByName`. */
export async function choosePdfs(
  preview: Preview,
  bytesByName: Record<string, Uint8Array>,
  buttonName = 'Import PDF',
) {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'application/pdf',
      buffer: Buffer.from(bytes),
    })),
  );
}
