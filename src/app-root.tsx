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
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { type AppServices, ServicesContext } from '@/lib/services';

import { routeContext } from './route-context';

void SplashScreen.preventAutoHideAsync();

type AppRootProps = {
  services: AppServices;
  /** Drawn over every screen, for a service that has UI of its own. */
  children?: ReactNode;
};

/** Keep changing state out of this component: each render of ExpoRoot remounts every screen. */
export function AppRoot({ services, children }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });

  if (fontError) {
    throw fontError;
  }
  if (!areFontsLoaded) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      {/* Covers the white native root view, which shows while one navigator replaces another. */}
      <View className="flex-1 bg-background">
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
      </View>
    </ServicesContext>
  );
}
