import '../../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext, type AppPlatform } from '@/contexts/PlatformContext';
import { RecordsContext } from '@/contexts/RecordsContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useRecordsLifecycle } from '@/hooks/useRecordsLifecycle';
import { useSettings } from '@/hooks/useSettings';
import { RecordStore } from '@/services/records/RecordStore';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

// The splash screen stays up until the first screen can be drawn in the learner's theme.
void preventAutoHideAsync();

function ThemedApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const haveRecordsLoaded = useRecordsLifecycle();
  const { theme } = useSettings();
  const [hasCrashed, setHasCrashed] = useState(false);
  // After a font error the app is still usable in the system font.
  const isReady = haveRecordsLoaded && (areFontsLoaded || fontError !== null);
  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary onError={() => setHasCrashed(true)}>
        {isReady && <RootNavigator isRecoveringFromCrash={hasCrashed} />}
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  const [store] = useState(() => new RecordStore(platform.storage));
  return (
    <PlatformContext value={platform}>
      <RecordsContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RecordsContext>
    </PlatformContext>
  );
}
