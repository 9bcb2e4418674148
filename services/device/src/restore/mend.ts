/** Makes one library of rows that come from a damaged catalog, or from two that differ. */
import { sql } from 'kysely';
import { CATALOGUED_TABLES } from '../catalog/tables';
import type { Database } from '../database/tables';
import { keepsBack } from '../edits/kept-back';
import type { Load } from './load';

const buried = (kind: string) => /* sql */ `
  delete from ${kind}s using tombstones
  where tombstones.id = ${kind}s.id::text and tombstones.kind = '${kind}';`;

/** An account's own tombstone is the one row that outlasts it. */
const ownerless = (table: string) => /* sql */ `
  delete from ${table} where account_id not in (select id from accounts)
  ${table === 'tombstones' ? "and kind <> 'account'" : ''};`;

const OBEY_TOMBSTONES = [
  ...['account', 'phone', 'asset', 'file'].map(buried),
  ...CATALOGUED_TABLES.filter((table) => table !== 'accounts').map(ownerless),
].join('');

/** Firebase knows the later account by that name. The earlier one must not be lost for it. */
const PART_NAMESAKES = /* sql */ `
  update accounts set username = rtrim(left(username, 27), '._-') || '-' || left(md5(id), 4)
  where exists (
    select from accounts later
    where later.username = accounts.username
      and (later.created_at, later.id) > (accounts.created_at, accounts.id)
  )`;

/**
 * Phones send a stale disk whatever it lacks, so in a merge many files are there twice. The later
 * copy stays, unless someone has worked on the earlier. If on both, their assets share one file.
 */
const JOIN_TWINS = /* sql */ `
  create temp table twins on commit drop as
  with twin as (
    select id, account_id, hash_key, files.cmin::text::bigint as loaded from files
    join (select account_id, hash_key from files group by 1, 2 having count(*) > 1) doubled
      using (account_id, hash_key)
  ), worked_on as (
    select distinct file_id from asset_parts
    join twin on twin.id = file_id
    join assets on assets.id = asset_id and deleted_at is null
    where asset_id in (
      select id from assets where favourite
      union all select asset_id from album_assets
      union all select asset_id from grant_items
      union all select asset_id from asset_versions where edit is not null
    )
  )
  select id, file_id is not null as is_worked_on,
    first_value(id) over (partition by account_id, hash_key order by file_id is null, loaded desc) as kept
  from twin left join worked_on on file_id = id;
  delete from twins where id = kept;
  analyze twins;

  update grant_items set sealed = null from asset_versions version
  join twins on twins.id = file_id where version.id = version_id;
  update asset_parts set file_id = kept from twins where twins.id = file_id and is_worked_on;
  update asset_versions set file_id = kept from twins where twins.id = file_id and is_worked_on;
  delete from files using twins where twins.id = files.id;`;

const DROP_EMPTY_ASSETS = /* sql */ `
  delete from assets
  where not exists (select from asset_parts where asset_id = assets.id and role = 'original')`;

/**
 * An asset's row may be from a disk that never heard of its crop, trim or removed location, which
 * then shows again. Where nothing is sure to keep as much back, the asset leaves its grants.
 */
const KEEP_BACK = /* sql */ `
  update assets set current_version_id = edited.id
  from (
    select distinct on (asset_id) id, asset_id from asset_versions version
    where ${keepsBack('version')} order by asset_id, created_at desc
  ) edited
  where edited.asset_id = assets.id and not exists (
    select from asset_versions shown where id = current_version_id and ${keepsBack('shown')}
  );

  delete from grant_items
  using assets left join asset_versions shown on shown.id = current_version_id
  where assets.id = grant_items.asset_id and current_version_id <> original_version_id
    and (shown.id is null or exists (
      select from asset_versions other
      where other.asset_id = assets.id and not shown.edit @> (other.edit - 'rotate')
    ));`;

/** A version is read anew from its file, and a file that no asset holds is adopted later. */
const COMPLETE_ASSETS = /* sql */ `
  insert into asset_versions (id, account_id, asset_id, file_id, created_at)
  select original_version_id, assets.account_id, assets.id, file_id, taken_at
  from assets join asset_parts on asset_id = assets.id and role = 'original'
  where not exists (select from asset_versions where id = original_version_id)
  on conflict do nothing;

  update assets set current_version_id = original_version_id
  where not exists (select from asset_versions where id = current_version_id);

  delete from files
  where not exists (select from asset_parts where file_id = files.id)
    and not exists (select from asset_versions where file_id = files.id);`;

/** What the triggers would have counted. */
const COUNT = /* sql */ `
  insert into timeline_days (account_id, day, count, change)
  select account_id, day, count(*), max(change) from assets where deleted_at is null
  group by account_id, day;

  insert into storage_use (account_id, bytes)
  select account_id, sum(byte_size) from files group by account_id;

  update accounts set emptied = false where emptied and id in (select account_id from storage_use);

  insert into change_counters as counter (account_id, change, after_restore)
  select account_id, max(change), 'start' from tombstones group by account_id
  on conflict (account_id) do update set change = greatest(counter.change, excluded.change);

  update change_counters set after_restore = 'unreadable'
  where account_id not in (select id from accounts)
    and not exists (select from tombstones where id = change_counters.account_id);`;

export async function mend(tx: Database, load: Load): Promise<void> {
  const run = (script: string) => sql.raw(script).execute(tx);
  await run(`analyze ${CATALOGUED_TABLES.join()}`);
  await run(OBEY_TOMBSTONES);
  await run(PART_NAMESAKES);
  await run(JOIN_TWINS);
  await load.prune();
  if ((await run(DROP_EMPTY_ASSETS)).numAffectedRows) await load.prune();
  await run(KEEP_BACK);
  await run(COMPLETE_ASSETS);
  await run(COUNT);
}
