import { DarkTheme, DefaultTheme, type Theme } from 'expo-router/react-navigation';
import { useUniwind } from 'uniwind';

import { useThemeColor } from './theme';

export function useNavigationTheme(): Theme {
  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;

  return {
    ...baseTheme,
    colors: {
      primary: useThemeColor('accent'),
      background: useThemeColor('background'),
      card: useThemeColor('background'),
      text: useThemeColor('foreground'),
      border: useThemeColor('border'),
      notification: useThemeColor('danger'),
    },
  };
}
