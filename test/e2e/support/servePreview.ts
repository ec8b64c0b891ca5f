import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Builds the preview for PITCHKEY_SERVER_URL and serves it at PITCHKEY_PREVIEW_URL. */
export default async function servePreview() {
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'pitchkey-preview-'));
  const config = {configFile: 'dev/preview/vite.config.mts', logLevel: 'error', build: {outDir}};
  await build(config);
  const server = await preview({...config, preview: {host: '127.0.0.1', port: 0}});
  process.env.PITCHKEY_PREVIEW_URL = server.resolvedUrls.local[0];
  return async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
}
