/** The only part that runs as root. systemd starts it for each connection, as its standard I/O. */
import { execa } from 'execa';
import { z } from 'zod';
import { createDiskTools } from './prepare';
import { answerDiskRequest } from './prepare-protocol';
import { listBlockDevices } from './prepare-survey';

const mountPoint = z.string().regex(/^(\/\w[\w.-]*)+$/, 'Use a plain absolute path, for fstab.');
const { DISK_A, DISK_B } = z.object({ DISK_A: mountPoint, DISK_B: mountPoint }).parse(process.env);

const tools = createDiskTools({
  mountPoints: [DISK_A, DISK_B],
  owner: 'hearthroll',
  fstabPath: '/etc/fstab',
  listDevices: () => listBlockDevices(),
  async settle() {
    await execa`udevadm settle`;
    await execa`systemctl daemon-reload`;
  },
});

const reply = await answerDiskRequest(tools, process.stdin);
if ('message' in reply) console.error(reply.message);
process.stdout.write(JSON.stringify(reply));
