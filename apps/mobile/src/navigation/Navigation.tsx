import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useMessages, useTheme } from '../ui';
import { prefetchScreens } from './lazyScreen';
import { linking } from './linking';
import { messages } from './messages';
import { type TabName, type TabRoutes, tabs } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function Navigation(): ReactElement {
  const t = useMessages(messages);
  const { isDark, colors } = useTheme();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.ink,
        background: colors.page,
        card: colors.page,
        text: colors.ink,
        border: colors.rule,
        notification: colors.wrong,
      },
    }),
    [isDark, colors],
  );

  useEffect(() => {
    let isWanted = isReady;
    void prefetchScreens(() => isWanted);
    return () => {
      isWanted = false;
    };
  }, [isReady]);

  useEffect(() => {
    if (!isReady) return;
    // Without its code there is no sync, and the stored content stays as it is.
    const started = import('../data/content/sync').then(
      ({ startContentSync }) => startContentSync(),
      () => undefined,
    );
    return () => void started.then((stop) => stop?.());
  }, [isReady]);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options, route) =>
          route?.name === 'Input' || !options?.title ? t('appName') : `${options.title} – ${t('appName')}`,
      }}
      onReady={() => setReady(true)}
    >
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {(Object.keys(tabs) as TabName[]).map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabStack {...tabs[name]} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
