// Runs a command against a temporary server with the demo team, whose address it passes in
// PITCHKEY_SERVER_URL. Usage: npm run with-server -- <command> [arguments]
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ConfigurationError} from '../src/config.ts';
import {runEntryPoint, waitForShutdownSignal} from '../src/process.ts';
import {loadDemoData} from './demo/loadDemoData.ts';
import {loadEnvironmentFile} from './environmentFile.ts';
import {startTemporaryServer} from './temporaryServer.ts';

await runEntryPoint(async () => {
  loadEnvironmentFile();
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    throw new ConfigurationError('Usage: npm run with-server -- <command> [arguments]');
  }
  const server = await startTemporaryServer();
  try {
    await loadDemoData(server.dependencies);
    const child = spawn(command, commandArguments, {
      // npm sets INIT_CWD to the directory that it was called from.
      cwd: process.env.INIT_CWD,
      env: {...process.env, PITCHKEY_SERVER_URL: server.url},
      stdio: 'inherit',
    });
    void waitForShutdownSignal().then(() => child.kill());
    const [exitCode] = await once(child, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await server.close();
  }
});
