import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {serverUrl} from './api';

export const networkFaults = ['none', 'lostRequest', 'lostReply', 'delayedRequest'] as const;

/**
 * A proxy to the real server that applies `fault` to each request. A delayed request fails for the
 * client at once, and reaches the server on `deliverDelayedRequests`.
 */
export async function startFaultyProxy() {
  const delayedRequests = [];
  const httpServer = createServer(async (request, response) => {
    const {fault} = proxy;
    const body = await buffer(request).catch(() => Buffer.alloc(0));
    const forwardRequest = () =>
      fetch(serverUrl + request.url, {
        method: request.method,
        headers: {'Content-Type': 'application/json', Authorization: request.headers.authorization},
        body: body.length > 0 ? body : undefined,
      });

    if (fault === 'none') {
      const reply = await forwardRequest();
      response
        .writeHead(reply.status, {'Content-Type': 'application/json'})
        .end(await reply.text());
      return;
    }
    if (fault === 'lostReply') {
      await forwardRequest();
    } else if (fault === 'delayedRequest') {
      delayedRequests.push(forwardRequest);
    }
    response.destroy();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    fault: 'none',
    deliverDelayedRequests: () => Promise.all(delayedRequests.splice(0).map(send => send())),
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
  return proxy;
}
