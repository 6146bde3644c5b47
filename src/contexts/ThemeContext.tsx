import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from '@/theme/libraryThemes';
import { PALETTES, type Palette, type ThemeName } from '@/theme/tokens';

const ThemeNameContext = createContext<ThemeName>('dark');

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  preference: ThemeName | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);
  const colorVariables = useMemo(() => createColorVariables(PALETTES[themeName]), [themeName]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[themeName].page);
  }, [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page" style={colorVariables}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
