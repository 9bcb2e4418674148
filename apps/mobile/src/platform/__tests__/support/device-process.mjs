// The real server, in a process of its own because Jest's React Native set-up cannot load it.
import { startTestDevice } from '@hearthroll/dev/testing/device';

const device = await startTestDevice();
process.on('message', async (username) => process.send(await device.signUp(username)));
process.on('disconnect', () => device.stop().then(() => process.exit()));
process.send({ id: device.id, name: 'Living room', address: device.address });
