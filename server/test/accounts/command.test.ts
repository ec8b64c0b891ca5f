import {expect, test} from 'vitest';
import {runDeleteAccountCommand} from '../../src/modules/operator/deleteAccountCommand.ts';
import {findTablesContaining} from '../support/databaseScan.ts';
import {createLeader, createMember} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

test('the command deletes the account of an email', async () => {
  const member = await createMember(await createLeader());
  await runDeleteAccountCommand(database, [member.email]);
  await expect.poll(() => findTablesContaining(member.email)).toEqual([]);
});

test('the command refuses a leader', async () => {
  const {email} = await createLeader();
  await expect(runDeleteAccountCommand(database, [email])).rejects.toThrow('leads a team');
});

test('the command refuses an unknown email', async () => {
  await expect(runDeleteAccountCommand(database, ['nobody@example.com'])).rejects.toThrow(
    'no account',
  );
});
