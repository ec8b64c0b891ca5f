import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Environment} from '../src/config.ts';
import {createTemporaryDatabase} from './databases.ts';
import {startDevServer, type DevServer} from './devServer.ts';

/** Starts a development server on a free loopback port. Closing it deletes all of its data. */
export async function startTemporaryServer(environment: Environment = {}): Promise<DevServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-media-'));
  const server = await startDevServer({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  return {
    ...server,
    async close() {
      await server.close();
      await database.drop();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
