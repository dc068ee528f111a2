// SEAM: replaced by its feature.
export function useStartPdfImport(): (patientId?: string) => Promise<void> {
  return async () => undefined;
}
