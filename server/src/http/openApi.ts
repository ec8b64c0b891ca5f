import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {limits} from '../limits.ts';
import type {Permission} from '../permissions.ts';
import {serverEventSchemas} from '../realtime/events.ts';
import type {Access} from './access.ts';
import {problemSchema} from './ApiError.ts';
import type {Route} from './route.ts';

/** Not an Express route: it documents the event payloads, so that the app's types include them. */
const socketEventsPath: RouteConfig = {
  operationId: 'receiveEvents',
  summary: 'Socket.IO over WebSocket, with `auth: {token}`',
  method: 'get',
  path: '/socket.io/',
  responses: {
    200: {
      description: 'The payload of each event, by event name',
      content: {'application/json': {schema: z.object(serverEventSchemas)}},
    },
  },
};

export const refusalResponses: RouteConfig['responses'] = {
  '4XX': {description: 'Refusal', content: {'application/problem+json': {schema: problemSchema}}},
};

export function describeAccess(access: Access, permission?: Permission): Partial<RouteConfig> {
  return {
    'x-access': access,
    'x-permission': permission,
    security: access === 'public' ? [] : [{bearerToken: []}],
  };
}

function describeRoute(route: Route): RouteConfig {
  const bodyType = route.bodyParser?.contentType ?? 'application/json';
  const successResponses: RouteConfig['responses'] = route.result
    ? {
        [route.successStatus ?? 200]: {
          description: 'Success',
          content: {'application/json': {schema: route.result}},
        },
      }
    : {204: {description: 'Success'}};
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    ...describeAccess(route.access, route.permission),
    request: {
      params: route.params,
      query: route.query,
      headers: route.headers,
      body: route.body && {required: true, content: {[bodyType]: {schema: route.body}}},
    },
    responses: {...successResponses, ...refusalResponses},
  };
}

export function createOpenApiDocument(routes: Route[], otherOperations: RouteConfig[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {type: 'http', scheme: 'bearer'});
  for (const operation of [...routes.map(describeRoute), ...otherOperations, socketEventsPath]) {
    registry.registerPath(operation);
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Pitchkey API', version: '1.0.0'},
    'x-limits': limits,
  });
}
