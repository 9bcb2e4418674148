import type { Smart } from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import { execa } from 'execa';
import { z } from 'zod';

/** A sleeping disk must spin up first, for which smartctl itself allows a minute. */
const TIMEOUT_MS = 70_000;

const attributeSchema = z.object({ name: z.string(), raw: z.object({ string: z.string() }) });
const outputSchema = z.object({
  smart_status: z.object({ passed: z.boolean() }),
  temperature: z.object({ current: z.number().optional() }).optional(),
  power_on_time: z.object({ hours: z.number().optional() }).optional(),
  ata_smart_attributes: z.object({ table: z.array(attributeSchema) }).optional(),
  nvme_smart_health_information_log: z.object({ percentage_used: z.number() }).optional(),
  scsi_grown_defect_list: z.number().optional(),
});

/** Reads the JSON of smartctl 7. Null where it holds no verdict. */
export function parseSmart(json: string): Smart | null {
  const [, output] = attempt(() => outputSchema.parse(JSON.parse(json)));
  if (!output) return null;
  // Makers reuse an attribute's number, and pack other figures into its raw value. smartctl
  // knows them: it names the attribute, and puts the count first in its text.
  const count = (name: string) => {
    const attribute = output.ata_smart_attributes?.table.find((row) => row.name === name);
    const digits = attribute?.raw.string.match(/^\d+/)?.[0];
    return digits === undefined ? null : Number(digits);
  };
  return {
    passed: output.smart_status.passed,
    temperatureC: output.temperature?.current ?? null,
    poweredOnHours: output.power_on_time?.hours ?? null,
    unreadableSectors: count('Current_Pending_Sector'),
    replacedSectors: count('Reallocated_Sector_Ct') ?? output.scsi_grown_defect_list ?? null,
    lifeUsedPercent: output.nvme_smart_health_information_log?.percentage_used ?? null,
  };
}

export async function readSmart(devicePath: string): Promise<Smart | null> {
  // Its exit status is a set of flags, some of which a failing disk raises.
  const run = execa({ reject: false, stdin: 'ignore', timeout: TIMEOUT_MS });
  return parseSmart((await run`smartctl --json --health --attributes ${devicePath}`).stdout);
}
