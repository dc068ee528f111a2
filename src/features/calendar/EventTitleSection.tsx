import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatSessionTimes } from '../../domain/agenda';
import { formatEventTitle } from '../../domain/calendarEvent';
import { DEFAULT_DURATION_MIN } from '../../domain/session';
import type { CalendarTitleStyle } from '../../domain/settings';
import { Card, SectionTitle } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterProvider';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useSettings } from '../storage/StorageContext';

const TITLE_STYLE_OPTIONS: Option<CalendarTitleStyle>[] = [
  { value: 'name', label: 'Preferred name' },
  { value: 'initials', label: 'Initials only' },
];

const TITLE_STYLE_HINTS: Record<CalendarTitleStyle, string> = {
  name: 'A patient without a preferred name appears as initials.',
  initials: 'No name appears in your calendar.',
};

const EXAMPLE_PATIENT = { fullName: 'Samuel Rivera', preferredName: 'Sam' };

export function EventTitleSection(): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { calendarTitleStyle } = useSettings();
  const updateSettings = useUpdateSettings();
  const exampleSession = { startsAt: new Date(2000, 0, 1, 15).getTime(), durationMin: DEFAULT_DURATION_MIN };

  return (
    <>
      <SectionTitle>Event title</SectionTitle>
      <SegmentedControl
        label="Event title"
        options={TITLE_STYLE_OPTIONS}
        value={calendarTitleStyle}
        onChange={(titleStyle) => updateSettings({ calendarTitleStyle: titleStyle })}
      />
      <Card>
        <Text variant="caption" weight="semibold" color="textSecondary">
          Example for {EXAMPLE_PATIENT.fullName}, “{EXAMPLE_PATIENT.preferredName}”
        </Text>
        <View style={styles.event}>
          <Text weight="semibold" color="info">
            {formatEventTitle(EXAMPLE_PATIENT, calendarTitleStyle)}
          </Text>
          <Text variant="secondary" color="info" isTabular>
            {formatSessionTimes(exampleSession, formatter)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {TITLE_STYLE_HINTS[calendarTitleStyle]}
        </Text>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  event: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.infoSubtle,
  },
}));
