import { type Language } from '@curve-sketch/language/catalogue';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

void SplashScreen.preventAutoHideAsync();

/** Keeps what surrounds the app in step with it: on a phone, the splash screen stays until there is something to show. */
export function useHost(_language: Language, isReady: boolean): void {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
