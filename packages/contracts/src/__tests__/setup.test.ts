import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setupCodeSchema, wifiDetailsSchema } from '../setup';
import { beginHandshake } from '../setup-channel';
import { createFrameJoiner, MAX_SETUP_PACKET_BYTES, splitIntoFrames } from '../setup-frames';

const CODE = '01AB-CDEF-GHJK-MNPQ';
const SEEDED = { seed: 20, numRuns: 60 };
const packets = (minLength = 0) =>
  fc.uint8Array({ minLength, maxLength: MAX_SETUP_PACKET_BYTES, size: 'max' });

function channels(phoneCode = CODE) {
  const phone = beginHandshake('phone', phoneCode);
  const device = beginHandshake('device', CODE);
  return { phone: phone.complete(device.hello), device: device.complete(phone.hello) };
}

test.each([
  [23, 20],
  [104, 101],
  [517, 180],
])('at an MTU of %i, any packet passes in frames of %i, whatever came before', (mtu, bytes) => {
  fc.assert(
    fc.property(packets(), fc.array(fc.uint8Array()), (packet, junk) => {
      const join = createFrameJoiner();
      junk.forEach(join);
      const frames = splitIntoFrames(packet, mtu);
      expect(Math.max(...frames.map(({ length }) => length))).toBe(
        Math.min(bytes, packet.length + 1),
      );
      expect(frames.map(join).filter((result) => result !== 'incomplete')).toEqual([packet]);
    }),
    { ...SEEDED, examples: [[new Uint8Array(MAX_SETUP_PACKET_BYTES), []]] },
  );
});

test('a packet that lost a frame is never delivered', () => {
  fc.assert(
    fc.property(packets(20), fc.nat(), (packet, lost) => {
      const frames = splitIntoFrames(packet, 23);
      frames.splice(lost % frames.length, 1);
      expect(frames.map(createFrameJoiner())).not.toContainEqual(expect.any(Uint8Array));
    }),
    SEEDED,
  );
});

test('a packet over the limit is neither sent nor kept', () => {
  expect(() => splitIntoFrames(new Uint8Array(MAX_SETUP_PACKET_BYTES + 1), 23)).toThrow(RangeError);
  const endless = Array.from({ length: 12 }, (_, index) => new Uint8Array(180).fill(index));
  expect(endless.map(createFrameJoiner()).slice(-2)).toEqual(['incomplete', 'broken']);
});

test('a message opens once, in order, at the other end of its own channel', () => {
  const { phone, device } = channels();
  const [first, second] = [phone.seal({ ssid: '家 🏡' }), phone.seal({})];
  expect(() => phone.open(first)).toThrow();
  expect(() => channels().device.open(first)).toThrow();
  expect(() => device.open(second)).toThrow();
  expect(() => device.open(first.map((byte, index) => (index === 12 ? byte ^ 1 : byte)))).toThrow();
  expect(device.open(first)).toEqual({ ssid: '家 🏡' });
  expect(() => device.open(first)).toThrow();
  expect(device.open(second)).toEqual({});
});

test('another code opens nothing, and a key of low order is refused', () => {
  const { phone, device } = channels('01AB-CDEF-GHJK-MNPR');
  expect(() => device.open(phone.seal({}))).toThrow();
  expect(() => beginHandshake('device', CODE).complete(new Uint8Array(33))).toThrow();
});

test.each([
  'olab cdef ghjk mnpq',
  ' OIAB–CDEF–GHJK–MNPQ\n',
  '０１ＡＢCDEFGHJKMNPQ',
  `Here is your code, Mary-Jane: ${CODE}.`,
  `{"pid":4120,"msg":"Hearthroll S7EH is not set up yet. Its setup code is ${CODE}"}`,
])('the code may be typed as %j', (typed) => expect(setupCodeSchema.parse(typed)).toBe(CODE));

test.each([`${CODE}-RSTV`, `${CODE} or 01AB-CDEF-GHJK-MNPR`, `It is ${CODE.slice(0, -1)}`])(
  'no code is guessed from %j',
  (typed) => expect(setupCodeSchema.safeParse(typed).success).toBe(false),
);

test('Wi-Fi details keep their spaces, and a name is limited in bytes', () => {
  const wifi = { ssid: ' Café; "5G" ', password: ' pass word ' };
  expect(wifiDetailsSchema.parse(wifi)).toEqual(wifi);
  expect(wifiDetailsSchema.safeParse({ ssid: '家'.repeat(10), password: '' }).success).toBe(true);
  expect(wifiDetailsSchema.safeParse({ ssid: '家'.repeat(11), password: '' }).success).toBe(false);
});
