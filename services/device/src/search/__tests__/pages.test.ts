import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@hearthroll/dev/database';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect, migrate } from '../../database/connect';
import { AccountKey } from '../../vault/account-key';
import { findMatches } from '../queries';
import { termOf } from '../terms';

test('a word that was common long ago is paged whole and in order, across gaps of years', async () => {
  const name = `hearthroll_test_${randomBytes(6).toString('hex')}`;
  const { db } = connect(await ensureDatabase(name), { fault() {} });
  onTestFinished(() => db.destroy().then(() => dropDatabase(name)));
  await migrate(db);
  const key = await AccountKey.generate();
  const stays = [
    [2024, 'new', 9000],
    [2023, 'old', 3],
    [2020, 'new', 8000],
    [2015, 'old', 200],
    [1999, 'old', 2100],
  ];
  for (const [year, town, count] of stays) {
    const facets = [`year/${year}`, town].map((facet) => termOf(key, facet));
    await sql`
      insert into search_entries
      select gen_random_uuid(), 'ada', day, day, ${facets}, '{}'
      from generate_series(1, ${count}) n, lateral (select make_date(${year}, 1, 1) + n % 365) d (day)
    `.execute(db);
  }

  const found = [];
  for (let page; page?.length !== 0; found.push(...page)) {
    const next = { after: found.at(-1), limit: 500 };
    page = await findMatches(db, { accountId: 'ada', key }, [[{ facets: ['old'] }]], next);
  }
  const { rows } = await sql`
    select id from search_entries where ${termOf(key, 'old')} = any(facets)
    order by day desc, id desc`.execute(db);
  expect(rows).toHaveLength(2303);
  expect(found.map(({ id }) => ({ id }))).toEqual(rows);
});
