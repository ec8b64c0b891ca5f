// Builds the release bundle for both platforms, and fails if one holds development or test code.
import {execFileSync} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^(dev|test|server)\/|^src\/.*\.test\./;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-bundles-'));
try {
  for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const options = {
      '--platform': platform,
      '--dev': 'false',
      '--minify': 'false',
      '--entry-file': 'index.js',
      '--bundle-output': bundlePath,
      '--sourcemap-output': `${bundlePath}.map`,
    };
    execFileSync('react-native', ['bundle', ...Object.entries(options).flat()], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });

    const sourceMap: {sources: string[]} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const sources = sourceMap.sources.map(source => path.relative('.', source));
    const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
    if (!sources.includes('App.tsx') || forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle lacks App.tsx or holds [${forbiddenSources}]`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
} finally {
  await rm(outputDirectory, {recursive: true});
}
