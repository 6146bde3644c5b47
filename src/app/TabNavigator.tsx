import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/contexts/ThemeContext';
import type { TabParams } from '@/hooks/useAppNavigation';
import { ExamBankScreen } from '@/screens/ExamBankScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { PracticeScreen } from '@/screens/PracticeScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabParams>();

/** The default height clips the descenders of Poppins. */
const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParams, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Practice: { focused: 'create', unfocused: 'create-outline' },
  Exams: { focused: 'document-text', unfocused: 'document-text-outline' },
  Progress: { focused: 'stats-chart', unfocused: 'stats-chart-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

export function TabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function getTabOptions(tabName: keyof TabParams): BottomTabNavigationOptions {
    const icons = TAB_ICONS[tabName];
    return {
      headerShown: false,
      // Five labels fill a small phone's width, so any scaling would truncate them.
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: palette.quiet,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontSize: 12, lineHeight: 18 },
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icons.focused : icons.unfocused}
          color={focused ? 'accent' : 'quiet'}
        />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Exams" component={ExamBankScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
