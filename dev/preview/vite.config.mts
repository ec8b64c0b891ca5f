import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, loadEnv, type Plugin} from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');

/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated needs its Babel plugin in the browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => {
  const environment = loadEnv(mode, projectDirectory, ['PORT', 'PITCHKEY_']);
  const serverUrl =
    environment.PITCHKEY_SERVER_URL ?? `http://localhost:${environment.PORT || 3000}`;
  const globals = {global: 'globalThis', __DEV__: String(mode === 'development')};
  return {
    root: import.meta.dirname,
    cacheDir: path.join(projectDirectory, 'node_modules/.vite'),
    clearScreen: false,
    plugins: [workletsPlugin],
    define: {...globals, 'import.meta.env.PITCHKEY_SERVER_URL': JSON.stringify(serverUrl)},
    resolve: {extensions, alias: {'react-native': 'react-native-web'}},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        shimMissingExports: true,
        plugins: [workletsPlugin],
        transform: {define: globals},
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes, shimMissingExports: true},
    },
  };
});
