import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, palettes } from './colors';
import { sizes } from './tokens';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

const light: Theme = { isDark: false, colors: palettes.light };
const dark: Theme = { isDark: true, colors: palettes.dark };
const ThemeContext = createContext(light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);

export const useIsWide = (): boolean => useWindowDimensions().width >= sizes.wide;

/** A phone on its side: there is room beside the content, and none above or below. */
export function useIsFlat(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width >= 560;
}
