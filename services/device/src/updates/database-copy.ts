/** The launcher runs this around a trial, with `make`, `restore` or `drop`. */
import { createHash } from 'node:crypto';
import pg from 'pg';

const {
  database = '',
  host,
  port,
  user,
  password,
  ssl,
} = new pg.Client(process.env.DATABASE_URL?.trim());
// A suffix would be cut off a long name, which would leave the name of the database itself.
const copyName = `before_update_${createHash('sha256').update(database).digest('hex').slice(0, 16)}`;
const [live, copy] = [database, copyName].map(pg.escapeIdentifier);

// A database can be copied, dropped or renamed only from another one.
const client = new pg.Client({ database: 'postgres', host, port, user, password, ssl });

/** `with (force)` would fail whenever autovacuum, which is no role's, is in the database. */
async function drop(name = copyName): Promise<void> {
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and pg_has_role(usesysid, 'usage')`,
    [name],
  );
  await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

const actions = {
  drop,
  async make() {
    await drop();
    await client.query(`create database ${copy} template ${live} strategy file_copy`);
  },
  async restore() {
    const found = await client.query('select from pg_database where datname = $1', [copyName]);
    // With no copy, an earlier run has already renamed it.
    if (found.rowCount === 0) return;
    await drop(database);
    await client.query(`alter database ${copy} rename to ${live}`);
  },
};

await client.connect();
await actions[process.argv[2] as keyof typeof actions]();
await client.end();
