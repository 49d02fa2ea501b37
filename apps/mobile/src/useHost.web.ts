import { type Language } from '@curve-sketch/language/catalogue';
import { useEffect } from 'react';

export function useHost(language: Language): void {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
