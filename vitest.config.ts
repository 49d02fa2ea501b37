import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/console,apps/cli}/test/**/*.test.{ts,tsx}'],
    // A guard against hangs only: speed is measured in bench/.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
