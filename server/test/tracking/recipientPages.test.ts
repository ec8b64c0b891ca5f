import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {rateLimits} from '../../src/db/schema/rateLimits.ts';
import {formatDuration} from '../../src/format.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function shareItem(overrides = {}) {
  return createShare(leader, await createItem(leader, overrides));
}

async function openGuide(guideBody) {
  const {text} = await openLink(await shareItem({type: 'guide', guideBody}));
  return text.match(/<article.*<\/article>/s)[0];
}

test("the page shows the sender's first name only", async () => {
  const {text} = await openLink(await shareItem());
  expect(text).toContain('<bdi>Jordan</bdi> sent you a message');
  expect(text).not.toContain('Okafor');
});

test.each([
  ['cache-control', /^private, no-cache$/],
  ['x-robots-tag', /^noindex$/],
  ['content-security-policy', /^default-src 'none'(?!.*unsafe)/],
])("the page's %s header matches %s", async (headerName, expectedPattern) => {
  expect((await openLink(await shareItem())).headers[headerName]).toMatch(expectedPattern);
});

test('the page sets no cookie', async () => {
  expect((await openLink(await shareItem())).headers).not.toHaveProperty('set-cookie');
});

test('a title stays text in the preview tags', async () => {
  const {text} = await openLink(await shareItem({title: '"><script>'}));
  expect(text).toContain('og:title" content="&quot;&gt;&lt;script&gt;">');
});

test.each([
  [5, '0:05'],
  [100, '1:40'],
  [600, '10:00'],
  [3700, '1:01:40'],
])('%i seconds read %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

describe.each([
  ['message', text => ({versions: [{label: 'Links', body: text}]})],
  ['guide', text => ({type: 'guide', guideBody: text})],
])('in a %s', (_name, buildItem) => {
  test.each([
    ['See www.example.com.', 'http://www.example.com'],
    ['See https://example.com/wiki/Pitch_(sales)', 'https://example.com/wiki/Pitch_(sales)'],
    ['(https://example.com/?a=1&b=2)', 'https://example.com/?a=1&amp;b=2'],
  ])('%s links to %s', async (text, expectedUrl) => {
    const share = await shareItem(buildItem(text));
    expect((await openLink(share)).text).toContain(`<a href="${expectedUrl}">`);
  });
});

describe('guide', () => {
  test('Markdown is rendered', async () => {
    expect(await openGuide('## Steps')).toContain('<h2>Steps</h2>');
  });

  test.each([
    ['<script>alert(1)</script>', '<script'],
    ['[a](javascript:alert(1))', 'href="javascript'],
    ['![a](https://example.com/a.png)', '<img'],
  ])('%s produces no %s', async (guideBody, markup) => {
    expect(await openGuide(guideBody)).not.toContain(markup);
  });
});

describe('link', () => {
  const link = {type: 'link', url: 'example.com/ż?a=1'};

  test('a human is counted and redirected', async () => {
    const share = await shareItem(link);
    await openLink(share).expect(302).expect('Location', 'https://example.com/%C5%BC?a=1');
    expect((await leader.client.get(`/shares/${share.id}`)).body.openCount).toBe(1);
  });

  test('a bot receives the preview tags', async () => {
    expect((await openLink(await shareItem(link), 'WhatsApp/2').expect(200)).text).toContain(
      'og:image',
    );
  });
});

describe('assets', () => {
  test("the page's versioned stylesheet is immutable", async () => {
    const [stylesheetPath] = (await openLink(await shareItem())).text.match(
      /\/assets\/\w+\/page.css/,
    );
    expect((await anonymousClient.get(stylesheetPath)).headers['cache-control']).toContain(
      'immutable',
    );
  });

  test.each(['/assets/page.css', '/assets/0123456789/page.css'])(
    '%s is revalidated',
    async path => {
      expect((await anonymousClient.get(path).expect(200)).headers['cache-control']).toContain(
        'max-age=0',
      );
    },
  );
});

describe('past the limit of unknown slugs', () => {
  beforeEach(async () => {
    await openLink({slug: 'AAAAAAAA'});
    await database.update(rateLimits).set({points: 600});
    onTestFinished(async () => void (await database.delete(rateLimits)));
  });

  test('an unknown slug gives a 429 page', async () => {
    const response = await openLink({slug: 'AAAAAAAA'}).expect(429).expect('Retry-After', /^\d+$/);
    expect(response.text).toContain('<h1>Too many tries</h1>');
  });

  test('a valid link still opens', async () => {
    expect((await openLink(await shareItem())).status).toBe(200);
  });
});

test('a database failure gives a page', async () => {
  const share = await shareItem();
  vi.spyOn(dependencies.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  expect((await openLink(share).expect(503)).text).toContain('Reload the page');
});
