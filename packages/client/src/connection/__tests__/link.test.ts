import { ERROR_CODE_HEADER, HOUR_MS } from '@hearthroll/contracts';
import { describe, expect, test, vi } from 'vitest';
import { EMPTY_TIMELINE, never, refusal, reply, scriptedSession } from './scripted-session';

const RANGE = { handle: 'video', offset: 0, length: 8 * 1024 * 1024 };
const codeOf = (work) => work.catch((error) => error.code);
const noAbort = () => ({ signal: new AbortController().signal });

describe('answers', () => {
  test.each([
    [413, 'BODY_TOO_LARGE'],
    [502, 'DEVICE_UNREACHABLE'],
    [503, 'DEVICE_UNREACHABLE'],
    [504, 'DEVICE_UNREACHABLE'],
    [200, 'UNEXPECTED_REPLY'],
    [401, 'UNEXPECTED_REPLY'],
    [403, 'UNEXPECTED_REPLY'],
    [404, 'UNEXPECTED_REPLY'],
    [410, 'UNEXPECTED_REPLY'],
  ])("a proxy's HTML %i is %s, and signs nobody out", async (status, code) => {
    const { media, request, sendRange, onRevoked } = scriptedSession();
    request.mockResolvedValue(reply(status, '<html>nginx</html>'));
    sendRange.mockResolvedValue(reply(status, '<html>nginx</html>'));

    expect(await codeOf(media.timeline())).toBe(code);
    expect(await codeOf(media.status('u'))).toBe(code);
    expect(await codeOf(media.delete(['a']))).toBe(code);
    expect(await codeOf(media.putChunk('u', 0, RANGE, noAbort()))).toBe(code);
    expect(onRevoked).not.toHaveBeenCalled();
  });

  test.each(['PHONE_KEY_INVALID', 'ACCOUNT_UNKNOWN'])(
    '%s signs out, also from a HEAD',
    async (code) => {
      const { media, request, onRevoked } = scriptedSession();
      request.mockResolvedValue(reply(401, '', { [ERROR_CODE_HEADER]: code }));
      expect(await codeOf(media.status('u'))).toBe(code);
      expect(onRevoked).toHaveBeenCalledExactlyOnceWith(code);
    },
  );

  test('no path leads the keys to another host', async () => {
    const deliver = vi.fn().mockResolvedValue(reply(200, ''));
    await scriptedSession().session.exchange('@elsewhere.invalid/', deliver);
    expect(new URL(deliver.mock.calls[0][0].url).host).toBe('device.invalid');
  });
});

describe('time limits', () => {
  test('a silent request is given up and aborted', async () => {
    const { media, request } = scriptedSession();
    request.mockImplementation(never);
    const outcome = codeOf(media.timeline());
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toBe('DEVICE_UNREACHABLE');
    expect(request.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('a chunk may take any time while it advances, and is given up once it stalls', async () => {
    const { media, sendRange } = scriptedSession();
    sendRange.mockImplementation(never);
    const outcome = codeOf(media.putChunk('u', 0, RANGE, noAbort()));
    await vi.advanceTimersByTimeAsync(0);
    const { signal, onProgress } = sendRange.mock.calls[0][2];
    for (let step = 1; step <= 64; step += 1) {
      await vi.advanceTimersByTimeAsync(50_000);
      onProgress((step * RANGE.length) / 64);
    }
    await vi.advanceTimersByTimeAsync(120_000);
    expect(signal.aborted).toBe(false);

    await vi.advanceTimersByTimeAsync(120_000);
    expect(await outcome).toBe('DEVICE_UNREACHABLE');
  });

  test("the caller's abort is CANCELLED, and leaves no timer", async () => {
    const { media, sendRange } = scriptedSession();
    sendRange.mockImplementation(never);
    const caller = new AbortController();
    const outcome = codeOf(media.putChunk('u', 0, RANGE, caller));
    await vi.advanceTimersByTimeAsync(0);
    caller.abort();
    expect(await outcome).toBe('CANCELLED');
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('tokens', () => {
  test('one renewal serves all calls, and is saved before it is sent', async () => {
    const { media, fetchToken, save, request, tokensSent } = scriptedSession();
    await media.timeline();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    await Promise.all([media.timeline(), media.timeline()]);

    expect(tokensSent()).toEqual(['first', 'second', 'second']);
    expect(fetchToken).toHaveBeenCalledOnce();
    expect(save.mock.invocationCallOrder[0]).toBeLessThan(request.mock.invocationCallOrder[1]);
    expect(save.mock.lastCall[0].tokens).toMatchObject({ newest: 'second', accepted: 'second' });
  });

  test('a silent Firebase delays one call by two seconds, and no later one', async () => {
    const { media, fetchToken, tokensSent } = scriptedSession();
    fetchToken.mockImplementation(never);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    await Promise.all([media.timeline(), vi.advanceTimersByTimeAsync(2000)]);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    await media.timeline();
    expect(tokensSent()).toEqual(['first', 'first']);
  });

  test('a device that cannot check a new token gets the one that it knows', async () => {
    const { media, request, tokensSent } = scriptedSession();
    request.mockImplementation(async ({ headers }) =>
      headers.authorization === 'Bearer first'
        ? EMPTY_TIMELINE
        : refusal('TOKEN_CHECK_UNAVAILABLE'),
    );
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    await media.timeline();
    await media.timeline();
    expect(tokensSent()).toEqual(['second', 'first', 'first']);
  });

  test('a token that the device calls expired is renewed at once', async () => {
    const { media, request, tokensSent } = scriptedSession();
    await vi.advanceTimersByTimeAsync(HOUR_MS / 2);
    request.mockResolvedValueOnce(refusal('TOKEN_EXPIRED'));
    await media.timeline();
    expect(tokensSent()).toEqual(['first', 'second']);
  });

  test('when every token is refused the call fails, and the phone keeps its key', async () => {
    const { media, request, fetchToken, onRevoked } = scriptedSession();
    fetchToken.mockImplementation(async () => `token ${fetchToken.mock.calls.length}`);
    request.mockResolvedValue(refusal('TOKEN_INVALID'));
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(await codeOf(media.timeline())).toBe('TOKEN_INVALID');
    expect(fetchToken).toHaveBeenCalledOnce();
    expect(onRevoked).not.toHaveBeenCalled();
  });

  test('a token that arrives after a sign-out is not saved', async () => {
    const { media, fetchToken, save, close } = scriptedSession();
    fetchToken.mockImplementation(() => new Promise((done) => setTimeout(done, 5000, 'late')));
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    await Promise.all([media.timeline(), vi.advanceTimersByTimeAsync(2000)]);
    close();
    await vi.advanceTimersByTimeAsync(5000);
    expect(save).not.toHaveBeenCalled();
    expect(await codeOf(media.timeline())).toBe('SIGNED_OUT');
  });
});
