/** Fills catalogued tables in bulk. All that it knows of them it learns from PostgreSQL. */
import { groupBy, intersection, noop } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { type CatalogEntry, idOf, type Row } from '../catalog/format';
import type { Database } from '../database/tables';

const ENTRIES_PER_WRITE = 2000;

const CATALOGUED = sql`
  select tgrelid from pg_trigger join pg_class on pg_class.oid = tgrelid
  where tgname = 'record_change' and relnamespace = current_schema()::regnamespace`;

const columnList = (table: string, numbers: string, prefix = '') => sql`(
  select string_agg(${prefix}::text || quote_ident(attname), ', ' order by place)
  from unnest(${sql.ref(numbers)}) with ordinality as chosen (number, place)
  join pg_attribute on attrelid = ${sql.ref(table)} and attnum = number)`;

/** Statements that take a rule away, drop the rows that break it, and put it back. */
interface Rule {
  lift: string;
  prune: string | null;
  impose: string;
}

const TRIGGERS = sql<Rule>`
  select format('alter table %s disable trigger user', tgrelid::regclass) as lift,
    null as prune,
    format('alter table %s enable trigger user', tgrelid::regclass) as impose
  from (${CATALOGUED}) catalogued`;

/** A row whose parent is gone fares as it would have when that was deleted. */
const FOREIGN_KEYS = sql<Rule>`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
    format(
      case confdeltype when 'n' then 'update %1$s child set %2$s = null' else 'delete from %1$s child' end
        || ' where (%3$s) is not null and not exists (select from %4$s parent where (%5$s) = (%3$s))',
      conrelid::regclass, ${columnList('conrelid', 'conkey')},
      ${columnList('conrelid', 'conkey', 'child.')},
      confrelid::regclass, ${columnList('confrelid', 'confkey', 'parent.')}
    ) as prune,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
      as impose
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  order by oid`;

/** Of two rows that cannot both be, the one that was loaded later stays. */
const INDEXES = sql<Rule>`
  select
    case when conname is null then format('drop index %s', indexrelid::regclass)
      else format('alter table %s drop constraint %I', indrelid::regclass, conname) end as lift,
    case when indisunique then format(
      'delete from %1$s where id in (select id from (
         select id, row_number() over (partition by %2$s order by cmin::text::bigint desc) as place
         from %1$s where (%2$s) is not null and %3$s) ranked where place > 1)',
      indrelid::regclass,
      (select string_agg(pg_get_indexdef(indexrelid, n, true), ', ') from generate_series(1, indnkeyatts) n),
      coalesce(pg_get_expr(indpred, indrelid), 'true')
    ) end as prune,
    case when conname is null then pg_get_indexdef(indexrelid) else format(
      'alter table %s add constraint %I %s', indrelid::regclass, conname, pg_get_constraintdef(rule.oid)
    ) end as impose
  from pg_index left join pg_constraint rule on conindid = indexrelid and contype = 'u'
  where indrelid in (${CATALOGUED}) and not indisprimary`;

const COLUMNS = sql<{ name: string; columns: string[] }>`
  select relname as name, array_agg(attname::text) as columns
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where pg_class.oid in (${CATALOGUED}) and attnum > 0 and not attisdropped and attgenerated = ''
  group by relname`;

export type Load = Awaited<ReturnType<typeof beginLoad>>;

/** Lifts every trigger, foreign key and index but the primary keys, until `finish`. */
export async function beginLoad(tx: Database) {
  const rowsOf = async <Found>(query: RawBuilder<Found>) => (await query.execute(tx)).rows;
  const run = async (statement: string) => (await sql.raw(statement).execute(tx)).numAffectedRows;
  const tables = await rowsOf(COLUMNS);
  const foreignKeys = await rowsOf(FOREIGN_KEYS);
  const rules = [...foreignKeys, ...(await rowsOf(INDEXES)), ...(await rowsOf(TRIGGERS))];
  for (const { lift } of rules) await run(lift);

  const nothingWaiting = () =>
    new Map(tables.map(({ name }) => [name, new Map<string, Row | null>()]));
  let waiting = nothingWaiting();
  let waitingCount = 0;
  let writing = Promise.resolve();

  async function write(changes: typeof waiting): Promise<void> {
    for (const { name, columns } of tables) {
      const table = sql.table(name);
      const latest = [...(changes.get(name) ?? [])];
      const removed = latest.flatMap(([id, row]) => (row ? [] : [id]));
      if (removed.length > 0)
        await sql`delete from ${table} where id = any(${removed})`.execute(tx);

      const rows = latest.flatMap(([, row]) => row ?? []);
      // A row that was journalled in the middle of an update may lack the newest columns.
      for (const alike of Object.values(groupBy(rows, (row) => Object.keys(row).length))) {
        const given = intersection(columns, Object.keys(alike[0] ?? {}));
        const names = sql.join(given.map((column) => sql.id(column)));
        await sql`
          insert into ${table} (${names})
          select ${names} from json_populate_recordset(null::${table}, ${JSON.stringify(alike)})
          on conflict (id) do update
          set (${names}) = row(${sql.join(given.map((column) => sql.id('excluded', column)))})
        `.execute(tx);
      }
    }
  }

  /** PostgreSQL writes one lot while the next is read from the disk. */
  async function send(): Promise<void> {
    await writing;
    writing = write(waiting);
    writing.catch(noop);
    waiting = nothingWaiting();
    waitingCount = 0;
  }

  const flush = () => send().then(() => writing);

  async function prune(among = rules): Promise<void> {
    let isChanged = false;
    for (const rule of among) if (rule.prune && (await run(rule.prune))) isChanged = true;
    if (isChanged) await prune(foreignKeys);
  }

  return {
    async add(entries: CatalogEntry[]): Promise<void> {
      for (const entry of entries) {
        waiting.get(entry.table)?.set(idOf(entry), 'put' in entry ? entry.put : null);
        if (++waitingCount >= ENTRIES_PER_WRITE) await send();
      }
    },

    flush,

    /** Drops what breaks a foreign key or a unique index, as after damage or a merge. */
    prune: () => prune(),

    async finish(): Promise<void> {
      for (const { impose } of rules.toReversed()) await run(impose);
    },
  };
}
