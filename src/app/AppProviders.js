import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TamaguiProvider } from 'tamagui';
import { PhoneFrame } from '../components/PhoneFrame.js';
import { toastConfig } from '../components/toastConfig.js';
import { fontAssets } from '../theme/fonts.js';
import { tamaguiConfig } from '../theme/tamaguiConfig.js';
import { space } from '../theme/tokens.js';
import { CrashScreen } from './CrashScreen.js';

const TOAST_DURATION_MS = 7000;

function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + space[2]}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

export function AppProviders({ children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender) hideAsync();
  }, [canRender]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
            <StatusBar style="light" />
            <PhoneFrame>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                {canRender ? children : null}
              </ErrorBoundary>
              <ToastHost />
            </PhoneFrame>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
