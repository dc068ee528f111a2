// SEAM: replaced by its feature.
import type { Database } from '../../src/database/Database';

export async function seedDocuments(_database: Database, _now: number): Promise<void> {}
