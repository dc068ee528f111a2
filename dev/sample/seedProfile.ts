// SEAM: replaced by its feature.
import type { Database } from '../../src/database/Database';

export async function seedProfile(_database: Database): Promise<void> {}
