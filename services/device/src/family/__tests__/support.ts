import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { decodeJwt } from 'jose';
import { afterAll, expect, vi } from 'vitest';
import { PATIENTLY } from '../../__tests__/support';
import { soundLines } from '../../catalog/format';

/** Takes the device's tickets in the Cloud Function's place, and keeps each account's last. */
export async function useCloud() {
  const cloud = { isDown: false, refusals: 0, standings: {} };
  const server = createServer(async (request, reply) => {
    const { accountId, purpose } = decodeJwt((await json(request)).data.ticket);
    if (cloud.isDown) cloud.refusals++;
    else cloud.standings[accountId] = purpose;
    reply.writeHead(cloud.isDown ? 503 : 200).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => server.close());
  return Object.assign(cloud, {
    url: `http://127.0.0.1:${server.address().port}`,
    heard: (id, purpose) => expect.poll(() => cloud.standings[id]).toBe(purpose),
  });
}

export const rowsIn = ({ text }) =>
  [...soundLines(Buffer.from(text))].flatMap((line) => line.entries ?? []);

/** Waits until all that is left of an account is its tombstone, on each disk and in the database. */
export function expectErased(device, { id, username }) {
  const put = { id, account_id: id, kind: 'account', hash_key: null, change: expect.any(Number) };
  return vi.waitFor(async () => {
    const { tables, files } = await tracesOnDevice(device, [id, username]);
    expect(tables).toEqual(['change_counters', 'tombstones']);
    expect(files.map(rowsIn)).toEqual(device.diskDirs.map(() => [{ table: 'tombstones', put }]));
  }, PATIENTLY);
}
