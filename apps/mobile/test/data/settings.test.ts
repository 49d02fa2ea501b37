import { refuseWrites, wipeDisk } from '../support/nativeSqlite';

type SettingsModule = typeof import('../../src/data/settings');

function startOn(...locales: [languageCode: string, decimalSeparator: string][]): SettingsModule {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => locales.map(([languageCode, decimalSeparator]) => ({ languageCode, decimalSeparator })),
  }));
  return require('../../src/data/settings');
}

beforeEach(wipeDisk);

test('settings start from the device', () => {
  expect(startOn(['de', ',']).getSettings()).toMatchObject({
    language: 'de',
    decimalSeparator: 'comma',
    quadratic: 'pq',
  });
  expect(startOn(['de', '.']).getSettings()).toMatchObject({ language: 'de', decimalSeparator: 'point' });
  expect(startOn(['fr', ',']).getSettings()).toMatchObject({
    language: 'en',
    decimalSeparator: 'comma',
    quadratic: 'abc',
  });
  expect(startOn(['tr', ','], ['de', ','], ['en', '.']).getSettings().language).toBe('de');
});

test('a choice survives a restart, and what was not chosen still follows the device', () => {
  const { setSetting } = startOn(['en', '.']);
  expect([setSetting('quadratic', 'abc'), setSetting('showF1', true)]).toEqual([true, true]);
  expect(startOn(['de', ',']).getSettings()).toMatchObject({
    language: 'de',
    quadratic: 'abc',
    showF1: true,
    showF2: false,
  });
});

test('a choice applies even where it cannot be stored', () => {
  const { getSettings, setSetting } = startOn(['en', '.']);
  refuseWrites(true);
  expect(setSetting('language', 'de')).toBe(false);
  expect(getSettings().language).toBe('de');
});

test('a stored value that this version does not know is ignored', () => {
  startOn(['de', ',']).setSetting('language', 'fr' as 'de');
  expect(startOn(['de', ',']).getSettings().language).toBe('de');
});
