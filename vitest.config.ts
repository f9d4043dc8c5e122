import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: ['core', 'server', 'grib'].map((name) => ({
      test: {
        name,
        include: [`tests/${name}/**/*.test.ts`],
        setupFiles: ['tests/support/seedProperties.ts'],
        globalSetup: name === 'core' ? [] : ['tests/support/requirePostgres.ts'],
        // A zone far from Israel's, so that nothing passes by leaning on the machine's own.
        env: { TZ: 'America/New_York' },
        testTimeout: 60_000,
        hookTimeout: 60_000,
      },
    })),
  },
});
