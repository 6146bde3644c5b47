import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useThemeName } from '@/contexts/ThemeContext';
import type { RootStackParams } from '@/hooks/useAppNavigation';
import { VisualizerScreen } from '@/screens/VisualizerScreen';
import { createNavigationTheme } from '@/theme/libraryThemes';

const Stack = createNativeStackNavigator<RootStackParams>();

const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['slopewise://'],
  config: { screens: { Visualizer: 'visualizer/:visualizerId' } },
};

export function RootNavigator(): ReactNode {
  const themeName = useThemeName();
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  return (
    <NavigationContainer theme={theme} linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* On recent iOS the back swipe covers the whole screen, and would steal drags. */}
        <Stack.Screen
          name="Visualizer"
          component={VisualizerScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
