import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express, {type Router} from 'express';
import {resolvePackagePath} from '../paths.ts';
import {buildColorStylesheet} from './colorStylesheet.ts';

const staticDirectory = resolvePackagePath('web/static');

const staticFileNames = readdirSync(staticDirectory);
const colorStylesheet = buildColorStylesheet();

/** Changes whenever a file in `web/static` or a team color changes. */
const assetVersion = hash(
  'sha256',
  Buffer.concat([
    ...staticFileNames.map(name => readFileSync(path.join(staticDirectory, name))),
    Buffer.from(colorStylesheet),
  ]),
).slice(0, 10);

/** Files under this path are cached for a year. Templates receive it as `it.assetPath`. */
export const assetPath = `/assets/${assetVersion}`;

export function hasStaticFile(fileName: string): boolean {
  return staticFileNames.includes(fileName);
}

export function createAssetRouter(): Router {
  const fontDirectory = resolvePackagePath('node_modules/@fontsource/poppins/files');
  const permanentCaching = {maxAge: '1y', immutable: true};
  const router = express.Router();
  router.use('/fonts', express.static(fontDirectory, permanentCaching));
  router.use(compression());
  router.get('/:version/colors.css', (request, response) => {
    const isCurrent = request.params.version === assetVersion;
    response.set('Cache-Control', isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache');
    response.type('css').send(colorStylesheet);
  });
  router.use(`/${assetVersion}`, express.static(staticDirectory, permanentCaching));
  // No version, or that of another release during a deployment: revalidated on every use.
  router.use(/^(\/[0-9a-f]{10})?(?=\/)/, express.static(staticDirectory));
  return router;
}
