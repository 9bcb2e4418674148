import { z } from 'zod';
import { deviceIdSchema } from './device';

/** Devices announce themselves over mDNS as `_hearthroll._tcp.local`. */
export const MDNS_SERVICE_TYPE = 'hearthroll';
export const SCAN_LIMIT_MS = 8000;

/** The announcement's TXT record. Anyone on the network can write one, so it proves nothing. */
export const announcementSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  protocol: z.string().regex(/^\d+$/),
});
export type Announcement = z.infer<typeof announcementSchema>;
