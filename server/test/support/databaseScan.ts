import pg from 'pg';
import {dependencies} from './testServer.ts';

/** Returns the name of every table, in any schema, that has a row containing `text` in any column. */
export async function findTablesContaining(text: string) {
  const {pool} = dependencies;
  const {rows: tables} = await pool.query(
    `select schemaname, tablename from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );
  const tableNames = [];
  for (const {schemaname, tablename} of tables) {
    // A bytea column appears as hexadecimal in a row's text.
    const {rowCount} = await pool.query(
      `select from ${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)} as scanned
       where strpos(lower(scanned::text), lower($1)) > 0 or strpos(scanned::text, $2) > 0 limit 1`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

/** Returns a checksum of each of the server's tables, except the counters and the event relay. */
export async function computeTableChecksums() {
  const {pool} = dependencies;
  const {rows: tables} = await pool.query(
    `select tablename from pg_tables
     where schemaname = 'public' and tablename not in ('rate_limits', 'socket_io_attachments')`,
  );
  const columns = tables.map(({tablename}) => {
    const name = pg.escapeIdentifier(tablename);
    return `(select md5(string_agg(scanned::text, '' order by scanned::text)) from ${name} as scanned) as ${name}`;
  });
  return (await pool.query(`select ${columns.join()}`)).rows[0];
}
