// SEAM: replaced by its feature.
import type { KeyValueStorage } from './KeyValueStorage';

export class FakeCalendarService {
  constructor(readonly storage: KeyValueStorage) {}
}
