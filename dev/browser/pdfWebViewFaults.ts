import { PdfWebViewFaults } from '../PdfWebViewFaults';

/** Shared by the preview's iframes and its panel. */
export const pdfWebViewFaults = new PdfWebViewFaults();
