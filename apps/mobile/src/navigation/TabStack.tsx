import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useMessages, useReducedMotion } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { titles } from './messages';
import { type RouteName, type Routes, type Tab } from './routes';
import { screens } from './screens';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<Routes>();

const screenLayout = ({ children }: { readonly children: ReactElement }): ReactElement => (
  <View role="main" style={styles.fill}>
    <ErrorBoundary>{children}</ErrorBoundary>
  </View>
);

export function TabStack({ home, paths }: Tab): ReactElement {
  const t = useMessages(titles);
  const animation = useReducedMotion() ? 'none' : 'default';
  // On the web a tab in the background would otherwise stay within reach of the Tab key.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.fill, isHidden && styles.hidden]}>
      <Stack.Navigator
        initialRouteName={home}
        screenOptions={{ ...stackOptions, animation }}
        screenLayout={screenLayout}
      >
        {(Object.keys(paths) as RouteName[]).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screens[name] as ComponentType}
            options={{ title: t(name) }}
          />
        ))}
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
