import { type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { typography } from '../ui';

/** Phones use the platform's own header. */
export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: typography.heading.fontFamily, fontSize: 20 },
};
