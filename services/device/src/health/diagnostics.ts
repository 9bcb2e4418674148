import { availableParallelism, freemem, loadavg, release, totalmem } from 'node:os';
import { type DeviceDiagnostics, deviceDiagnosticsSchema } from '@hearthroll/contracts';
import type { Context } from '../context';
import { SERVER_VERSION } from '../version';
import { countJobs } from './queries';
import type { HealthService } from './service';

/** The schema lets through only what it names, so a private field added elsewhere stays out. */
export async function gatherDiagnostics(
  { db, log, profile }: Context,
  health: HealthService,
): Promise<DeviceDiagnostics> {
  return deviceDiagnosticsSchema.parse({
    serverVersion: SERVER_VERSION,
    system: {
      node: process.versions.node,
      kernel: release(),
      architecture: process.arch,
      cores: availableParallelism(),
      load: loadavg()[0] ?? 0,
      memoryBytes: totalmem(),
      freeMemoryBytes: freemem(),
      serverMemoryBytes: process.memoryUsage.rss(),
      uptimeSeconds: Math.round(process.uptime()),
      route: profile.get().route,
    },
    health: await health.report(),
    jobs: await countJobs(db),
    faults: log.recentFaults(),
  } satisfies DeviceDiagnostics);
}
