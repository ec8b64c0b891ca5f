import {ConfigurationError} from '../config.ts';
import {createDatabase, type Database} from '../db/client.ts';
import {connectClient} from '../db/connect.ts';
import {runEntryPoint} from '../process.ts';

type Command = (database: Database, args: string[]) => Promise<string>;

/** Runs an operator's command with the process's arguments, and prints the line that it returns. */
export function runCommand(command: Command): Promise<void> {
  return runEntryPoint(async () => {
    if (!process.env.DATABASE_URL) {
      throw new ConfigurationError("Set DATABASE_URL to the server's database.");
    }
    const client = await connectClient(process.env.DATABASE_URL);
    try {
      console.log(await command(createDatabase(client), process.argv.slice(2)));
    } finally {
      await client.end();
    }
  });
}
