import { useFocusEffect } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listPlanExcerpts } from '../../database/previousPlan';
import type { PlanExcerpt } from '../../domain/previousPlan';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useLock } from '../lock/LockContext';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

const SOURCE_LABELS: Record<PlanExcerpt['source'], string> = {
  plan: 'Plan',
  note: 'End of note',
  record: 'End of record',
};

interface PreviousPlanProps {
  patientId: string;
  /** Only sessions that start earlier count. */
  before: number;
  /** For use at the end of another card. */
  hasDivider?: boolean;
}

/** Resets to false whenever the screen goes out of view, since a patient may be in the room when it returns. */
function useRevealState(): [boolean, (isRevealed: boolean) => void] {
  const [isRevealed, setIsRevealed] = useState(false);
  const { isLocked } = useLock();
  if (isLocked && isRevealed) setIsRevealed(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useAppStatusChange(() => setIsRevealed(false));
  return [isRevealed, setIsRevealed];
}

function PlanDisclosure({ excerpts }: { excerpts: PlanExcerpt[] }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const formatter = useFormatter();
  const [isRevealed, setIsRevealed] = useRevealState();
  const subject = excerpts[0]?.source === 'plan' ? 'last plan' : 'last note';

  return (
    <View style={styles.card}>
      <Touchable aria-expanded={isRevealed} onPress={() => setIsRevealed(!isRevealed)} style={styles.toggle}>
        <Icon glyph={isRevealed ? EyeOff : Eye} color="primary" />
        <Text variant="secondary" weight="semibold" color="primary" style={styles.toggleLabel}>
          {isRevealed ? 'Hide' : 'Show'} {subject}
        </Text>
      </Touchable>
      {isRevealed &&
        excerpts.map(({ source, startsAt, text }) => (
          <Column key={source} style={styles.excerpt}>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {SOURCE_LABELS[source]} · {formatter.formatShortDate(startsAt, clock.getTime())}
            </Text>
            <Text variant="notes">{text}</Text>
          </Column>
        ))}
    </View>
  );
}

/** What the patient's last session left for this one, hidden until tapped. Renders nothing if there is none. */
export function PreviousPlan({ patientId, before, hasDivider }: PreviousPlanProps): ReactNode {
  const query = useDatabaseQuery(['planExcerpts', patientId, before], (database) =>
    listPlanExcerpts(database, patientId, before),
  );
  const excerpts = query.data ?? [];
  if (excerpts.length === 0 && query.isError) {
    return (
      <Button
        label="Couldn’t load the last plan. Try again"
        variant="plain"
        isCompact
        onPress={() => query.refetch()}
      />
    );
  }
  if (excerpts.length === 0) return null;
  return (
    <View>
      {hasDivider && <Divider />}
      <PlanDisclosure key={`${patientId}:${before}`} excerpts={excerpts} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  toggleLabel: { flex: 1, paddingVertical: SPACING.sm },
  excerpt: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
