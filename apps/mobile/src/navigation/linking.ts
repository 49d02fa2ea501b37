import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { APP_PREFIX, type Tab, type TabRoutes, tabs } from './routes';

const config = {
  screens: Object.fromEntries(
    Object.entries<Tab>(tabs).map(([name, { home, paths }]) => [name, { initialRouteName: home, screens: paths }]),
  ),
} as LinkingOptions<TabRoutes>['config'];

export const linking: LinkingOptions<TabRoutes> = { prefixes: [APP_PREFIX], config, getStateFromPath };
