import { unlockProofOf } from '@hearthroll/contracts';
import { afterEach, expect, test, vi } from 'vitest';
import { errorOfReply } from '../../connection/replies';
import { createUnlockCheck } from '../unlock-proof';

const away = {
  id: 'a'.repeat(52),
  address: { host: '127.0.0.1', port: 1 },
  away: { kind: 'tunnel', url: 'https://home.invalid' },
  isAway: true,
};

afterEach(() => void vi.useRealTimers());

test('a device that replays its last proof counts as locked, and is told no secret', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  let proof;
  const request = vi.fn(async ({ body }) => {
    proof ??= unlockProofOf('SECRET', JSON.parse(body).nonce);
    return { status: 200, headers: {}, body: JSON.stringify({ proof }) };
  });
  const check = createUnlockCheck({ request }, 'RANDOM.salt.SECRET');
  await check({ ...away, isAway: false }, 'token');
  expect(request).not.toHaveBeenCalled();
  expect([await check(away, 'token'), await check(away, 'token')]).toEqual([undefined, undefined]);

  vi.advanceTimersByTime(60_000);
  expect(errorOfReply(await check(away, 'token')).code).toBe('DEVICE_LOCKED');
  expect(request).toHaveBeenCalledTimes(2);
  expect(JSON.stringify(request.mock.calls)).not.toMatch(/RANDOM|SECRET/);
});
