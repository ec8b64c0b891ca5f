import {BlockList, isIPv6} from 'node:net';
import express, {type RequestHandler, type Router} from 'express';
import {z} from 'zod';
import type {Database} from '../src/db/client.ts';
import {ApiError} from '../src/http/ApiError.ts';
import {parseInput} from '../src/http/validation.ts';
import {codeRequestSchema} from '../src/modules/auth/schemas.ts';
import {createSession} from '../src/modules/auth/sessions.ts';
import type {PushMessage} from '../src/modules/notifications/schemas.ts';
import {emailSchema} from '../src/modules/users/schemas.ts';
import type {SmtpInbox} from './smtpInbox.ts';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

const emailQuerySchema = z.object({recipient: emailSchema});

/** The server listens on the network so that a phone can reach it, and these routes sign anyone in. */
const requireLoopbackClient: RequestHandler = (request, _response, next) => {
  const address = request.ip ?? '';
  if (!loopbackAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')) {
    throw new ApiError({
      status: 403,
      code: 'loopback_only',
      title: 'This works only on the computer that runs the server.',
      detail: `request.ip is ${address}; expected a loopback address`,
    });
  }
  next();
};

/** The routes under `/dev`. */
export function createDevRouter(
  database: Database,
  inbox: SmtpInbox,
  pushLog: PushMessage[],
): Router {
  return (
    express
      .Router()
      .use(requireLoopbackClient)
      .get('/emails', (request, response) => {
        const {recipient} = parseInput(emailQuerySchema, request.query, 'query');
        response.json(inbox.listEmails(recipient));
      })
      .get('/push-notifications', (_request, response) => {
        response.json(pushLog);
      })
      // Skips the email round trip and its rate limit, for tests that share the demo accounts.
      .post('/sessions', async (request, response) => {
        const {email} = parseInput(codeRequestSchema, request.query, 'query');
        response.json(await createSession(database, email));
      })
  );
}
