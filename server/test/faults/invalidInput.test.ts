import {randomUUID} from 'node:crypto';
import {inspect} from 'node:util';
import {Metadata} from '@tus/utils';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {limits} from '../../src/limits.ts';
import {createScenario} from '../access/callers.ts';
import {accessCases, getPermittedCallerName} from '../access/expectedStatuses.ts';
import {buildRequest, formatPath} from '../access/requests.ts';
import {computeTableChecksums} from '../support/databaseScan.ts';
import {createItem, PHONE_USER_AGENT} from '../support/factories.ts';
import {waitForJobs} from '../support/processUsers.ts';
import {anonymousClient, dependencies} from '../support/testServer.ts';
import {patchUpload, postUpload, startUpload} from '../support/tusClient.ts';
import {DEEPLY_NESTED_JSON, INVALID_URL_VALUES, listInvalidValues} from './invalidValues.ts';

/** It documents the event payloads, and is not an HTTP route. */
const SOCKET_EVENTS_PATH = '/socket.io/';

const INVALID_PATH_VALUES = [...INVALID_URL_VALUES, "'%22;--", 'a'.repeat(2_000)];
const INVALID_AUTHORIZATIONS = ['Bearer', 'Bearer \xff\xfe', `Bearer ${'a'.repeat(8_000)}`];

const operations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path !== SOCKET_EVENTS_PATH)
  .flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  )
  // Their input is in headers, so they have their own tests below.
  .filter(([, operation]) => !operation.tags?.includes('tus'));

/** `requests` is a list of pairs: a description, and a function that sends the request. */
async function expectRefusals(requests) {
  // An earlier test's job would change rows.
  await waitForJobs({environment: dependencies.config});
  const checksums = await computeTableChecksums();
  const unexpectedReplies = [];
  for (const [description, sendRequest] of requests) {
    const {status} = await sendRequest();
    if (status < 400 || status >= 500) {
      unexpectedReplies.push(`${status}: ${description.slice(0, 300)}`);
    }
  }
  expect(unexpectedReplies).toEqual([]);
  expect(await computeTableChecksums()).toEqual(checksums);
}

function listInvalidBodies({requestBody}, validBody) {
  const schema = requestBody?.content['application/json']?.schema;
  if (schema) {
    const values = listInvalidValues(schema, validBody).map(value => JSON.stringify(value));
    const nestedFields = Object.keys(validBody).map(name => `{"${name}": ${DEEPLY_NESTED_JSON}}`);
    return [...values, ...nestedFields, DEEPLY_NESTED_JSON, '{"a":', '\0'];
  }
  const binaryFiles = fc.sample(fc.uint8Array({minLength: 64}), 3).map(bytes => Buffer.from(bytes));
  const brokenZipFile = Buffer.from('PK\x03\x04\0\0');
  return requestBody ? [...binaryFiles, brokenZipFile, Buffer.alloc(limits.importBytes + 1)] : [];
}

function listInvalidQueries({name, required, schema}, validQuery) {
  const others = new URLSearchParams(validQuery);
  others.delete(name);
  // Any other text is valid, because a query string decodes invalid UTF-8 as U+FFFD.
  const values = ['a%00b', `a&${name}=b`, 'a'.repeat((schema.maxLength ?? 2_000) + 1)];
  return [...values.map(value => `${others}&${name}=${value}`), ...(required ? [`${others}`] : [])];
}

/** Each change replaces one part of the valid request. */
function listInvalidChanges(operation, valid) {
  const listParameters = location =>
    (operation.parameters ?? []).filter(entry => entry.in === location);
  return [
    ...listInvalidBodies(operation, valid.body).map(body => ({body})),
    ...listParameters('query')
      .flatMap(parameter => listInvalidQueries(parameter, valid.query))
      .map(query => ({query})),
    ...listParameters('path').flatMap(({name}) =>
      INVALID_PATH_VALUES.map(value => ({
        path: formatPath({...valid, pathValues: {...valid.pathValues, [name]: value}}),
      })),
    ),
    ...(operation.security.length > 0 ? INVALID_AUTHORIZATIONS : []).map(authorization => ({
      authorization,
    })),
  ];
}

