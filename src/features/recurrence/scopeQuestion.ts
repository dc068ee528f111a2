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

export function describeFollowingChange(sessionCount: number): string {
  return `“Following” is ${formatCount(sessionCount, 'scheduled session')}. It never includes one you have written in.`;
}
