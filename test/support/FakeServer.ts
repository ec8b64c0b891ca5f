import {waitFor} from '@testing-library/react-native';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {Server} from 'socket.io';

/** Node publishes both ends of each TCP connection on these channels. */
const SOCKET_CHANNELS = ['net.client.socket', 'net.server.socket'];

/** A loopback server with scripted replies, which speaks the real server's Socket.IO events. */
export class FakeServer {
  url = '';
  requests = [];
  private handlers = new Map();
  private httpServer = createServer((request, response) => this.handleRequest(request, response));
  private socketServer = new Server(this.httpServer);
  private socketClosures = [];
  private trackSocket = ({socket}) => {
    this.socketClosures.push(new Promise(resolve => socket.once('close', resolve)));
  };

  async start() {
    SOCKET_CHANNELS.forEach(channel => subscribe(channel, this.trackSocket));
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  /** Also waits for each connection's `close` event, until which a WebSocket holds a timer. */
  async close() {
    this.httpServer.closeAllConnections();
    await this.socketServer.close();
    SOCKET_CHANNELS.forEach(channel => unsubscribe(channel, this.trackSocket));
    await Promise.all(this.socketClosures);
  }

  /** `route` is like `GET /me`. `reply` is a JSON body, or a function from the request to one. */
  setReply(route: string, reply, status = 200) {
    this.handlers.set(route, {reply, status});
  }

  setProblem(route: string, status: number, code: string, title: string) {
    this.setReply(route, {status, code, title, detail: code}, status);
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  /** Resolves to the latest request of `route`, once there is one. */
  async waitForRequest(route: string) {
    await waitFor(() => expect(this.getRequests(route)).not.toEqual([]));
    return this.getRequests(route).at(-1);
  }

  /** Sends `item:updated`, `feed:post`, `share:opened` or another event once the app is connected. */
  async emitEvent(name: string, payload: object) {
    await waitFor(() => expect(this.socketServer.sockets.sockets.size).toBeGreaterThan(0));
    this.socketServer.emit(name, payload);
  }

  /** As the real server does when a user's access changes. */
  disconnectSockets() {
    this.socketServer.disconnectSockets();
  }

  private async handleRequest(request, response) {
    const url = new URL(request.url, this.url);
    const rawBody = await text(request).catch(() => '');
    const isJson = request.headers['content-type']?.includes('json') && rawBody;
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: isJson ? JSON.parse(rawBody) : rawBody,
    };
    this.requests.push(recordedRequest);
    // A route without a reply behaves like a proxy that cannot reach the server.
    const {reply, status} = this.handlers.get(recordedRequest.route) ?? {status: 502};
    const body = typeof reply === 'function' ? await reply(recordedRequest) : reply;
    response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
  }
}
