import type {Server} from 'socket.io';
import type {EventName, EventPayload} from './events.ts';

/** Call these after the transaction has committed. */
export interface Publisher {
  publishEvent<Name extends EventName>(room: string, name: Name, payload: EventPayload<Name>): void;
  /**
   * Disconnects the sockets in `room` after their access changed. The app then refetches `/me`
   * and reconnects, which assigns its rooms again.
   */
  disconnectRoom(room: string): void;
  /** Sends the waiting messages to the other processes now. */
  flushMessages(): void;
}

/** A message without `event` disconnects the room. */
interface Message {
  room: string;
  event?: {name: string; payload: unknown};
}

const RELAY_EVENT = 'relay';

/** PostgreSQL serializes the commits of NOTIFY, so one is sent for each interval, not each open. */
const RELAY_INTERVAL_MS = 25;

/** The adapter stores a longer message in a table, where it encodes bytes far faster than text. */
const MAX_NOTIFY_LENGTH = 8_000;

/** Delivers to this process's sockets at once, and to the other processes' in batches. */
export function createPublisher(socketServer: Server): Publisher {
  const pendingMessages: Message[] = [];

  function deliverLocally({room, event}: Message): void {
    if (!socketServer.sockets.adapter.rooms.has(room)) {
      return;
    }
    if (event) {
      socketServer.local.to(room).emit(event.name, event.payload);
    } else {
      socketServer.local.in(room).disconnectSockets();
    }
  }

  function flushMessages(): void {
    if (pendingMessages.length > 0) {
      const json = JSON.stringify(pendingMessages.splice(0));
      socketServer.serverSideEmit(
        RELAY_EVENT,
        json.length > MAX_NOTIFY_LENGTH ? Buffer.from(json) : json,
      );
    }
  }

  function sendMessage(message: Message): void {
    deliverLocally(message);
    if (pendingMessages.push(message) === 1) {
      setTimeout(flushMessages, RELAY_INTERVAL_MS);
    }
  }

  socketServer.on(RELAY_EVENT, (json: string | Uint8Array) =>
    JSON.parse(Buffer.from(json).toString()).forEach(deliverLocally),
  );

  return {
    publishEvent: (room, name, payload) => sendMessage({room, event: {name, payload}}),
    disconnectRoom: room => sendMessage({room}),
    flushMessages,
  };
}
