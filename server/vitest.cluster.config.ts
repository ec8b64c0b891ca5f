import {defineConfig} from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** The slow tests. They need SeaweedFS's `weed` and PostgreSQL's `pg_config` on PATH. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/cluster/**/*.test.ts'],
    exclude: [],
    // The notice concerns SDK releases after the locked one; docs/media.md tells operators.
    env: {AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true'},
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
