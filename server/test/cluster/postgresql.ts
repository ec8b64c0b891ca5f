import {execFile} from 'node:child_process';
import {chown, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {findFreePorts} from './freePorts.ts';

const executeFile = promisify(execFile);

async function readOutput(command, ...commandArguments) {
  return (await executeFile(command, commandArguments)).stdout.trim();
}

const programDirectory = await readOutput('pg_config', '--bindir');

export function runPostgresProgram(name, programArguments, options = {}) {
  return executeFile(path.join(programDirectory, name), programArguments, options);
}

/** PostgreSQL refuses to run as root. */
async function getOwner() {
  if (process.getuid() !== 0) {
    return {uid: process.getuid(), gid: process.getgid()};
  }
  const getId = async flag => Number(await readOutput('id', flag, 'postgres'));
  return {uid: await getId('-u'), gid: await getId('-g')};
}

/** Starts a PostgreSQL of the test's own on loopback, which it can stop and start. */
export async function startPrivatePostgres() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-postgresql-'));
  const owner = await getOwner();
  await chown(directory, owner.uid, owner.gid);
  const [port] = await findFreePorts(1);
  const run = (name, ...programArguments) =>
    runPostgresProgram(name, ['--pgdata=data', ...programArguments], {cwd: directory, ...owner});
  let isRunning = false;

  async function start() {
    const options = `--options=-h 127.0.0.1 -p ${port} -k ${directory}`;
    await run('pg_ctl', 'start', '--log=log', options).catch(async cause => {
      const log = await readFile(path.join(directory, 'log'), 'utf8');
      throw new Error(`PostgreSQL did not start:\n${log.slice(-2_000)}`, {cause});
    });
    isRunning = true;
  }

  /** `fast` is an orderly shutdown. `immediate` is a crash, which the next start recovers from. */
  async function stop(mode = 'fast') {
    await run('pg_ctl', 'stop', `--mode=${mode}`);
    isRunning = false;
  }

  onTestFinished(async () => {
    if (isRunning) {
      await stop('immediate');
    }
    await rm(directory, {recursive: true});
  });
  await run('initdb', '--username=pitchkey', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {url: `postgresql://pitchkey@127.0.0.1:${port}/postgres`, start, stop};
}
