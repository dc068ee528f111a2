import type { RecordSections } from './clinicalRecord';
import { collapseWhitespace } from './text';

const MAX_ENDING_LENGTH = 280;

export interface PlanExcerpt {
  source: 'plan' | 'note' | 'record';
  /** The start of the session that the text is from. */
  startsAt: number;
  text: string;
}

/** Returns the last `MAX_ENDING_LENGTH` characters of `text`, from the start of a word. */
export function getTextEnding(text: string): string {
  const characters = [...collapseWhitespace(text)];
  if (characters.length <= MAX_ENDING_LENGTH) return characters.join('');
  const ending = characters.slice(-MAX_ENDING_LENGTH - 1).join('');
  return `…${ending.slice(ending.indexOf(' ') + 1)}`;
}

/**
 * Returns the Plan of the last record, or else the end of the last note, oldest first.
 * A note that is newer than the plan follows it, so that an outdated plan never stands alone.
 */
export function selectPlanExcerpts(
  lastRecord: { startsAt: number; sections: RecordSections } | null,
  lastNote: { startsAt: number; notes: string } | null,
): PlanExcerpt[] {
  const noteExcerpts: PlanExcerpt[] = lastNote
    ? [{ source: 'note', startsAt: lastNote.startsAt, text: getTextEnding(lastNote.notes) }]
    : [];
  if (!lastRecord) return noteExcerpts;

  const { startsAt, sections } = lastRecord;
  const plan = sections.Plan?.trim();
  if (plan)
    return [
      { source: 'plan', startsAt, text: plan },
      ...noteExcerpts.filter((note) => note.startsAt > startsAt),
    ];
  if (lastNote && lastNote.startsAt >= startsAt) return noteExcerpts;
  // A free summary has no Plan, and its session can have no notes.
  return [{ source: 'record', startsAt, text: getTextEnding(Object.values(sections).join(' ')) }];
}
