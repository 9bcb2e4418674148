import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://hearthroll:hearthroll@127.0.0.1:5432/postgres';
const ALREADY_EXISTS_CODES = ['42P04', '23505'];

/** The server on which dev and tests make their own databases. */
export function databaseServerUrl(): string {
  return process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Resolves to the database's address. */
export async function ensureDatabase(name: string): Promise<string> {
  const server = databaseServerUrl();
  try {
    await queryOnce(server, `create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && ALREADY_EXISTS_CODES.includes(error.code ?? ''))) {
      throw error;
    }
  }
  // `URL` refuses PostgreSQL's form for a Unix socket, which has a user but no host.
  return server.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryOnce(databaseServerUrl(), `drop database if exists ${pg.escapeIdentifier(name)}`);
}
