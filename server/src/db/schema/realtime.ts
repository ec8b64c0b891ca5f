import {bigserial, customType, pgTable} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** Socket.IO's PostgreSQL adapter keeps messages too large for NOTIFY here, for up to a minute. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: createdAtColumn,
  payload: bytea(),
});
