import type {ErrorRequestHandler, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {findDatabaseError, isUnavailableError, sqlStates} from '../db/errors.ts';
import {ApiError, type Problem} from './ApiError.ts';

/** The shape of the errors that Express and its body parsers raise. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

/** Returns the problem for a refusal, an outage or a race with another request. */
export function findExpectedProblem(error: unknown): Problem | undefined {
  if (error instanceof ApiError) {
    return error.problem;
  }
  const violation = findDatabaseError(error, sqlStates.foreignKeyViolation);
  if (violation) {
    return {
      status: 409,
      code: 'reference_deleted',
      title: 'That was just deleted. Refresh and try again.',
      detail: `A referenced row was deleted during the request (${violation.constraint})`,
    };
  }
  if (isUnavailableError(error) || findDatabaseError(error, sqlStates.deadlockDetected)) {
    return {
      status: 503,
      code: 'service_unavailable',
      title: 'Pitchkey is unavailable right now. Please try again.',
      detail: 'PostgreSQL or the media store is unreachable or busy; see the server log',
      retryAfterSec: 5,
    };
  }
  return undefined;
}

function formatByteCount(byteCount: number): string {
  const kilobytes = Math.round(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
}

function convertToProblem(error: unknown): Problem {
  const {status = 500, type, limit = 0} = error as HttpError;
  if (status === 413) {
    return {
      status,
      code: 'body_too_large',
      title: `That's too much to send at once. The limit is ${formatByteCount(limit)}.`,
      detail: `The request body exceeds ${limit} bytes`,
    };
  }
  if (status >= 400 && status < 500) {
    return {
      status,
      code: 'malformed_request',
      title: "We couldn't read that request.",
      detail: `The request URL or body cannot be parsed (${type ?? 'invalid encoding'})`,
    };
  }
  return {
    status: 500,
    code: 'internal_error',
    title: 'Something went wrong on our side. Please try again.',
    detail: 'Unexpected error; see the server log',
  };
}

export const handleUnknownRoute: RequestHandler = request => {
  throw new ApiError({
    status: 404,
    code: 'route_not_found',
    title: "We couldn't find that.",
    detail: `No route matches ${request.method} ${request.path}`,
  });
};

function sendProblemDocument(response: Response, problem: Problem): void {
  response.type('application/problem+json').json(problem);
}

export function createErrorHandler(
  logger: Logger,
  sendProblem = sendProblemDocument,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const problem = findExpectedProblem(error) ?? convertToProblem(error);
    if (problem.status >= 500) {
      // The route's pattern is logged, because a URL can hold a token or a search for a name.
      logger.error({error, method: request.method, route: request.route?.path}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (problem.retryAfterSec) {
      response.set('Retry-After', String(problem.retryAfterSec));
    }
    sendProblem(response.status(problem.status), problem);
  };
}
