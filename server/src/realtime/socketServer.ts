import {isDeepStrictEqual} from 'node:util';
import type {Logger} from 'pino';
import {Server, type Socket} from 'socket.io';
import type {Database} from '../db/client.ts';
import {authorizeCaller, hasAccess} from '../http/access.ts';
import {ApiError} from '../http/ApiError.ts';
import type {Caller} from '../http/caller.ts';
import {isSubscribed} from '../modules/subscriptions/status.ts';
import {getLibraryScope} from '../permissions.ts';
import {
  getAccountRoom,
  getAllMembersRoom,
  getLibraryRoom,
  getMemberRoom,
  getPermissionRoom,
  getPostNotificationRoom,
  getSessionRoom,
  getTeamRoom,
} from './rooms.ts';

/** The longest delay that `setTimeout` accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function listRooms(caller: Caller): string[] {
  const accountRooms = [getSessionRoom(caller.sessionId), getAccountRoom(caller.user.id)];
  if (caller.team) {
    accountRooms.push(getAllMembersRoom(caller.team.id));
  }
  if (!hasAccess(caller, 'subscribedMember')) {
    return accountRooms;
  }
  return [
    ...accountRooms,
    getMemberRoom(caller.user.id),
    getTeamRoom(caller.team.id),
    ...(caller.membership.arePostsMuted ? [] : [getPostNotificationRoom(caller.team.id)]),
    getLibraryRoom(caller.team.id, getLibraryScope(caller.permissions)),
    ...caller.permissions.map(permission => getPermissionRoom(caller.team.id, permission)),
  ];
}

function disconnectAtExpiry(socket: Socket, {subscription}: Caller): void {
  if (socket.connected && subscription.expiresAt && isSubscribed(subscription)) {
    const delayMs = Math.min(subscription.expiresAt.getTime() - Date.now(), MAX_TIMEOUT_MS);
    const timer = setTimeout(() => socket.disconnect(), delayMs);
    socket.once('disconnect', () => clearTimeout(timer));
  }
}

/** Clients connect over WebSocket with `auth: {token}`, and only receive events. */
export function createSocketServer(database: Database, logger: Logger): Server {
  const socketServer = new Server({
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: 4096,
  });

  function authorizeSocket(socket: Socket): Promise<Caller> {
    const {token} = socket.handshake.auth;
    return authorizeCaller(
      database,
      typeof token === 'string' ? `Bearer ${token}` : '',
      'signedIn',
    );
  }

  socketServer.use(async (socket, next) => {
    try {
      socket.data.rooms = listRooms(await authorizeSocket(socket));
      await socket.join(socket.data.rooms);
      next();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logger.error({error}, 'Socket authorization failed');
      }
      next(new Error(error instanceof ApiError ? error.problem.code : 'internal_error'));
    }
  });

  // `disconnectRoom` skips a socket that is still in its handshake, so access is checked again.
  socketServer.on('connection', async socket => {
    const caller = await authorizeSocket(socket).catch(() => undefined);
    if (caller && isDeepStrictEqual(listRooms(caller), socket.data.rooms)) {
      disconnectAtExpiry(socket, caller);
    } else {
      socket.disconnect();
    }
  });

  return socketServer;
}
