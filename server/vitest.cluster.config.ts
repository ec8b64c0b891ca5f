import {defineConfig} from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** The tests that need SeaweedFS's `weed` on PATH. */
export default defineConfig({
  test: {...baseConfig.test, include: ['test/cluster/**/*.test.ts'], exclude: []},
});
