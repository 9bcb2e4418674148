import { z } from 'zod';

const MAX_ADDRESS_CHARS = 2000;
const MAX_PORT = 65_535;

/** Undoes what keyboards, chat apps and browsers add to an address. */
function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[。,]/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/^[\s"'“”‘’<]+|[\s"'“”‘’>.]+$/g, '')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^https?:\/\//i, '')
    .replace(/(\/(?!\/\w)|[?#]).*$/, '');
}

function readIpv6(text: string): string | undefined {
  const [, address = '', zone = ''] = /^([^%]+)(%[\w.-]+)?$/.exec(text) ?? [];
  return z.regexes.ipv6.test(address) ? address.toLowerCase() + zone : undefined;
}

function readNameOrIpv4(text: string): string | undefined {
  const host = text.toLowerCase().replace(/\.$/, '');
  if (!/^[\d.]*$/.test(host)) return z.regexes.hostname.test(host) ? host : undefined;
  // Routers show 192.168.001.020, which resolvers would read as octal.
  const ipv4 = host.replace(/\b0+(?=\d)/g, '');
  return z.regexes.ipv4.test(ipv4) ? ipv4 : undefined;
}

/** Reads an address as people type or paste it. A scheme, path or query is left out. */
export function readAddress(typed: string, defaultPort: number) {
  const text = tidy(typed.slice(0, MAX_ADDRESS_CHARS));
  const [, hostText = text, portText] =
    /^\[(.+)\](?::(\d+))?$/.exec(text) ?? /^([^:]+):(\d+)?$/.exec(text) ?? [];
  const host = hostText.includes(':') ? readIpv6(hostText) : readNameOrIpv4(hostText);
  const port = portText ? Number(portText) : defaultPort;
  return host && port >= 1 && port <= MAX_PORT ? { host, port } : undefined;
}

export function formatAddress({ host, port }: { host: string; port: number }): string {
  return `${host.includes(':') ? `[${host}]` : host}:${port}`;
}
