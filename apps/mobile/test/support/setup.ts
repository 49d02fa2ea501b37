import { configure } from '@testing-library/react-native';
import { wipeDisk } from './nativeSqlite';

jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Hermes has none of these, so a missing polyfill fails here and not on a phone.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Locale');
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true, writable: true });
require('../../src/polyfills');

// A phone that is never idle prefetches nothing, so a test loads only the screens that it opens.
Object.assign(globalThis, { requestIdleCallback: jest.fn() });

configure({ asyncUtilTimeout: 60_000 });
afterAll(wipeDisk);
