import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {onTestFinished, vi} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {startSmtpInbox} from '../../dev/smtpInbox.ts';
import {resolvePackagePath} from '../../src/paths.ts';

const SOURCE_COMMAND = [process.execPath, '--import', 'tsx', 'src/main.ts'];

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-test-'));
  onTestFinished(() => rm(directory, {recursive: true, force: true}));
  return directory;
}

async function createDatabaseUrl() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

/** A database, a media directory and an SMTP inbox that last until the end of the test. */
export async function createInstallation(overrides = {}) {
  const inbox = await startSmtpInbox();
  onTestFinished(() => inbox.close());
  const directory = await createTemporaryDirectory();
  const environment = {
    DATABASE_URL: overrides.DATABASE_URL ?? (await createDatabaseUrl()),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://pitchkey.example',
    SECRET_KEY: 'test-only-secret-key-0123456789-0123456789',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@pitchkey.example',
    OPERATOR_NAME: 'Pitchkey',
    OPERATOR_EMAIL: 'hello@pitchkey.example',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    ...overrides,
  };
  return {environment, inbox};
}

/** Starts the release entry point in its own process group, which is killed after the test. */
export async function startServerProcess(
  installation,
  {command = SOURCE_COMMAND, cwd = resolvePackagePath('.')} = {},
) {
  // PGPORT, PGPASSWORD and the like complete DATABASE_URL.
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|PG[A-Z]+)$/.test(name),
  );
  const env = {
    ...Object.fromEntries(inheritedVariables),
    TMPDIR: await createTemporaryDirectory(),
    ...installation.environment,
  };
  const child = spawn(command[0], command.slice(1), {cwd, env, detached: true});
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const closed = once(child, 'close');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  /** Signals the server and its children, as systemd does, and returns the exit code. */
  async function stop(signal) {
    if (isRunning()) {
      process.kill(-child.pid, signal);
    }
    return (await closed)[0];
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  const port = await vi.waitUntil(
    () => {
      if (!isRunning()) {
        throw new Error(`The server exited during start-up:\n${output}`);
      }
      return /"port":(\d+),"msg":"Listening"/.exec(output)?.[1];
    },
    {timeout: 50_000, interval: 10},
  );
  const url = `http://127.0.0.1:${port}`;
  return {
    ...installation,
    url,
    pid: child.pid,
    temporaryDirectory: env.TMPDIR,
    client: supertest.agent(url),
    getOutput: () => output,
    stop,
  };
}
