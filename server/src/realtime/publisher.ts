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
}

export function createPublisher(socketServer: Server): Publisher {
  return {
    publishEvent(room, name, payload) {
      socketServer.to(room).emit<string>(name, payload);
    },
    disconnectRoom(room) {
      socketServer.in(room).disconnectSockets();
    },
  };
}
