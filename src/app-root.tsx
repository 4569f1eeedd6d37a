import './global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { type AppServices, ServicesContext } from '@/lib/services';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

type AppRootProps = {
  services: AppServices;
  /** Drawn over every screen, for a service that has UI of its own. */
  children?: ReactNode;
};

export function AppRoot({ services, children }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });

  useEffect(() => {
    if (areFontsLoaded) {
      SplashScreen.hide();
    }
  }, [areFontsLoaded]);

  if (fontError) {
    throw fontError;
  }
  if (!areFontsLoaded) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ExpoRoot context={routeContext} />
            {children}
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
