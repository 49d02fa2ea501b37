import type { Paint } from '@curve-sketch/core/plot';

/** The colours that the app, the console and the printed page have in common. */
export const plotPalettes: Readonly<Record<'light' | 'dark', Readonly<Record<Paint, string>>>> = {
  light: {
    page: '#FFFFFF',
    ink: '#14202E',
    quiet: '#4F5D6E',
    rule: '#D9E0E7',
    outline: '#77859A',
    zero: '#1447B8',
    extremum: '#B4410C',
    inflection: '#7A2FB0',
    f1: '#0B7068',
    f2: '#A1246B',
    aid: '#7A5A00',
  },
  dark: {
    page: '#12171C',
    ink: '#ECF0F3',
    quiet: '#A5B1BD',
    rule: '#2F3A45',
    outline: '#76838F',
    zero: '#8FB4FF',
    extremum: '#FFAB70',
    inflection: '#D3A6FF',
    f1: '#5FD6C8',
    f2: '#FF9BCF',
    aid: '#E8C55A',
  },
};
