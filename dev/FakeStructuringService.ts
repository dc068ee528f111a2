// SEAM: replaced by its feature.
export class FakeStructuringService {}
