// SEAM: replaced by its feature.
export function useOfferToCancelFutureSessions(): (patientId: string) => Promise<void> {
  return async () => undefined;
}
