import { PassThrough } from 'node:stream';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { settingsSchema } from '../settings';
import { browserName, MAX_MESSAGE_BYTES, openingSchema, receive } from '../wire';

const hello = (relayHost) => ({ type: 'hello', version: 1, relayHost });
const line = (message) => `${JSON.stringify(message)}\n`;

it('reads messages however they are cut up, and leaves what follows untouched', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary' }).map(hello)),
      fc.uint8Array({ minLength: 1 }),
      fc.integer({ min: 1, max: 300 }),
      async (messages, following, step) => {
        const bytes = Buffer.concat([Buffer.from(messages.map(line).join('')), following]);
        const socket = new PassThrough();
        void (async () => {
          for (let at = 0; at < bytes.length; at += step) {
            await new Promise(setImmediate);
            socket.write(bytes.subarray(at, at + step));
          }
          socket.end();
        })();
        for (const sent of messages) expect(await receive(socket, openingSchema)).toEqual(sent);
        expect(Buffer.concat(await socket.toArray())).toEqual(Buffer.from(following));
      },
    ),
    { seed: 1 },
  ));

it('rejects noise, and a message that is cut short or too long', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
      await expect(receive(new PassThrough().end(bytes), openingSchema)).rejects.toThrow();
    }),
    {
      seed: 1,
      examples: [[line(hello('a')).trim()], [line(hello('a'.repeat(MAX_MESSAGE_BYTES)))]],
    },
  ));

it('gives each device its own short name for browsers', () => {
  const [a, b] = ['a', 'b'].map((letter) => browserName(letter.repeat(52), 'relay.example'));
  expect(a).toMatch(/^[a-z2-7]{24}\.relay\.example$/);
  expect(a).not.toBe(b);
});

it('takes the domain as it is pasted, and names each wrong setting', () => {
  const wrongIn = (given) =>
    settingsSchema.safeParse(given).error.issues.flatMap(({ path }) => path);
  expect(settingsSchema.parse({ DOMAIN: ' https://Relay.Example/ ' }).DOMAIN).toBe('relay.example');
  expect(wrongIn({ PORT: 'x', ACME_DIRECTORY_URL: 'http://ca.example' })).toEqual([
    'DOMAIN',
    'PORT',
    'ACME_DIRECTORY_URL',
  ]);
  expect(wrongIn({ DOMAIN: '127.0.0.1', ACME_DIRECTORY_URL: 'https://ca.example' })).toEqual([
    'DOMAIN',
  ]);
});
