import {once} from 'node:events';
import {setImmediate} from 'node:timers/promises';
import express from 'express';
import {expect, onTestFinished, test, vi} from 'vitest';
import {z} from 'zod';
import {addApiRoutes, defineRoute} from '../../src/http/route.ts';

test('a reply to a client that has disconnected is not an error', async () => {
  const errors = [];
  let hasReplied = false;
  const route = defineRoute({
    method: 'get',
    path: '/',
    access: 'public',
    result: z.object({}),
    async handle({request, response}) {
      request.socket.destroy();
      await once(response, 'close');
      response.json({});
      hasReplied = true;
    },
  });
  const app = express();
  addApiRoutes(app, [route], {});
  app.use((error, _request, _response, _next) => errors.push(error));
  const server = app.listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  await expect(fetch(`http://127.0.0.1:${server.address().port}`)).rejects.toThrow();
  await vi.waitUntil(() => hasReplied);
  await setImmediate();

  expect(errors).toEqual([]);
});
