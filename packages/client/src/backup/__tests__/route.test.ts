import { expect, test } from 'vitest';
import { createPhone, fault, finish, pass, useFakeClock } from './phone';

useFakeClock();

const NO_WAY = { way: 'none', isHomeOnly: true, isLocked: false };

async function cutOff(route, { network = 'wifi', code = 'DEVICE_UNREACHABLE' } = {}) {
  const phone = createPhone();
  phone.add('a.jpg');
  phone.beforeChunk = () => Promise.reject(fault(code));
  const engine = phone.launch({ network });
  engine.setRoute(route);
  await finish(engine.run());
  return { phone, engine };
}

test.each([
  ['awayFromHome', NO_WAY, {}],
  ['noNetwork', NO_WAY, { network: 'none' }],
  ['waitingForWifi', NO_WAY, { network: 'cellular' }],
  ['unreachable', { ...NO_WAY, isHomeOnly: false }, {}],
  ['deviceLocked', { way: 'relay', isLocked: true }, { code: 'DEVICE_LOCKED' }],
  ['accountDisabled', { ...NO_WAY, way: 'home' }, { code: 'ACCOUNT_DISABLED' }],
])('the pause %s keeps its own name, and spends no attempt', async (pauseReason, route, rest) => {
  const { engine } = await cutOff(route, rest);
  const isAwayFromHome = pauseReason === 'awayFromHome';
  expect(engine.now()).toMatchObject({ pauseReason, isAwayFromHome, faulted: [] });
});

test('finding a way ends the pause without its wait', async () => {
  const { phone, engine } = await cutOff(NO_WAY);
  engine.start();
  await pass(200_000);
  phone.beforeChunk = async () => {};
  engine.setRoute({ ...NO_WAY, way: 'home' });
  await pass(1000);
  expect(engine.job('a.jpg')).toMatchObject({ state: 'done', attempts: 0 });
});

test('a backup that starts off sends nothing until it is turned on, and then stays on', async () => {
  const phone = createPhone();
  phone.add('a.jpg');
  const engine = await phone.backUp({ startsOff: true });
  expect([engine.now().pauseReason, phone.chunks]).toEqual(['turnedOff', []]);

  await finish(engine.updateSettings({ enabled: true }));
  await phone.backUp({ startsOff: true });
  expect(await phone.storedNames()).toEqual(['a.jpg']);
});
