import { deleteSubjectDrafts } from '../../database/drafts';
import { listChangeableOccurrences } from '../../database/series';
import { countSessionRecords, deleteSessions } from '../../database/sessions';
import type { Session } from '../../domain/session';
import { formatCount, formatList } from '../../domain/text';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useFormatMoney } from '../fees/useFormatMoney';
import { createScopeChoices, describeFollowingChange } from '../recurrence/scopeQuestion';
import { useRead } from '../storage/useRead';
import { useWrite, type WriteOperation } from '../storage/useWrite';
import type { SessionForm, SessionFormSource } from './sessionForm';

const IRREVERSIBLE_MESSAGE = 'This can’t be undone.';

/** Returns the function that confirms and deletes. It resolves true when the session is gone. */
export function useDeleteSession(source: SessionFormSource, form: SessionForm): () => Promise<boolean> {
  const formatMoney = useFormatMoney();
  const dialogs = useDialogs();
  const showToast = useToast();
  const executeRead = useRead();
  const executeWrite = useWrite();

  function createTitle(session: Session, recordCount: number): string {
    const parts = ['this session'];
    if (session.notes !== '' || form.getValues('notes').trim() !== '') parts.push('its notes');
    if (recordCount > 0) parts.push(formatCount(recordCount, 'record'));
    return `Delete ${formatList(parts)}?`;
  }

  function createMessage({ feeCents, isPaid, calendarEventId }: Session): string {
    const parts: string[] = [];
    if (feeCents) parts.push(`its ${formatMoney(feeCents)} ${isPaid ? 'payment' : 'fee'}`);
    if (calendarEventId !== null) parts.push('its calendar event');
    return parts.length > 0
      ? `This also removes ${formatList(parts)}. It can’t be undone.`
      : IRREVERSIBLE_MESSAGE;
  }

  async function askForSessionIds(session: Session): Promise<string[] | null> {
    const content = await executeRead(async (database) => ({
      recordCount: await countSessionRecords(database, session.id),
      occurrences: await listChangeableOccurrences(database, session),
    }));
    if (!content) return null;
    const text = { title: createTitle(session, content.recordCount), message: createMessage(session) };
    // Deleting an occurrence that was paid in advance would lose the payment.
    const followingIds = content.occurrences.filter(({ isPaid }) => !isPaid).map(({ id }) => id);
    if (followingIds.length === 0) {
      const isConfirmed = await dialogs.askConfirmation({
        ...text,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      return isConfirmed ? [session.id] : null;
    }
    const scope = await dialogs.askChoice({
      title: text.title,
      message: `${text.message}\n\n${describeFollowingChange(followingIds.length)}`,
      choices: createScopeChoices('danger'),
    });
    if (scope === null) return null;
    return scope === 'following' ? [session.id, ...followingIds] : [session.id];
  }

  async function executeDeletion(operation: WriteOperation, sessionCount: number): Promise<boolean> {
    if (!(await executeWrite(operation, { failureTitle: 'Couldn’t delete' }))) return false;
    showToast({ message: sessionCount === 1 ? 'Session deleted' : `${sessionCount} sessions deleted` });
    return true;
  }

  async function deleteUnsavedSession(): Promise<boolean> {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this unsaved session?',
      message: `Everything you typed for it is deleted. ${IRREVERSIBLE_MESSAGE}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && executeDeletion((database) => deleteSubjectDrafts(database, source.sessionId), 1);
  }

  return async () => {
    if (!source.session) return deleteUnsavedSession();
    const sessionIds = await askForSessionIds(source.session);
    if (!sessionIds) return false;
    return executeDeletion((database) => deleteSessions(database, sessionIds), sessionIds.length);
  };
}
