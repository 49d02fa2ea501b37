import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_CONTENT_URL?.trim().replace(/\/+$/, '');

/** The address under which `content/` lies. Null means that the app uses the bundled content. */
export const backendAddress: string | null = configured || (Platform.OS === 'web' && !__DEV__ ? location.origin : null);
