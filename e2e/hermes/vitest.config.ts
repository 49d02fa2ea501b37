import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['e2e/hermes/*.hermes.ts'], testTimeout: 180_000 } });
