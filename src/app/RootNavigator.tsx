import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { useRecordStore } from '@/contexts/RecordsContext';
import { useThemeName } from '@/contexts/ThemeContext';
import type { RootStackParams } from '@/hooks/useAppNavigation';
import { AboutContentScreen } from '@/screens/AboutContentScreen';
import { PaperScreen } from '@/screens/PaperScreen';
import { PracticeSetupScreen } from '@/screens/PracticeSetupScreen';
import { QuestionScreen } from '@/screens/QuestionScreen';
import { ReviewListScreen } from '@/screens/ReviewListScreen';
import { SessionScreen } from '@/screens/SessionScreen';
import { SolutionScreen } from '@/screens/SolutionScreen';
import { TopicDetailScreen } from '@/screens/TopicDetailScreen';
import { TopicListScreen } from '@/screens/TopicListScreen';
import { VisualizerScreen } from '@/screens/VisualizerScreen';
import { createNavigationTheme } from '@/theme/libraryThemes';

import { LINKING } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

interface RootNavigatorProps {
  /** Ignores the launch link and any active session, since either may have caused the crash. */
  isRecoveringFromCrash: boolean;
}

export function RootNavigator({ isRecoveringFromCrash }: RootNavigatorProps): ReactNode {
  const store = useRecordStore();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const themeName = useThemeName();
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);

  function handleReady(): void {
    const activeSession = store.getRecords().history.getActiveSession();
    // A launch without a link starts on Home. A linked screen is left in front.
    const routeName: string | undefined = navigationRef.getCurrentRoute()?.name;
    if (activeSession && routeName === 'Home' && !isRecoveringFromCrash) {
      navigationRef.navigate('Session', { sessionId: activeSession.id });
    }
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      initialState={isRecoveringFromCrash ? HOME_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TopicList" component={TopicListScreen} />
        <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
        <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
        <Stack.Screen name="Solution" component={SolutionScreen} />
        <Stack.Screen name="Paper" component={PaperScreen} />
        <Stack.Screen name="ReviewList" component={ReviewListScreen} />
        <Stack.Screen name="AboutContent" component={AboutContentScreen} />
        {/* On recent iOS the back swipe covers the whole screen, and would steal drags. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Visualizer" component={VisualizerScreen} />
          <Stack.Screen name="Session" component={SessionScreen} />
          <Stack.Screen name="Question" component={QuestionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
