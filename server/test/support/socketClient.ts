import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

/** Connects as `user`. `getEvents(name)` returns the payloads received so far. */
export async function connectSocketTo(server, user) {
  const socket = io(server.url, {
    auth: {token: user.token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    getEvents: name => events.filter(event => event.name === name).map(event => event.payload),
  };
}
