import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AgendaScreen } from '../features/agenda/AgendaScreen';
import { DocumentListScreen } from '../features/documents/DocumentListScreen';
import { PatientListScreen } from '../features/patients/PatientListScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme/ThemeContext';
import { SPACING } from '../ui/theme/tokens';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes/RootRoutes';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Patients: Users,
  Sessions: CalendarDays,
  Documents: FileText,
  Settings,
};

const Tabs = createBottomTabNavigator<TabRoutes>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon glyph={TAB_ICONS[name as keyof TabRoutes]} size={24} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxScale={1.15}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Patients" component={PatientListScreen} />
      <Tabs.Screen name="Sessions" component={AgendaScreen} />
      <Tabs.Screen name="Documents" component={DocumentListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
}));
