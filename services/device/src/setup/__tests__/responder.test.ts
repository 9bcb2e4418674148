import {
  beginHandshake,
  kindOfPacket,
  readRefusalPacket,
  SETUP_BLOCK_MS,
} from '@hearthroll/contracts';
import { expect, test, vi } from 'vitest';
import { createResponder } from '../responder';

const CODE = '01AB-CDEF-GHJK-MNPQ';
const DESCRIBE = { call: 'describe', request: {} };
const refused = (code: string) => ({ refusal: { code } });

function newResponder() {
  const clock = { ms: 0 };
  const handle = vi.fn(async () => 'done');
  const respond = createResponder({
    code: CODE,
    now: () => clock.ms,
    log: { fault: vi.fn() },
    handle,
  });

  async function connect(code = CODE) {
    const handshake = beginHandshake('phone', code);
    const channel = handshake.complete(await respond(handshake.hello));
    async function send(packet = channel.seal(DESCRIBE)) {
      const answer = await respond(packet);
      return kindOfPacket(answer) === 'sealed' ? channel.open(answer) : readRefusalPacket(answer);
    }
    return { hello: handshake.hello, channel, send };
  }
  return { clock, handle, respond, connect };
}

test('three wrong codes block new phones for a while, even on channels opened beforehand', async () => {
  const { clock, connect } = newResponder();
  const owner = await connect();
  await owner.send();
  const late = await connect();
  for (const guess of await Promise.all(['A', 'B', 'C'].map(connect))) {
    expect(await guess.send()).toMatchObject(refused('SETUP_CODE_WRONG'));
    expect(await guess.send()).toMatchObject(refused('SETUP_LINK_LOST'));
  }
  expect(await late.send()).toMatchObject(refused('SETUP_BLOCKED'));
  expect(await owner.send()).toEqual({ reply: 'done' });

  clock.ms += SETUP_BLOCK_MS;
  expect(await (await connect()).send()).toEqual({ reply: 'done' });
});

test('a recorded exchange does nothing when it is played again', async () => {
  const { connect, respond, handle } = newResponder();
  const { hello, channel, send } = await connect();
  const packet = channel.seal(DESCRIBE);
  await send(packet);
  await respond(hello);
  expect(await send(packet)).toMatchObject(refused('BAD_REQUEST'));
  expect(handle).toHaveBeenCalledOnce();
});

test('junk and a crowd of hellos leave a phone that knows the code undisturbed', async () => {
  const { connect } = newResponder();
  const { channel, send } = await connect();
  expect(await send(channel.seal({ call: 'joinWifi', request: { ssid: '' } }))).toMatchObject(
    refused('BAD_REQUEST'),
  );
  for (const junk of [[], [0], [0, 1, 2], [2], [9]]) {
    expect(await send(Uint8Array.from(junk))).toMatchObject(refused('BAD_REQUEST'));
  }
  await Promise.all(Array.from({ length: 20 }, () => connect()));
  expect(await send()).toEqual({ reply: 'done' });
});
