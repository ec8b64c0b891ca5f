import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createDraft,
  createShare,
  downloadItemFile,
  openLink,
  postShare,
  queryRows,
  signInLeader,
  uploadDraft,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {connectSocketTo} from '../support/socketClient.ts';
import {postUpload} from '../support/tusClient.ts';

const recipientName = 'Wilhelmina';
const deviceToken = 'device-token-of-the-leader';

async function useProduct(server, leader) {
  await connectSocketTo(server, leader);
  await leader.client.put('/device-token').send({token: deviceToken, platform: 'ios'}).expect(204);
  const share = await createShare(leader, {recipientName});
  await openLink(server, share).expect(200);
  await leader.client.get('/shares').query({search: recipientName}).expect(200);
  await downloadItemFile(leader, await uploadDraft(leader, generatePdf()));
  return share;
}

async function causeRefusals(server, {email, code, token}) {
  await server.client.post('/auth/verify').send({email, code}).expect(401);
  await server.client.post('/auth/code').type('json').send(`{"email": ${email}`).expect(400);
  await server.client.get(`/unknown/${token}`).expect(404);
}

async function causeServiceFailures(server, leader) {
  await server.inbox.close();
  await server.client.post('/auth/code').send({email: leader.email}).expect(503);

  const teamDirectory = path.join(server.environment.MEDIA_DIRECTORY, leader.team.id);
  await rm(teamDirectory, {recursive: true});
  await writeFile(teamDirectory, '');
  const metadata = {...(await createDraft(leader)), filename: `${recipientName}.pdf`};
  await postUpload(leader, metadata, 10).expect(503);
}

/** PostgreSQL quotes the refused row, and Drizzle lists the parameters. */
async function causeQueryFailures(server, leader, share) {
  await queryRows(server, 'alter table shares add check (false) not valid');
  await postShare(leader, {recipientName}).expect(500);
  await openLink(server, share).expect(500);
  await queryRows(server, 'alter table teams rename to renamed_teams');
  await leader.client.get('/shares').query({search: recipientName}).expect(500);
  await server.client.get(new URL(leader.team.inviteUrl).pathname).expect(500);
  await expect(connectSocketTo(server, leader)).rejects.toThrow('internal_error');
}

test('the debug log holds no token, code, email or recipient name', async () => {
  const server = await startServerProcess(await createInstallation({LOG_LEVEL: 'debug'}));
  const leader = await signInLeader(server);
  const share = await useProduct(server, leader);
  await causeRefusals(server, leader);
  await causeServiceFailures(server, leader);
  await causeQueryFailures(server, leader, share);
  await server.stop('SIGTERM');

  const log = server.getOutput();
  expect(log).toContain('Request failed');
  const {token, email, code, team} = leader;
  const inviteToken = team.inviteUrl.split('/').at(-1);
  const {SECRET_KEY} = server.environment;
  for (const secret of [
    token,
    email,
    recipientName,
    deviceToken,
    inviteToken,
    share.slug,
    SECRET_KEY,
  ]) {
    expect(log).not.toContain(secret);
  }
  // Short values can occur by chance inside a timestamp or an ID, or be the process ID.
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b(${code}|${team.joinCode})\\b`));
});
