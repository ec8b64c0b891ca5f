import {defineConfig} from 'vitest/config';
import {loadEnvironmentFile} from './dev/environmentFile.ts';

loadEnvironmentFile();

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/cluster'],
    setupFiles: ['test/support/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {requireAssertions: true, poll: {timeout: 20_000}},
  },
});
