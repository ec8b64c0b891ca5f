// Builds both platforms' release bundles and the debug entry point, and compiles each with Hermes.
// Fails if a release bundle holds development or test code.
import {execFileSync} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^(dev|test|server)\/|^src\/.*\.test\./;
const hermesDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`;
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-bundles-'));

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
  // Hermes rejects syntax and regular expressions that it cannot run. `-w` omits its warnings
  // about globals that React Native defines at run time.
  const compilerOptions = ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`];
  execFileSync(hermesCompiler, [...compilerOptions, bundlePath], {stdio: 'inherit'});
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
