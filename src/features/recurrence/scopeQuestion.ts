import type { ChangeScope } from '../../domain/recurrence';
import { formatCount } from '../../domain/text';
import type { ButtonVariant } from '../../ui/Button';
import type { Option } from '../../ui/SegmentedControl';

export function createScopeChoices(
  variant: ButtonVariant,
): (Option<ChangeScope> & { variant: ButtonVariant })[] {
  return [
    { value: 'single', label: 'This session', variant },
    { value: 'following', label: 'This and following', variant },
  ];
}

export function describeFollowingChange(
  verb: 'changes' | 'cancels' | 'deletes',
  sessionCount: number,
): string {
  const sessionsText = formatCount(sessionCount, 'later scheduled session');
  return `“This and following” also ${verb} ${sessionsText}. Any with notes, a draft or a record stay as they are.`;
}
