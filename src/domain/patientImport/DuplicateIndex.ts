import type { PatientFields } from '../patient';
import { normalizeSearchText } from '../searchText';

export type PatientIdentity = Pick<PatientFields, 'fullName' | 'birthDate'>;

/** Finds a person with the same normalized name and no conflicting birth date. */
export class DuplicateIndex<Entry extends PatientIdentity> {
  private readonly entriesByName = new Map<string, Entry[]>();

  constructor(entries: readonly Entry[] = []) {
    for (const entry of entries) this.addEntry(entry);
  }

  addEntry(entry: Entry): void {
    const name = normalizeSearchText(entry.fullName);
    const namesakes = this.entriesByName.get(name) ?? [];
    namesakes.push(entry);
    this.entriesByName.set(name, namesakes);
  }

  findDuplicate({ fullName, birthDate }: PatientIdentity): Entry | undefined {
    return this.entriesByName
      .get(normalizeSearchText(fullName))
      ?.find((entry) => entry.birthDate === null || birthDate === null || entry.birthDate === birthDate);
  }
}
