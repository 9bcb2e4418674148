/**
 * The TLS server name by which the app asks a relay for a device. It connects to the relay's own
 * host and port, and is answered with the device's certificate, as at home. No authority can
 * certify a name under `.invalid`, and no browser can look one up.
 */
export const relayServerName = (deviceId: string) => `${deviceId}.hearthroll.invalid`;
