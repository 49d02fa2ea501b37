const light = {
  page: '#FFFFFF',
  panel: '#F2F5F8',
  ink: '#14202E',
  quiet: '#4F5D6E',
  rule: '#D9E0E7',
  outline: '#77859A',
  accent: '#1447B8',
  right: '#146C3A',
  wrong: '#B3261E',
  scrim: '#14202E99',
  zero: '#1447B8',
  extremum: '#B4410C',
  inflection: '#7A2FB0',
  f1: '#0B7068',
  f2: '#A1246B',
  aid: '#7A5A00',
};

export type ColorName = keyof typeof light;
export type Colors = Readonly<Record<ColorName, string>>;

const dark: Colors = {
  page: '#12171C',
  panel: '#1C242C',
  ink: '#ECF0F3',
  quiet: '#A5B1BD',
  rule: '#2F3A45',
  outline: '#76838F',
  accent: '#8FB4FF',
  right: '#6FD49A',
  wrong: '#FF9D94',
  scrim: '#000000B3',
  zero: '#8FB4FF',
  extremum: '#FFAB70',
  inflection: '#D3A6FF',
  f1: '#5FD6C8',
  f2: '#FF9BCF',
  aid: '#E8C55A',
};

export const palettes: Readonly<Record<'light' | 'dark', Colors>> = { light, dark };
