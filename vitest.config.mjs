import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Slow, and with no day among their checks. Every other file runs in both zones, so a new one does too. */
const ONE_ZONE_ONLY = [
  'app.config.test.ts',
  'nativeModules.test.ts',
  'modules/**',
  'lib/domain/{parse/properties,settlement/settle}.test.ts',
  'lib/services/cash/replay.test.ts',
  'lib/services/sync/{brokenMerge,killed,simulation}.test.ts',
  'lib/services/sync/{restore,sharedTrip}/histories.test.ts',
  'lib/storage/queries/settlement.test.ts',
  'scripts/speech/*',
];

const inZone = (TZ, exclude = []) => ({ extends: true, test: { name: TZ, env: { TZ }, exclude } });

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['*.test.ts', '{lib,modules,scripts}/**/*.test.ts', 'test/*.test.ts'],
    setupFiles: ['test/seedProperties.ts'],
    // Loading the modules anew for each file would take a fifth of the time. Tests restore what they mock.
    isolate: false,
    testTimeout: 120_000,
    // Far to each side of UTC, where a day read from the wrong clock is a different day.
    projects: [inZone('Pacific/Auckland', ONE_ZONE_ONLY), inZone('America/Los_Angeles')],
  },
});
