import {expect, test} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {applyCallerState, createScenario, PRIVATE_TEXT} from './callers.ts';
import {accessCases, coveredRoutes} from './expectedStatuses.ts';
import {prepareRequest} from './requests.ts';

/** It documents the event payloads, and is not an HTTP route. */
const SOCKET_EVENTS_ENTRY = 'GET /socket.io/';

async function sendRequest(route, callerName) {
  const scenario = await createScenario(callerName);
  const sendPreparedRequest = await prepareRequest(route, scenario);
  await applyCallerState(callerName, scenario);
  return sendPreparedRequest();
}

test('the table has one row for each route in openapi.json', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect([...coveredRoutes, SOCKET_EVENTS_ENTRY].sort()).toEqual(documentedRoutes.sort());
});

test.each(accessCases)('%s as %s gives %i', async (route, callerName, expectedStatus) => {
  const {status, text} = await sendRequest(route, callerName);
  expect(status, text).toBe(expectedStatus);
});

test.each(coveredRoutes.filter(route => route.startsWith('GET')))(
  "%s shows another team's leader none of this team's text",
  async route => {
    expect((await sendRequest(route, 'otherOwner')).text).not.toContain(PRIVATE_TEXT);
  },
);
