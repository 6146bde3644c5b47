import '../../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext, type AppPlatform } from '@/contexts/PlatformContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { RootNavigator } from './RootNavigator';

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  const [areFontsLoaded] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider preference="system">{areFontsLoaded && <RootNavigator />}</ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
