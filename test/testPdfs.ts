import { PDFDocument, PDFHexString, PDFString, StandardFonts, type PDFPage } from 'pdf-lib';
import { createTextPdf } from '../dev/sample/createSamplePdf';

type PdfDictionary = NonNullable<Parameters<PDFDocument['context']['stream']>[1]>;

/** Returns a one-page A4 file. `drawPage` writes in Helvetica unless it sets another font. */
export async function createCustomPdf(drawPage: (page: PDFPage, pdf: PDFDocument) => unknown) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage();
  page.setFont(await pdf.embedFont(StandardFonts.Helvetica));
  page.setFontSize(12);
  await drawPage(page, pdf);
  return pdf.save({ useObjectStreams: false });
}

/** "Text of page 1", "Text of page 2" and so on. */
export function createNumberedPdf(pageCount: number) {
  return createTextPdf(Array.from({ length: pageCount }, (_value, index) => `Text of page ${index + 1}`));
}

/** Declares a user password that the empty password does not match. */
export function createProtectedPdf() {
  return createCustomPdf((_page, { context }) => {
    const hash = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.ID = context.obj([hash, hash]);
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash }),
    );
  });
}

export function addRawContent(page: PDFPage, operators: string) {
  const { context } = page.doc;
  page.node.addContentStream(context.register(context.stream(operators)));
}

/** Covers `page` with a grayscale image. */
export function addImage(page: PDFPage, data: Uint8Array, dictionary: PdfDictionary) {
  const { context } = page.doc;
  const image = context.stream(data, { Subtype: 'Image', ColorSpace: 'DeviceGray', ...dictionary });
  const name = page.node.newXObject('Scan', context.register(image));
  addRawContent(page, `q ${page.getWidth()} 0 0 ${page.getHeight()} 0 0 cm ${name.asString()} Do Q`);
}

/** An all-black page in the fax encoding that office scanners use. */
export function createFaxScanPdf() {
  // In CCITT Group 4, a 1 bit repeats the row above, and the first row repeats a blank one. BlackIs1 inverts it.
  const rows = new Uint8Array(8).fill(0xff);
  return createCustomPdf((page) =>
    addImage(page, rows, {
      Width: 64,
      Height: 64,
      BitsPerComponent: 1,
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: 64, BlackIs1: true },
    }),
  );
}

/** Writes "不安" in Shift JIS with a font that is not embedded, so reading it needs a bundled CMap. */
export function createJapanesePdf() {
  return createCustomPdf((page, { context }) => {
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: 'MS-Mincho',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
      FontDescriptor: { Type: 'FontDescriptor', FontName: 'MS-Mincho', Flags: 6 },
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: 'MS-Mincho',
      Encoding: '90ms-RKSJ-H',
      DescendantFonts: [cidFont],
    });
    const name = page.node.newFontDictionary('Mincho', context.register(font));
    addRawContent(page, `BT ${name.asString()} 12 Tf 72 700 Td <957388C0> Tj ET`);
  });
}

/** A filled field, a ticked box and a typed annotation. */
export function createFilledFormPdf() {
  return createCustomPdf((page, pdf) => {
    page.drawText('Name:', { x: 72, y: 700 });
    page.drawText('Sleeps badly', { x: 92, y: 660 });
    const nameField = pdf.getForm().createTextField('name');
    nameField.setText('José Álvarez');
    nameField.addToPage(page, { x: 120, y: 695, width: 200, height: 18 });
    const checkBox = pdf.getForm().createCheckBox('sleep');
    checkBox.addToPage(page, { x: 72, y: 658, width: 12, height: 12 });
    checkBox.check();
    const annotation = pdf.context.obj({
      Type: 'Annot',
      Subtype: 'FreeText',
      Rect: [72, 600, 300, 620],
      DA: PDFString.of('/Helv 12 Tf 0 g'),
      Contents: PDFHexString.fromText('Call back in May'),
    });
    page.node.addAnnot(pdf.context.register(annotation));
  });
}
