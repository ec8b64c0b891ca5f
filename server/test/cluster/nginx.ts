import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import {onTestFinished, vi} from 'vitest';
import {resolvePackagePath} from '../../src/paths.ts';
import {createTemporaryDirectory} from '../support/serverProcess.ts';
import {findFreePorts} from './freePorts.ts';

const TEMPORARY_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Starts nginx before `server` with the configuration in the operations manual, without TLS. */
export async function startNginx(server) {
  const directory = await createTemporaryDirectory();
  const [port] = await findFreePorts(1);
  const manual = await readFile(resolvePackagePath('../docs/operations.md'), 'utf8');
  const site = /```nginx\n(.*?)```/s
    .exec(manual)[1]
    .replace('127.0.0.1:3000', new URL(server.url).host)
    .replace(/listen .*/, `listen 127.0.0.1:${port};`)
    .replace(/ssl_certificate.*/g, '');
  const temporaryPaths = TEMPORARY_PATH_NAMES.map(name => `${name}_temp_path ${name};`).join(' ');
  const configPath = path.join(directory, 'nginx.conf');
  await writeFile(
    configPath,
    `daemon off; master_process off; pid nginx.pid; events {} http { ${temporaryPaths} ${site} }`,
  );

  const child = spawn('nginx', ['-p', directory, '-c', configPath, '-e', 'error.log'], {
    stdio: 'inherit',
  });
  onTestFinished(async () => void (child.kill() && (await once(child, 'exit'))));
  const url = `http://127.0.0.1:${port}`;
  const client = supertest.agent(url);
  await vi.waitFor(() => client.get('/health').expect(200), 20_000);
  return {url, client};
}
