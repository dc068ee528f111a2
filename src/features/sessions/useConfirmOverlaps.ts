import type { Database } from '../../database/Database';
import type { OverlappingSession } from '../../database/overlaps';
import { formatCount } from '../../domain/text';
import { useFormatter } from '../../ui/FormatterProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useRead } from '../storage/useRead';

const MAX_LISTED_COUNT = 3;

type ConfirmOverlaps = (
  listOverlaps: (database: Database) => Promise<OverlappingSession[]>,
  confirmLabel: string,
) => Promise<boolean>;

/** Returns the function that warns about overlaps. It resolves true when there are none or the user accepts them. */
export function useConfirmOverlaps(): ConfirmOverlaps {
  const executeRead = useRead();
  const formatter = useFormatter();
  const dialogs = useDialogs();

  function describeOverlap({ fullName, startsAt }: OverlappingSession): string {
    return `${fullName} · ${formatter.formatDate(startsAt, 'weekdayMonthDay')}, ${formatter.formatTime(startsAt)}`;
  }

  return async (listOverlaps, confirmLabel) => {
    const overlaps = await executeRead(listOverlaps);
    if (!overlaps) return false;
    if (overlaps.length === 0) return true;
    const lines = overlaps.slice(0, MAX_LISTED_COUNT).map(describeOverlap);
    if (overlaps.length > lines.length) lines.push(`and ${overlaps.length - lines.length} more`);
    return dialogs.askConfirmation({
      title: `This overlaps ${formatCount(overlaps.length, 'other session')}`,
      message: lines.join('\n'),
      confirmLabel,
      cancelLabel: 'Go back',
    });
  };
}
