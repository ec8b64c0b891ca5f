import {describe, expect, test} from 'vitest';
import {createLeader} from '../support/factories.ts';
import {anonymousClient, dependencies} from '../support/testServer.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

Object.assign(dependencies.config, {
  OPERATOR_NAME: 'Summit Software Ltd',
  OPERATOR_EMAIL: 'help@summit.example',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT],
  APP_STORE_URL: 'https://store.example/pitchkey',
});

function getInvitePage(team, suffix = '') {
  return anonymousClient.get(`/join/${team.inviteToken}${suffix}`);
}

describe('invite page', () => {
  test('it shows the team, its leader and its code', async () => {
    const {team} = await createLeader();
    expect((await getInvitePage(team)).text).toMatch(
      new RegExp(`Join Team Summit.*Led by Jordan Okafor.*${team.joinCode}`, 's'),
    );
  });

  test('it links to the app', async () => {
    const {team} = await createLeader();
    expect((await getInvitePage(team)).text).toContain(
      `href="pitchkey://join/${team.inviteToken}"`,
    );
  });

  test('it links to the configured stores only', async () => {
    const {text} = await getInvitePage((await createLeader()).team);
    expect(text).toContain('https://store.example/pitchkey');
    expect(text).not.toContain('Google Play');
  });

  test.each([').', ';', '%20', '%F0%9F%98%80'])('%s after the link is ignored', async suffix => {
    expect((await getInvitePage((await createLeader()).team, suffix)).status).toBe(200);
  });

  test('markup in a name stays text', async () => {
    const leader = await createLeader('<b>Jordan');
    await leader.client.patch('/team').send({name: '"><b>Summit'}).expect(200);
    expect((await getInvitePage(leader.team)).text).not.toContain('<b>');
  });

  test('a regenerated invite says that it no longer works', async () => {
    const leader = await createLeader();
    await leader.client.post('/team/join-code').expect(200);
    expect((await getInvitePage(leader.team).expect(404)).text).toContain('no longer works');
  });
});

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s names the operator and the contact',
  async path => {
    expect((await anonymousClient.get(path)).text).toMatch(
      /Summit Software Ltd.*help@summit\.example/s,
    );
  },
);

test("Apple's association file claims only invite links", async () => {
  const {body} = await anonymousClient
    .get('/.well-known/apple-app-site-association')
    .expect('Content-Type', /json/);
  expect(body.applinks.details).toEqual([
    {appIDs: ['ABCDE12345.app.pitchkey'], components: [{'/': '/join/*'}]},
  ]);
});

test("Android's asset links name the package and its certificate", async () => {
  const {body} = await anonymousClient.get('/.well-known/assetlinks.json');
  expect(body[0].target).toMatchObject({
    package_name: 'app.pitchkey',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('the root URL is a page that links to the app', async () => {
  const {text} = await anonymousClient.get('/').expect(200).expect('Content-Type', /html/);
  expect(text).toContain('href="https://store.example/pitchkey"');
});
