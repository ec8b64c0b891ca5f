// The entry point of `npm run subscription`. It needs only DATABASE_URL.
import {ConfigurationError} from './config.ts';
import {createDatabase} from './db/client.ts';
import {connectClient} from './db/connect.ts';
import {runSubscriptionCommand} from './modules/subscriptions/command.ts';
import {runEntryPoint} from './process.ts';

await runEntryPoint(async () => {
  if (!process.env.DATABASE_URL) {
    throw new ConfigurationError("Set DATABASE_URL to the server's database.");
  }
  const client = await connectClient(process.env.DATABASE_URL);
  try {
    console.log(await runSubscriptionCommand(createDatabase(client), process.argv.slice(2)));
  } finally {
    await client.end();
  }
});
