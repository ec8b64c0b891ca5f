import {closeOnShutdownSignal, runEntryPoint} from '../src/process.ts';
import {createDatabaseIfMissing, getDevelopmentDatabaseUrl} from './databases.ts';
import {demoLeader, demoMember} from './demo/people.ts';
import {loadDemoData} from './demo/loadDemoData.ts';
import {loadEnvironmentFile} from './environmentFile.ts';
import {startDevServer} from './devServer.ts';

await runEntryPoint(async () => {
  loadEnvironmentFile();
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({...process.env, DATABASE_URL: databaseUrl}, email =>
    console.log(`Email to ${email.to}: ${email.subject}`),
  );
  await loadDemoData(server.dependencies);
  console.log(`Server: ${server.dependencies.config.PUBLIC_URL}`);
  console.log(`Sign in as ${demoLeader.email} or ${demoMember.email}. The code is printed here.`);
  await closeOnShutdownSignal(server);
});
