// SEAM: replaced by its feature.
export function createStructuringService(): object {
  return {};
}
