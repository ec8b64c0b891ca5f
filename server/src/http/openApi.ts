import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {limits} from '../limits.ts';
import {serverEventSchemas} from '../realtime/events.ts';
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
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{bearerToken: []}],
    request: {
      params: route.params,
      query: route.query,
      headers: route.headers,
      body: route.body && {required: true, content: {[bodyType]: {schema: route.body}}},
    },
    responses: {
      ...successResponses,
      '4XX': {
        description: 'Refusal',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {type: 'http', scheme: 'bearer'});
  routes.forEach(route => registry.registerPath(describeRoute(route)));
  registry.registerPath(socketEventsPath);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Pitchkey API', version: '1.0.0'},
    'x-limits': limits,
  });
}
