/** Puts a table in the catalog. It must also be named in `CATALOGUED_TABLES`. */
export const recordChangesOf = (table: string, accountColumn = 'account_id') => /* sql */ `
create trigger record_change after insert or update or delete on ${table}
for each row execute function record_change('${accountColumn}');
create trigger forget_changes after truncate on ${table} execute function forget_changes();`;

const counter = (name: string, table: string) => (event: string, side: 'old' | 'new') => /* sql */ `
create trigger ${name}_${event}_${side} after ${event} on ${table}
referencing ${side} table as moved
for each statement execute function ${name}('${side === 'new' ? 1 : -1}');`;
const countDaysOn = counter('count_days', 'assets');
const countBytesOn = counter('count_bytes', 'files');

export const CATALOG = /* sql */ `
create table change_counters (
  account_id text primary key,
  change bigint not null,
  restored jsonb,
  after_restore text check (after_restore in ('start', 'unlock', 'unreadable'))
);

-- Rows that went without a record leave the database behind the disks, from which it is rebuilt.
create function forget_changes() returns trigger language plpgsql as $$
begin
  delete from device;
  return null;
end $$;

create table catalog_outbox (
  id bigint generated always as identity,
  account_id text not null,
  change bigint not null,
  entry json not null,
  primary key (account_id, change, id)
);

-- One number for each transaction and account. The counter's row stays locked until the commit,
-- so numbers become visible in order, which those of a sequence do not.
create function current_change(account text) returns bigint language plpgsql as $$
declare
  setting text := 'hearthroll.change_' || md5(account);
  number bigint := nullif(current_setting(setting, true), '');
begin
  if number is null then
    insert into change_counters as counter values (account, 1)
    on conflict (account_id) do update set change = counter.change + 1
    returning change into number;
    perform set_config(setting, number::text, true);
  end if;
  return number;
end $$;

create function stamp_change() returns trigger language plpgsql as $$
begin
  new.change := current_change(new.account_id);
  return new;
end $$;
create trigger stamp_change before insert or update on assets
for each row execute function stamp_change();
create trigger stamp_change before insert on tombstones
for each row execute function stamp_change();

create function record_change() returns trigger language plpgsql as $$
declare
  changed json := case tg_op when 'DELETE' then to_json(old) else to_json(new) end;
  account text := changed ->> tg_argv[0];
begin
  insert into catalog_outbox (account_id, change, entry)
  values (account, current_change(account), case tg_op
    when 'DELETE' then json_build_object('table', tg_table_name, 'remove', changed -> 'id')
    else json_build_object('table', tg_table_name, 'put', changed)
  end);
  return null;
end $$;
${recordChangesOf('accounts', 'id')}
${['phones', 'files', 'assets', 'asset_versions', 'asset_parts', 'tombstones']
  .map((table) => recordChangesOf(table))
  .join('')}

create function count_days() returns trigger language plpgsql as $$
begin
  insert into timeline_days as days
  select account_id, day, count(*) * tg_argv[0]::integer, current_change(account_id)
  from moved where deleted_at is null group by account_id, day
  on conflict (account_id, day) do update
  set count = days.count + excluded.count, change = excluded.change;
  return null;
end $$;
${countDaysOn('insert', 'new')}
${countDaysOn('update', 'new')}
${countDaysOn('update', 'old')}
${countDaysOn('delete', 'old')}

create function count_bytes() returns trigger language plpgsql as $$
begin
  insert into storage_use as used
  select account_id, sum(byte_size) * tg_argv[0]::integer from moved group by account_id
  on conflict (account_id) do update set bytes = used.bytes + excluded.bytes;
  update accounts set emptied = false where emptied and id in (select account_id from moved);
  return null;
end $$;
${countBytesOn('insert', 'new')}
${countBytesOn('delete', 'old')}
`;