test.each(operations)('%s refuses invalid input and changes no row', async (route, operation) => {
  const callerName = getPermittedCallerName(route);
  const scenario = await createScenario(callerName);
  const valid = await buildRequest(route, scenario);
  const [contentType = 'application/json'] = Object.keys(operation.requestBody?.content ?? {});

  function sendRequest({
    path = formatPath(valid),
    query = new URLSearchParams(valid.query),
    body = valid.body,
    authorization = `Bearer ${scenario.caller.token}`,
  }) {
    const headers = {Authorization: authorization, 'Content-Type': contentType};
    return anonymousClient[valid.method](`${path}?${query}`).set(headers).send(body);
  }

  const changes = listInvalidChanges(operation, valid);
  await expectRefusals(changes.map(change => [inspect(change), () => sendRequest(change)]));

  // The unchanged request gets its usual reply, so each refusal was caused by its change.
  expect(accessCases).toContainEqual([route, callerName, (await sendRequest({})).status]);
});

test.each([
  '/s/{}',
  '/join/{}',
  '/previews/{}/{}?expires={}&signature={}',
  '/cards/{}/1.jpg',
  '/files/{}?expires={}&signature={}',
  '/files/a?expires=9999999999&signature={}&signature={}',
  '/assets/{}',
  '/assets/0123456789/{}',
])('the page %s refuses invalid input and changes no row', async template => {
  const paths = INVALID_PATH_VALUES.map(value => template.replaceAll('{}', value));
  await expectRefusals(
    paths.map(path => [path, () => anonymousClient.get(path).set('User-Agent', PHONE_USER_AGENT)]),
  );
});

const INVALID_NUMBERS = ['-1', '1.5', 'NaN', 'Infinity', 'text', '9'.repeat(30)];

async function createPdfDraft() {
  const {leader} = await createScenario('owner');
  const {id: itemId} = await createItem(leader, {type: 'pdf'});
  return {leader, metadata: {uploadType: 'item', itemId}};
}

function listHeaderRequests(valuesByHeader, createRequest) {
  return Object.entries(valuesByHeader).flatMap(([name, values]) =>
    values.map(value => [`${name}: ${value}`, () => createRequest().set(name, value)]),
  );
}

test('POST /media refuses invalid input and changes no row', async () => {
  const {leader, metadata} = await createPdfDraft();
  const invalidMetadata = ['uploadType', 'itemId'].flatMap(name =>
    ['a\0b', 'a\ud800b', 'a'.repeat(4_000), randomUUID()].map(value =>
      Metadata.stringify({...metadata, [name]: value}),
    ),
  );
  const valuesByHeader = {
    'Upload-Length': INVALID_NUMBERS,
    'Upload-Metadata': [...invalidMetadata, '', ',', 'a b c', '__proto__ e30=', '\xff'],
    'Upload-Defer-Length': ['1', 'text'],
    'Upload-Concat': ['partial', 'final;/media/a'],
    'Tus-Resumable': ['', '0.0.1'],
  };
  await expectRefusals(listHeaderRequests(valuesByHeader, () => postUpload(leader, metadata, 10)));
});

test('PATCH /media/:id refuses invalid input and changes no row', async () => {
  const {leader, metadata} = await createPdfDraft();
  const location = await startUpload(leader, metadata, 10);
  const valuesByHeader = {
    'Upload-Offset': [...INVALID_NUMBERS, '5'],
    'Upload-Length': [...INVALID_NUMBERS, '5'],
    'Content-Type': ['application/octet-stream'],
    'Tus-Resumable': ['', '0.0.1'],
  };
  await expectRefusals([
    ...listHeaderRequests(valuesByHeader, () => patchUpload(leader, location, Buffer.alloc(10))),
    ['a body above Upload-Length', () => patchUpload(leader, location, Buffer.alloc(11))],
  ]);
});

test.each(['head', 'patch', 'delete'])('%s refuses an invalid upload ID', async method => {
  const {leader} = await createScenario('owner');
  await expectRefusals(
    INVALID_PATH_VALUES.map(id => [id, () => leader.client[method](`/media/${id}`)]),
  );
});
