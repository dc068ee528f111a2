import type { Database } from '../../src/database/Database';
import { updateSettings } from '../../src/database/settings';
import type { Profile } from '../../src/domain/reports/profile';

export const SAMPLE_PROFILE: Profile = {
  practitionerName: 'Dr. Sofia Marsh',
  practitionerTitle: 'Clinical psychologist',
  practitionerRegistration: 'License 00000',
  practitionerAddress: '48 Linden Street, Suite 3\nPortland, OR 97205',
  practitionerContact: '(555) 010-0100 · sofia@example.com',
};

export function seedProfile(database: Database): Promise<void> {
  return updateSettings(database, SAMPLE_PROFILE);
}
