import { z } from 'zod';
import type { Settings } from '../settings';
import { cleanLine, removeDictationPlaceholders } from '../text';

const MAX_LINE_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 240;
const MAX_ADDRESS_LINE_COUNT = 5;

/** The practitioner as shown in the letterhead and the signature block. Every field may be empty. */
export type Profile = Pick<Settings, Extract<keyof Settings, `practitioner${string}`>>;

const lineSchema = z
  .string()
  .transform(cleanLine)
  .refine((text) => text.length <= MAX_LINE_LENGTH, `Use ${MAX_LINE_LENGTH} characters or fewer.`);

export const profileSchema: z.ZodType<Profile, Profile> = z.object({
  practitionerName: lineSchema,
  practitionerTitle: lineSchema,
  practitionerRegistration: lineSchema,
  practitionerAddress: z
    .string()
    .transform((text) => removeDictationPlaceholders(text).trim())
    .refine((text) => text.length <= MAX_ADDRESS_LENGTH, `Use ${MAX_ADDRESS_LENGTH} characters or fewer.`)
    .refine(
      (text) => text.split('\n').length <= MAX_ADDRESS_LINE_COUNT,
      `Use ${MAX_ADDRESS_LINE_COUNT} lines or fewer.`,
    ),
  practitionerContact: lineSchema,
});

export function getProfile(settings: Settings): Profile {
  return {
    practitionerName: settings.practitionerName,
    practitionerTitle: settings.practitionerTitle,
    practitionerRegistration: settings.practitionerRegistration,
    practitionerAddress: settings.practitionerAddress,
    practitionerContact: settings.practitionerContact,
  };
}
