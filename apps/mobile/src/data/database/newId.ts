import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// expo-crypto's own `randomUUID` fails in a browser on a plain HTTP address.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
