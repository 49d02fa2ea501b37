import { configure } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { runInThisContext } from 'node:vm';
import { wipeDisk } from './nativeSqlite';

jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
// It would open a socket to a development server.
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

// Expo's fetch needs native code. Node's takes its place, so that tests can talk to real servers.
Object.assign(globalThis, runInThisContext('({ fetch, AbortController })'));

// The preset's stand-in for TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

// Hermes has none of these, so a missing polyfill fails here and not on a phone.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Locale');
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true, writable: true });
require('../../src/polyfills');

// A phone that is never idle prefetches nothing, so a test loads only the screens that it opens.
Object.assign(globalThis, { requestIdleCallback: jest.fn() });

configure({ asyncUtilTimeout: 40_000 });
afterAll(wipeDisk);
