import {connectSocketTo} from './socketClient.ts';
import {server} from './testServer.ts';

export function connectSocket(user) {
  return connectSocketTo(server, user);
}
