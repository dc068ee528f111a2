export const PDF_ENDPOINT_PATH = '/_preview/pdf';
