import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobile = join(root, 'apps/mobile');
export const dist = join(root, 'dist');
