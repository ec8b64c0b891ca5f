import express, {type IRouter, type Request, type RequestHandler, type Response} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import {limits} from '../limits.ts';
import type {Permission} from '../permissions.ts';
import {authorizeCaller, type Access, type CallerByAccess} from './access.ts';
import {parseInput} from './validation.ts';

interface RouteContext<Level extends Access, Params, Query, Body> {
  dependencies: Dependencies;
  caller: CallerByAccess[Level];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

/** One declaration gives a route its access check, validation, handler types and OpenAPI entry. */
export interface Route<
  Level extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/items/:id`. */
  path: string;
  access: Level;
  /** What the member must be allowed to do, with the access level `member` or `subscribedMember`. */
  permission?: Level extends 'member' | 'subscribedMember' ? Permission : never;
  params?: Params;
  query?: Query;
  headers?: z.ZodObject;
  body?: Body;
  /** Replaces the JSON body parser. It runs after the access check. */
  bodyParser?: {contentType: string; middleware: RequestHandler};
  /** The JSON result. Without it, the reply is 204. */
  result?: Result;
  /** Defaults to 200. */
  successStatus?: 201;
  /** Returns the result, or undefined after it has written to `response` itself. */
  handle(
    context: RouteContext<Level, z.output<Params>, z.output<Query>, z.output<Body>>,
  ): Promise<z.output<Result> | undefined>;
}

export function defineRoute<
  Level extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(route: Route<Level, Params, Query, Body, Result>): Route {
  return route as Route;
}

const parseJsonBody = express.json({limit: limits.jsonBodyBytes});

function createHandlers(route: Route, dependencies: Dependencies): RequestHandler[] {
  const resultSchema = route.result && z.compile(route.result);

  const checkAccess: RequestHandler = async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    const {authorization} = request.headers;
    response.locals.caller = await authorizeCaller(
      dependencies.database,
      authorization,
      route.access,
      route.permission,
    );
    next();
  };

  const sendResult: RequestHandler = async (request, response) => {
    const result = await route.handle({
      dependencies,
      caller: response.locals.caller,
      params: route.params ? parseInput(route.params, request.params, 'params') : {},
      query: route.query ? parseInput(route.query, request.query, 'query') : {},
      body: route.body && parseInput(route.body, request.body, 'body'),
      request,
      response,
    });
    // After a disconnect, a handler's own reply leaves `headersSent` false.
    if (response.headersSent || response.destroyed) {
      return;
    }
    if (resultSchema) {
      // Parsing drops every property that the schema does not declare.
      response.status(route.successStatus ?? 200).json(resultSchema.parse(result));
    } else {
      response.status(204).end();
    }
  };

  const parseBody = route.bodyParser?.middleware ?? parseJsonBody;
  return route.body ? [checkAccess, parseBody, sendResult] : [checkAccess, sendResult];
}

export function addApiRoutes(router: IRouter, routes: Route[], dependencies: Dependencies): void {
  for (const route of routes) {
    router[route.method](route.path, createHandlers(route, dependencies));
  }
}
