import { z } from 'zod';
import { formatAddress, readAddress } from './address';
import { homeDeviceSchema } from './device';
import { HearthrollError } from './errors';

const HTTPS_PORT = 443;

/** The loopback port to which a tunnel forwards, unless the device's settings name another. */
export const DEFAULT_TUNNEL_PORT = 8480;
/** How long a device gives a relay to take it in. `PUT /route` may wait that long. */
export const RELAY_GREETING_MS = 8000;
/**
 * A route chosen from outside is only tried. Unless the same choice arrives again within this
 * time, once the new route stands, the device returns to the saved one.
 */
export const ROUTE_TRIAL_MS = 30_000;

/** The host and port of a relay's or tunnel's URL, as people type or paste it. */
export function parseRouteUrl(typed: string) {
  const address = readAddress(typed, HTTPS_PORT);
  if (address) return address;
  throw new HearthrollError(
    'ROUTE_URL_INVALID',
    'That is not a web address. One looks like https://photos.example.com.',
  );
}

/** Always `https://host` or `https://host:port`. */
export function tidyRouteUrl(typed: string): string {
  return `https://${formatAddress(parseRouteUrl(typed))}`.replace(/:443$/, '');
}

const routeSchema = homeDeviceSchema.shape.route;
export type Route = z.infer<typeof routeSchema>;

/** The body of `PUT /route`. Only `tunnel` and `customRelay` take a URL. */
export const routeChoiceSchema = z.object({ route: routeSchema, routeUrl: z.string().nullish() });
export type RouteChoice = z.infer<typeof routeChoiceSchema>;

export const routeFailureSchema = z.enum([
  /** The developer's relay is chosen, and the device's settings no longer name one. */
  'relayNotSet',
  'nameNotFound',
  'unreachable',
  'notARelay',
  /** The relay goes by another name than the one in the URL. */
  'wrongName',
  'relayFull',
  /** The relay speaks another version, or did not accept the device's proof. */
  'refused',
  /** The link stood and then broke. */
  'dropped',
  /** The tunnel's loopback port could not be opened. */
  'portInUse',
]);
export type RouteFailure = z.infer<typeof routeFailureSchema>;

/** The answer to `GET /route` and `PUT /route`. */
export const routeStatusSchema = z.object({
  route: routeSchema,
  routeUrl: z.string().nullable(),
  /** Not saved yet, and may be undone. */
  isTrial: z.boolean(),
  /** Where phones connect from outside: the chosen relay or tunnel. */
  awayUrl: z.string().nullable(),
  /** Null where the device's settings name none. */
  developerRelayUrl: z.string().nullable(),
  /** The device's own side. For a tunnel, `ready` says only that its loopback port is open. */
  state: z.enum(['off', 'connecting', 'ready', 'failed']),
  /** Set while `failed`. The device keeps trying by itself. */
  reason: routeFailureSchema.nullable(),
  tunnelPort: z.int(),
  /** How browsers reach the device. `noAuthority`: the relay's operator set no ACME directory. */
  browser: z.object({
    state: z.enum(['off', 'noAuthority', 'requesting', 'ready', 'failed']),
    url: z.string().nullable(),
  }),
});
export type RouteStatus = z.infer<typeof routeStatusSchema>;

/** What the device key signs, so that a phone knows a URL for its tunnel before it sends a secret. */
export const tunnelStatement = (url: string, nonce: string) => `hearthroll/tunnel/${nonce}/${url}`;

/** The device's certificate as DER, and its ECDSA P-256 signature as r and s. */
export const tunnelProofSchema = z.object({ certificate: z.base64(), signature: z.base64() });
