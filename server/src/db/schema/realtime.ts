import {bigserial, customType, pgTable} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/**
 * Socket.IO's PostgreSQL adapter keeps messages too large for NOTIFY here, for up to a minute.
 * A migration makes the table unlogged, which Drizzle cannot declare, so that its commits do not
 * compete with those of opens. After a crash, the apps reconnect and refetch.
 */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: createdAtColumn,
  payload: bytea(),
});
