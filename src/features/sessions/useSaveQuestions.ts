import type { ChangeScope } from '../../domain/recurrence';
import {
  isAttendanceDue,
  type Session,
  type SessionStatus,
  type SessionSubmission,
} from '../../domain/session';
import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { createScopeChoices, describeFollowingChange } from '../recurrence/scopeQuestion';
import { useRead } from '../storage/useRead';
import { findFollowingChange, listNewOverlaps } from './saveSubmission';
import { useConfirmOverlaps } from './useConfirmOverlaps';

export type SavePurpose = 'save' | 'record';
type SaveAnswers = Pick<SessionSubmission, 'status' | 'changeScope'>;

/** Returns the function that asks what a save needs to know. It resolves null when the user goes back. */
export function useSaveQuestions(
  session: Session | null,
): (submission: SessionSubmission, purpose: SavePurpose) => Promise<SaveAnswers | null> {
  const { clock } = useServices();
  const dialogs = useDialogs();
  const executeRead = useRead();
  const confirmOverlaps = useConfirmOverlaps();

  async function askStatus(
    submission: SessionSubmission,
    purpose: SavePurpose,
  ): Promise<SessionStatus | null> {
    const hasContent = purpose === 'record' || submission.notes !== '';
    if (!hasContent || !isAttendanceDue(submission, clock.getTime())) return submission.status;
    return dialogs.askChoice({
      title: 'Did this session take place?',
      message: 'Its time has passed and it is still marked as scheduled.',
      choices: [
        { value: 'done', label: 'Done', variant: 'primary' },
        { value: 'missed', label: 'Missed', variant: 'danger' },
        { value: 'scheduled', label: 'Decide later', variant: 'neutral' },
      ],
      cancelLabel: 'Keep editing',
    });
  }

  async function askScope(submission: SessionSubmission): Promise<ChangeScope | null> {
    const result = await executeRead(async (database) => ({
      change: await findFollowingChange(database, session, submission),
    }));
    if (!result) return null;
    const { change } = result;
    if (!change) return 'single';
    return dialogs.askChoice({
      title: change.kind === 'cancel' ? 'Cancel which sessions?' : 'Change which sessions?',
      message: describeFollowingChange(change.occurrences.length),
      choices: createScopeChoices('secondary'),
      cancelLabel: 'Keep editing',
    });
  }

  return async (submission, purpose) => {
    const status = await askStatus(submission, purpose);
    if (status === null) return null;
    const changeScope = await askScope({ ...submission, status });
    if (changeScope === null) return null;
    const isConfirmed = await confirmOverlaps(
      (database) => listNewOverlaps(database, session, { ...submission, status, changeScope }),
      purpose === 'save' ? 'Save anyway' : 'Continue anyway',
    );
    return isConfirmed ? { status, changeScope } : null;
  };
}
