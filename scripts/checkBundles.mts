// Builds both platforms' release bundles and the debug entry point, and compiles each with Hermes.
// Fails if a release bundle holds development or test code, or uses a global that a phone lacks.
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^(dev|test|server)\/|^src\/.*\.test\./;
/** Hermes' compiler does not know these, and they exist when the app runs. */
const RUNTIME_GLOBALS = `
  AbortController Blob FileReader FormData Headers Promise Request Response URL URLSearchParams
  WeakRef WebSocket XMLHttpRequest cancelAnimationFrame cancelIdleCallback clearImmediate
  clearInterval clearTimeout fetch nativeFabricUIManager queueMicrotask requestAnimationFrame
  requestIdleCallback setImmediate setInterval setTimeout`.match(/\w+/g)!;
const LIBRARY_GLOBALS = [
  'jest', // Reanimated's test helpers, which the app never calls.
  'localStorage', // tus-js-client probes it inside a `try`.
  'REACT_NAVIGATION_DEVTOOLS', // React Navigation defines it on `globalThis`.
];
const hermesDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`;
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-bundles-'));

/**
 * Hermes rejects syntax and regular expressions that it cannot run, and warns of each undeclared
 * global, unless the bundle first tests that global with `typeof`.
 */
function compileBundle(bundlePath: string): void {
  const options = ['-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];
  const {status, stderr, error} = spawnSync(hermesCompiler, options, {encoding: 'utf8'});
  if (status !== 0) {
    throw new Error(`hermesc exited with status ${status}:\n${stderr}`, {cause: error});
  }
  const unknownGlobals = [...stderr.matchAll(/the variable "(.+?)" was not declared/g)]
    .map(([, name = '']) => name)
    .filter(name => ![...RUNTIME_GLOBALS, ...LIBRARY_GLOBALS].includes(name));
  if (unknownGlobals.length > 0) {
    throw new Error(`${stderr}\nThe bundle uses the undeclared globals [${unknownGlobals}]`);
  }
}

/** Resolves to the paths of the bundle's source files. */
async function buildBundle(platform: string, entryFile: string): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': entryFile,
    '--bundle-output': bundlePath,
    '--assets-dest': outputDirectory,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync('react-native', ['bundle', ...Object.entries(options).flat()], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  compileBundle(bundlePath);
  const sourceMap: {sources: string[]} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.map(source => path.relative('.', source));
}

try {
  for (const platform of ['android', 'ios']) {
    const sources = await buildBundle(platform, 'index.js');
    const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
    if (!sources.includes('App.tsx') || forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle lacks App.tsx or holds [${forbiddenSources}]`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
  console.log(`dev/index.ts: ${(await buildBundle('ios', 'dev/index.ts')).length} modules`);
} finally {
  await rm(outputDirectory, {recursive: true});
}
