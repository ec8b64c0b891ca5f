import {parseArgs} from 'node:util';
import {z} from 'zod';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {endUserGrant, setUserGrant} from '../subscriptions/grants.ts';
import {setTeamGrant} from '../teams/grant.ts';
import {emailSchema} from '../users/schemas.ts';

const USAGE = `Usage:
  subscription grant (--email <email> | --team-of <leader's email>) --until <YYYY-MM-DD>
  subscription end (--email <email> | --team-of <leader's email>)`;

const lastDaySchema = z.iso
  .date('Expected a date as YYYY-MM-DD')
  .transform(day => new Date(`${day}T23:59:59.999Z`))
  .refine(expiresAt => expiresAt > new Date(), 'Expected today or a later date');

const targetShape = {email: emailSchema.optional(), 'team-of': emailSchema.optional()};

const commandSchema = z.discriminatedUnion('action', [
  z.strictObject({action: z.literal('grant'), until: lastDaySchema, ...targetShape}),
  z.strictObject({action: z.literal('end'), ...targetShape}),
]);

function parseCommand(args: string[]): z.output<typeof commandSchema> {
  const {positionals, values} = parseArgs({
    args,
    strict: false,
    options: {email: {type: 'string'}, 'team-of': {type: 'string'}, until: {type: 'string'}},
  });
  const result = commandSchema.safeParse({...values, action: positionals.join(' ')});
  if (!result.success) {
    throw new ConfigurationError(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  }
  return result.data;
}

/** Runs the operator's command line `args`, and returns the line to print. */
export async function runSubscriptionCommand(database: Database, args: string[]): Promise<string> {
  const command = parseCommand(args);
  const {email, 'team-of': leaderEmail} = command;
  const expiresAt = command.action === 'grant' ? command.until : new Date();
  const outcome = `${command.action === 'grant' ? 'ends' : 'ended'} at ${expiresAt.toISOString()}`;

  if (email && !leaderEmail) {
    await (command.action === 'grant'
      ? setUserGrant(database, email, expiresAt)
      : endUserGrant(database, email));
    return `The grant for ${email} ${outcome}.`;
  }
  if (leaderEmail && !email) {
    const teamName = await setTeamGrant(database, leaderEmail, expiresAt);
    return `The grant for the team ${JSON.stringify(teamName)} ${outcome}.`;
  }
  throw new ConfigurationError(`Expected exactly one of --email and --team-of\n\n${USAGE}`);
}
