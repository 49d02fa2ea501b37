import { StatusBar } from 'expo-status-bar';
import { type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSettings } from './data/settings';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { useHost } from './useHost';
import { ConfirmHost, LocaleProvider, ThemeProvider, useFontsSettled } from './ui';

export function App(): ReactElement | null {
  const { language, decimalSeparator } = useSettings();
  const isReady = useFontsSettled();
  useHost(language, isReady);
  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <LocaleProvider language={language} decimalSeparator={decimalSeparator}>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <Navigation />
            <ConfirmHost />
          </ErrorBoundary>
        </LocaleProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
